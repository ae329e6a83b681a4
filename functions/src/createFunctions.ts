import type {ScheduleFunction} from 'firebase-functions/scheduler';
import {createContext} from './core/context';
import type {Dependencies} from './core/dependencies';
import {createCallableFunctions, type CallableHost} from './createCallableFunctions';
import {createScheduledFunctions} from './createScheduledFunctions';
import {SCHEDULED_TASKS} from './registry';

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(
  dependencies: Dependencies,
): Record<string, CallableHost | ScheduleFunction> {
  const context = createContext(dependencies);
  return {
    ...createCallableFunctions(context),
    ...createScheduledFunctions(context, SCHEDULED_TASKS),
  };
}
