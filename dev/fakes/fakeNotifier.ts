import type {EpochMs} from '@havali/domain';
import type {Alarm, AlarmHandler, Notifier} from '../../src/services/notifier';
import {requestFakePermission, watchPendingUrl, type FakeDevice} from './fakeDeviceState';

const alarmHandlersByDevice = new WeakMap<FakeDevice, AlarmHandler>();

function removeItem<Item extends {id: string}>(items: Item[], itemId: string): Item[] {
  return items.filter(({id}) => id !== itemId);
}

export function listDueAlarms(device: FakeDevice, now: EpochMs): Alarm[] {
  return device.getState().alarms.filter(({at}) => at <= now);
}

/** Passes each alarm that is due at `now` to the running app's handler, as Android would. */
export async function fireDueAlarms(device: FakeDevice, now: EpochMs): Promise<void> {
  const dueAlarms = listDueAlarms(device, now);
  device.setState(({alarms}) => ({alarms: alarms.filter(alarm => !dueAlarms.includes(alarm))}));
  await Promise.all(dueAlarms.map(alarm => alarmHandlersByDevice.get(device)?.(alarm)));
}

export function createFakeNotifier(device: FakeDevice): Notifier {
  return {
    async getPermissionStatus() {
      const {notificationPermission} = device.getState();
      return notificationPermission === 'prompt' ? 'denied' : notificationPermission;
    },
    requestPermission: () => requestFakePermission(device, 'notificationPermission'),
    async showNotification(notification) {
      const {notificationPermission, notifications} = device.getState();
      if (notificationPermission === 'granted') {
        device.setState({
          notifications: [...removeItem(notifications, notification.id), notification],
        });
      }
    },
    removeNotification: async id =>
      device.setState(({notifications}) => ({notifications: removeItem(notifications, id)})),
    async scheduleAlarm(alarm) {
      const {platform, alarms} = device.getState();
      if (platform === 'android') {
        device.setState({alarms: [...removeItem(alarms, alarm.id), alarm]});
      }
    },
    listAlarms: async () => device.getState().alarms,
    cancelAlarm: async id => device.setState(({alarms}) => ({alarms: removeItem(alarms, id)})),
    onAlarm(handler) {
      alarmHandlersByDevice.set(device, handler);
      return () => alarmHandlersByDevice.delete(device);
    },
    clearAll: async () => device.setState({alarms: [], notifications: []}),
    onPress: listener => watchPendingUrl(device, 'pendingNotificationUrl', listener),
    listAlarmRestrictions: async () => device.getState().alarmRestrictions,
    openRestrictionSettings: async restriction =>
      device.setState(({alarmRestrictions}) => ({
        alarmRestrictions: alarmRestrictions.filter(name => name !== restriction),
      })),
  };
}
