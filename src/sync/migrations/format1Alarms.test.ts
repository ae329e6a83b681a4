import {createFakeDevice} from '../../../dev/fakes/fakeDeviceState';
import {createFakeNotifier} from '../../../dev/fakes/fakeNotifier';
import {alarms} from '../../../test/format1/phone.json';
import {capturedAt} from '../../../test/format1/server.json';
import {createPushService} from '../../services/pushService';
import {migrateFormat1Alarms} from './format1Alarms';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', [{id: 'confirmed-1', at: 1799731800000, title: 'در حال بررسی قرارها'}]],
  ['ios', []],
])('replaces a ringing alarm on %s with %j', async (platform, expectedAlarms) => {
  jest.spyOn(Date, 'now').mockReturnValue(capturedAt);
  const device = createFakeDevice({alarms, platform});
  const notifier = createFakeNotifier(device);

  await migrateFormat1Alarms({
    services: {notifier, pushService: createPushService({}, {notifier})},
  });

  expect(device.getState().alarms).toMatchObject(expectedAlarms);
});
