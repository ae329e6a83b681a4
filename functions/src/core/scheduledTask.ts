import type {Context} from './context';

export interface ScheduledTask {
  /** A Cloud Scheduler expression, such as `every 1 minutes`. */
  schedule: string;
  run(context: Context): Promise<void>;
}
