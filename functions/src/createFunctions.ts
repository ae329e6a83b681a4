import {AppError, FUNCTIONS_REGION, type CallableName} from '@havali/domain';
import {onCall, type CallableFunction, type CallableRequest} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import {onSchedule, type ScheduleFunction} from 'firebase-functions/scheduler';
import type {Callable} from './core/callable';
import type {Caller} from './core/caller';
import {createContext, type Context} from './core/context';
import type {Dependencies} from './core/dependencies';
import {convertToHttpsError} from './core/httpsError';
import type {ScheduledTask} from './core/scheduledTask';
import {CALLABLES, SCHEDULED_TASKS} from './registry';

type CloudFunction = CallableFunction<unknown, unknown> | ScheduleFunction;

function getCaller({auth, rawRequest}: CallableRequest): Caller {
  // Google's front end appends the connecting address; earlier entries are client-controlled.
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    userId: auth?.uid ?? null,
    isAdmin: auth?.token.admin === true,
    ipAddress: forwardedAddress ?? rawRequest.ip ?? 'unknown',
  };
}

function createCallableFunction(
  context: Context,
  runCallable: Callable<CallableName>,
): CloudFunction {
  return onCall({region: FUNCTIONS_REGION}, async request => {
    try {
      return await runCallable(context, getCaller(request), request.data);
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

function createScheduledFunction(context: Context, task: ScheduledTask): CloudFunction {
  return onSchedule({region: FUNCTIONS_REGION, schedule: task.schedule}, () => task.run(context));
}

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(dependencies: Dependencies): Record<string, CloudFunction> {
  const context = createContext(dependencies);
  const functions: Record<string, CloudFunction> = {};
  for (const [name, callable] of Object.entries(CALLABLES)) {
    functions[name] = createCallableFunction(context, callable);
  }
  for (const [name, task] of Object.entries(SCHEDULED_TASKS)) {
    functions[name] = createScheduledFunction(context, task);
  }
  return functions;
}
