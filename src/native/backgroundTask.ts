import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';
import {Platform} from 'react-native';
import type {BackgroundTaskService} from '../services/device';

const TASK_NAME = 'refresh';
/** A lower bound: iOS chooses the time, and prefers one at which the phone is idle. */
const MIN_INTERVAL_MINUTES = 60;

/** Call once while the entry point loads: Expo unregisters a task that runs before it is defined. */
export function createBackgroundTask(): BackgroundTaskService {
  let taskHandler: (() => Promise<void>) | undefined;

  defineTask(TASK_NAME, async () => {
    await taskHandler?.();
    return BackgroundTaskResult.Success;
  });

  return {
    async registerTask() {
      if (Platform.OS === 'ios') {
        await registerTaskAsync(TASK_NAME, {minimumInterval: MIN_INTERVAL_MINUTES});
      }
    },
    onRun(handler) {
      taskHandler = handler;
      return () => {
        taskHandler = undefined;
      };
    },
  };
}
