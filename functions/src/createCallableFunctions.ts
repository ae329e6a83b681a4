import {
  AppError,
  FUNCTIONS_REGION,
  getCallableHostName,
  type CallableHostName,
  type CallableName,
} from '@havali/domain';
import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import {ignoreMissingUser} from './core/authErrors';
import type {Caller} from './core/caller';
import type {Context} from './core/context';
import {convertToHttpsError} from './core/httpsError';
import {CALLABLES} from './registry';

export type CallableHost = CallableFunction<unknown, unknown>;

// Each instance has one CPU. docs/deployment.md compares their sum with the regional quota.
const HOST_OPTIONS: Record<CallableHostName, CallableOptions> = {
  // While registration is paused, a request is idle for 10 seconds.
  requestCode: {maxInstances: 1, memory: '512MiB', timeoutSeconds: 60, concurrency: 400},
  verifyCode: {maxInstances: 1, memory: '512MiB', timeoutSeconds: 60},
  api: {maxInstances: 6, memory: '512MiB', timeoutSeconds: 540},
  // A request holds a decoded image or the whole listing index in memory.
  processing: {maxInstances: 3, memory: '2GiB', timeoutSeconds: 540, concurrency: 4},
};

/** An ID token keeps its `admin` claim for up to an hour after `revoke-admin` has stored false. */
async function isAdminToken(context: Context, auth: CallableRequest['auth']): Promise<boolean> {
  if (auth?.token.admin !== true) {
    return false;
  }
  const user = await context.auth.getUser(auth.uid).catch(ignoreMissingUser);
  return user?.customClaims?.admin !== false;
}

async function resolveCaller(
  context: Context,
  {auth, rawRequest}: CallableRequest,
): Promise<Caller> {
  // Google's front end appends the connecting address; earlier entries are client-controlled.
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    userId: auth?.uid ?? null,
    isAdmin: await isAdminToken(context, auth),
    ipAddress: forwardedAddress ?? rawRequest.ip ?? 'unknown',
    // A session that release 1.0.0 began has neither custom claim.
    session: auth && {
      id: auth.token.sessionId ?? String(auth.token.auth_time),
      version: auth.token.sessionVersion ?? 0,
    },
  };
}

function isCallableName(name: string): name is CallableName {
  return Object.hasOwn(CALLABLES, name);
}

/** A shared function reads the callable's name from the last segment of `path`. */
function resolveCallableName(hostName: string, path: string): CallableName {
  const name = isCallableName(hostName) ? hostName : path.slice(path.lastIndexOf('/') + 1);
  if (!isCallableName(name) || getCallableHostName(name) !== hostName) {
    throw new AppError('invalidInput', `The request path names no callable of ${hostName}`);
  }
  return name;
}

function createCallableHost(
  context: Context,
  hostName: string,
  options: CallableOptions,
): CallableHost {
  return onCall({...options, region: FUNCTIONS_REGION}, async request => {
    try {
      const name = resolveCallableName(hostName, request.rawRequest.path);
      return await CALLABLES[name](context, await resolveCaller(context, request), request.data);
    } catch (error) {
      if (error instanceof AppError) {
        throw convertToHttpsError(error);
      }
      // Without an error code, the app could not tell a crash from a dropped connection.
      logger.error('Unhandled error in a callable', error);
      throw convertToHttpsError(new AppError('serverError', 'The handler threw an exception'));
    }
  });
}

export function createCallableFunctions(context: Context): Record<string, CallableHost> {
  return Object.fromEntries(
    Object.entries(HOST_OPTIONS).map(([name, options]) => [
      name,
      createCallableHost(context, name, options),
    ]),
  );
}
