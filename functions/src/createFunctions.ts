import type {HttpsFunction} from 'firebase-functions/https';
import type {ScheduleFunction} from 'firebase-functions/scheduler';
import {createContext} from './core/context';
import type {Dependencies} from './core/dependencies';
import {createCallableFunctions, type CallableHost} from './createCallableFunctions';
import {createScheduledFunctions} from './createScheduledFunctions';
import {createPagesFunction} from './pages/createPagesFunction';
import {SCHEDULED_TASKS} from './registry';

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(
  dependencies: Dependencies,
): Record<string, CallableHost | HttpsFunction | ScheduleFunction> {
  const context = createContext(dependencies);
  return {
    ...createCallableFunctions(context),
    ...createScheduledFunctions(context, SCHEDULED_TASKS),
    pages: createPagesFunction(context),
  };
}
