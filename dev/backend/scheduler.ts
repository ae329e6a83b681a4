import {SECOND_MS} from '@havali/domain';
import type {Context} from '../../functions/src/core/context';
import {SCHEDULED_JOBS} from '../../functions/src/registry';

const JOB_INTERVAL_MS = 30 * SECOND_MS;

/** Stands in for Cloud Scheduler, which the emulators lack. */
export function startScheduler(context: Context): void {
  for (const [name, job] of Object.entries(SCHEDULED_JOBS)) {
    setInterval(
      () => job.run(context).catch(error => console.error(`${name} failed:`, error)),
      JOB_INTERVAL_MS,
    );
  }
}
