import {FUNCTIONS_REGION} from '@havali/domain';
import {getRequestListener} from '@hono/node-server';
import {onRequest, type HttpsFunction} from 'firebase-functions/https';
import type {Context} from '../core/context';
import {createPagesApp} from './createPagesApp';

export function createPagesFunction(context: Context): HttpsFunction {
  return onRequest(
    {region: FUNCTIONS_REGION, invoker: 'public', maxInstances: 1, memory: '512MiB'},
    // Every function loads this module, and the others rely on Node's own Request and Response.
    getRequestListener(createPagesApp(context).fetch, {overrideGlobalObjects: false}),
  );
}
