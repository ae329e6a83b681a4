import pLimit from 'p-limit';
import type {SyncContext} from '../syncContext';

/** Listeners, the alarm handler and sign-out all change the phone's alarms and notifications. */
export const runInNotifierQueue = pLimit(1);

/** Waits for the running change, which could otherwise add to what has been cleared. */
export function clearNotifier({services}: SyncContext): Promise<void> {
  return runInNotifierQueue(() => services.notifier.clearAll());
}
