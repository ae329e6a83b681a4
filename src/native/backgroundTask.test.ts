import {registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';
import {Platform} from 'react-native';
import {createBackgroundTask} from './backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {Success: 1},
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));

const EXPECTED_REGISTRATIONS = {android: [], ios: [['refresh', {minimumInterval: 60}]]};

it('registers the task on iOS only', async () => {
  await createBackgroundTask().registerTask();

  expect(registerTaskAsync.mock.calls).toEqual(EXPECTED_REGISTRATIONS[Platform.OS]);
});

it('completes the task only after the handler', async () => {
  const events = [];
  createBackgroundTask().onRun(async () => {
    await new Promise(setImmediate);
    events.push('handler');
  });
  const [, runTask] = defineTask.mock.lastCall;

  await runTask();
  events.push('task');

  expect(events).toEqual(['handler', 'task']);
});
