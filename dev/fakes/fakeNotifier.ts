import type {EpochMs} from '@havali/domain';
import type {Notifier} from '../../src/services/notifier';
import {requestFakePermission, watchPendingUrl, type FakeDevice} from './fakeDeviceState';

function upsertItem<Item extends {id: string}>(items: Item[], item: Item): Item[] {
  return [...items.filter(({id}) => id !== item.id), item];
}

/** Turns every alarm that is due at `now` into a displayed notification, as the system would. */
export function fireDueAlarms(device: FakeDevice, now: EpochMs): void {
  for (const {at, ...notification} of device.getState().alarms) {
    if (at <= now) {
      device.setState(({alarms, notifications}) => ({
        alarms: alarms.filter(({id}) => id !== notification.id),
        notifications: upsertItem(notifications, notification),
      }));
    }
  }
}

export function createFakeNotifier(device: FakeDevice): Notifier {
  return {
    async getPermissionStatus() {
      const {notificationPermission} = device.getState();
      return notificationPermission === 'prompt' ? 'denied' : notificationPermission;
    },
    requestPermission: () => requestFakePermission(device, 'notificationPermission'),
    showNotification: async notification =>
      device.setState(({notifications}) => ({
        notifications: upsertItem(notifications, notification),
      })),
    scheduleAlarm: async alarm =>
      device.setState(({alarms}) => ({alarms: upsertItem(alarms, alarm)})),
    listAlarms: async () => device.getState().alarms,
    cancelAlarm: async alarmId =>
      device.setState(({alarms}) => ({alarms: alarms.filter(({id}) => id !== alarmId)})),
    clearAll: async () => device.setState({alarms: [], notifications: []}),
    onPress: listener => watchPendingUrl(device, 'pendingNotificationUrl', listener),
    listAlarmRestrictions: async () => device.getState().alarmRestrictions,
    openRestrictionSettings: async restriction =>
      device.setState(({alarmRestrictions}) => ({
        alarmRestrictions: alarmRestrictions.filter(name => name !== restriction),
      })),
  };
}
