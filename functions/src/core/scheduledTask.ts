import type {Context} from './context';

export interface ScheduledTask {
  /** A Cloud Scheduler expression, such as `every 1 minutes`. */
  schedule: string;
  /** Resolves to the number of documents that failed, as `sweepDocuments` does. */
  run(context: Context): Promise<number>;
}
