import {once} from 'node:events';
import cors from 'cors';
import express from 'express';
import type {Context} from '../../functions/src/core/context';
import {DEV_HOST, PORTS} from '../ports';
import {createAdminRouter} from './adminRouter';
import {createSampleImageRouter} from './sampleImageRouter';
import {createSmsRouter} from './smsRouter';
import {createStorageRouter} from './storageRouter';
import {BUCKET_PATHS} from './storageSignature';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

/** Serves the stand-ins that the app and the Functions emulator share. */
export async function startDevServer(context: Context): Promise<void> {
  const server = express()
    .use(cors({origin: LOOPBACK_ORIGIN_PATTERN}))
    .use('/admin', createAdminRouter(context))
    .use('/sms', createSmsRouter())
    .use(Object.values(BUCKET_PATHS), createSampleImageRouter())
    .use(createStorageRouter())
    .listen(PORTS.devServer, DEV_HOST);
  await once(server, 'listening');
}
