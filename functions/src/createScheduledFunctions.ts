import {FUNCTIONS_REGION} from '@havali/domain';
import {onSchedule, type ScheduleFunction} from 'firebase-functions/scheduler';
import type {Context} from './core/context';
import type {ScheduledTask} from './core/scheduledTask';
import {runScheduledTask} from './system/taskRuns';

type NamedTask = [name: string, task: ScheduledTask];

// Cloud Scheduler skips a run while the previous one lasts, so no other task may delay these.
const DEDICATED_TASK_NAMES = ['dispatchReminders', 'sendFallbackSms'];

/** Tasks with the schedule `every 5 minutes` share the function `tasksEvery5Minutes`. */
function getFunctionName([name, {schedule}]: NamedTask): string {
  return DEDICATED_TASK_NAMES.includes(name)
    ? name
    : `tasks ${schedule}`.replace(/\W+(\w)/g, (_match, initial: string) => initial.toUpperCase());
}

function createScheduledFunction(context: Context, tasks: NamedTask[]): ScheduleFunction {
  const [[, {schedule}]] = tasks;
  return onSchedule(
    {region: FUNCTIONS_REGION, schedule, maxInstances: 1, memory: '512MiB', timeoutSeconds: 540},
    async () => {
      const runs = await Promise.all(
        tasks.map(([name, task]) => runScheduledTask(context, name, task)),
      );
      if (runs.some(run => !run.isSuccessful)) {
        throw new Error(`A task with schedule "${schedule}" failed`);
      }
    },
  );
}

export function createScheduledFunctions(
  context: Context,
  tasks: Record<string, ScheduledTask>,
): Record<string, ScheduleFunction> {
  const groups: Record<string, NamedTask[]> = {};
  for (const namedTask of Object.entries(tasks)) {
    (groups[getFunctionName(namedTask)] ??= []).push(namedTask);
  }
  return Object.fromEntries(
    Object.entries(groups).map(([name, group]) => [name, createScheduledFunction(context, group)]),
  );
}
