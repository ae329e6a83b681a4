import type {EpochMs} from '@havali/domain';
import type {DocumentReference} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {getCollection} from '../core/collections';
import type {Context} from '../core/context';
import type {ScheduledTask} from '../core/scheduledTask';

interface TaskRun {
  startedAt: EpochMs;
  finishedAt: EpochMs;
  isSuccessful: boolean;
}

type TaskRuns = Record<string, TaskRun>;

function getTaskRunsReference(context: Context): DocumentReference<TaskRuns> {
  return getCollection<TaskRuns>(context.firestore, 'system').doc('taskRuns');
}

/** Returns the last finished run of each scheduled task, by task name. */
export async function readTaskRuns(context: Context): Promise<TaskRuns> {
  return (await getTaskRunsReference(context).get()).data() ?? {};
}

async function attemptTask(context: Context, name: string, task: ScheduledTask): Promise<boolean> {
  try {
    const failureCount = await task.run(context);
    return !failureCount;
  } catch (error) {
    logger.error(`Scheduled task ${name} failed`, error);
    return false;
  }
}

/** Runs `task` and records the run, which is unsuccessful if `task` throws or a document fails. */
export async function runScheduledTask(
  context: Context,
  name: string,
  task: ScheduledTask,
): Promise<TaskRun> {
  const startedAt = context.clock.now();
  const isSuccessful = await attemptTask(context, name, task);
  const run = {startedAt, finishedAt: context.clock.now(), isSuccessful};
  await getTaskRunsReference(context).set({[name]: run}, {merge: true});
  return run;
}
