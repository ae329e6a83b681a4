import type {BackgroundTaskService} from '../../src/services/device';
import type {FakeDevice} from './fakeDeviceState';

const handlersByDevice = new WeakMap<FakeDevice, () => Promise<void>>();

/** Runs the handler of a suspended app, as iOS would. */
export async function runBackgroundTask(device: FakeDevice): Promise<void> {
  if (device.getState().isBackgroundTaskRegistered) {
    await handlersByDevice.get(device)?.();
  }
}

export function createFakeBackgroundTask(device: FakeDevice): BackgroundTaskService {
  return {
    registerTask: async () =>
      device.setState(({platform}) => ({isBackgroundTaskRegistered: platform === 'ios'})),
    onRun(handler) {
      handlersByDevice.set(device, handler);
      return () => handlersByDevice.delete(device);
    },
  };
}
