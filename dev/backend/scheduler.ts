import {SECOND_MS} from '@havali/domain';
import type {Context} from '../../functions/src/core/context';
import {SCHEDULED_TASKS} from '../../functions/src/registry';

const TASK_INTERVAL_MS = 30 * SECOND_MS;

/** Stands in for Cloud Scheduler, which the emulators lack. */
export function startScheduler(context: Context): void {
  for (const [name, task] of Object.entries(SCHEDULED_TASKS)) {
    setInterval(
      () => task.run(context).catch(error => console.error(`${name} failed:`, error)),
      TASK_INTERVAL_MS,
    );
  }
}
