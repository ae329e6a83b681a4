import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import {createNotifier} from './notifier';

jest.mock('react-native-permissions', () => ({}));
jest.mock('@notifee/react-native', () => jest.requireActual('../../test/native/notifeeMock'));

const {DISABLED, ENABLED} = AndroidNotificationSetting;
const ALARM = {
  id: 'follow-up-1',
  title: 'Checking',
  body: 'A & B',
  url: 'havali://follow-up/follow-up-1',
  at: 1_900_000_000_000,
};

async function scheduleNotification(notifier) {
  await notifier.scheduleAlarm(ALARM);
  return notifee.createTriggerNotification.mock.lastCall[0];
}

function emitDelivery(notification, methodName = 'onBackgroundEvent') {
  return notifee[methodName].mock.lastCall[0]({type: EventType.DELIVERED, detail: {notification}});
}

beforeEach(() => {
  notifee.getNotificationSettings.mockResolvedValue({android: {alarm: ENABLED}});
  notifee.cancelDisplayedNotification.mockReset();
});

it('escapes HTML in the title and body of a notification', async () => {
  const text = {title: '<b>Tap</b>', body: 'A & B\n10:00'};

  await createNotifier().showNotification({...text, id: 'notification-1', url: 'havali://jobs'});

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: '&lt;b>Tap&lt;/b>',
    body: 'A &amp; B<br>10:00',
  });
});

describe('alarms', () => {
  it.each([
    ['an exact alarm when permitted', ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    ['an inexact alarm otherwise', DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('schedules %s', async (_label, alarmSetting, expectedType) => {
    notifee.getNotificationSettings.mockResolvedValue({android: {alarm: alarmSetting}});

    await createNotifier().scheduleAlarm(ALARM);

    expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: 1_900_000_000_000,
      alarmManager: {type: expectedType},
    });
  });

  it('lists an alarm as it was scheduled', async () => {
    const notifier = createNotifier();
    const notification = await scheduleNotification(notifier);
    notifee.getTriggerNotifications.mockResolvedValue([{notification}]);

    expect(await notifier.listAlarms()).toEqual([ALARM]);
  });

  it.each([
    [[], ENABLED, false],
    [['exactAlarms'], DISABLED, false],
    [['exactAlarms', 'batteryOptimization'], DISABLED, true],
  ])('lists the restrictions %j', async (expected, alarmSetting, isBatteryOptimized) => {
    notifee.getNotificationSettings.mockResolvedValue({android: {alarm: alarmSetting}});
    notifee.isBatteryOptimizationEnabled.mockResolvedValue(isBatteryOptimized);

    expect(await createNotifier().listAlarmRestrictions()).toEqual(expected);
  });
});

describe("an alarm's notification", () => {
  it("is silent and expires, as Notifee's validator reads it", async () => {
    const {android} = validateNotification(await scheduleNotification(createNotifier()));

    expect(android).toMatchObject({
      channelId: 'checks',
      importance: AndroidImportance.MIN,
      timeoutAfter: 60_000,
    });
    expect(android.sound).toBeUndefined();
  });

  it('is removed after the handler has finished', async () => {
    const notifier = createNotifier();
    const events = [];
    notifier.onAlarm(() => new Promise(setImmediate).then(() => events.push('handled')));
    notifee.cancelDisplayedNotification.mockImplementation(id => events.push(`removed ${id}`));

    await emitDelivery(await scheduleNotification(notifier));

    expect(events).toEqual(['handled', 'removed follow-up-1']);
  });
});

describe('onAlarm', () => {
  it.each(['onBackgroundEvent', 'onForegroundEvent'])(
    'reports an alarm from %s',
    async methodName => {
      const notifier = createNotifier();
      const handleAlarm = jest.fn();
      notifier.onAlarm(handleAlarm);

      await emitDelivery(await scheduleNotification(notifier), methodName);

      expect(handleAlarm.mock.calls).toEqual([[ALARM]]);
    },
  );

  it.each([false, true])('ignores a displayed notification with isSilent %s', async isSilent => {
    const notifier = createNotifier();
    const handleAlarm = jest.fn();
    notifier.onAlarm(handleAlarm);
    await notifier.showNotification({...ALARM, isSilent});

    await emitDelivery(notifee.displayNotification.mock.lastCall[0]);

    expect(handleAlarm).not.toHaveBeenCalled();
  });
});
