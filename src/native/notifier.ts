// Notifee is unmaintained. Import it only here, so that replacing it changes one file.
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import {I18nManager, Platform} from 'react-native';
import {
  checkNotifications,
  type NotificationsResponse,
  requestNotifications,
} from 'react-native-permissions';
import type {PermissionStatus} from '../services/deviceTypes';
import type {Alarm, AlarmRestriction, LocalNotification, Notifier} from '../services/notifier';
import {createLinkDispatcher} from './linkDispatcher';
import {convertPermissionStatus} from './permissions';

const CHANNEL_ID = 'updates';

const IOS_ALERT: Notification['ios'] = {sound: 'default'};
const IOS_SILENT_UPDATE: Notification['ios'] = {
  interruptionLevel: 'passive',
  foregroundPresentationOptions: {alert: false, banner: false, sound: false, list: true},
};

/** Idempotent. Android fixes a channel's importance and sound when it is first created. */
async function createChannel(): Promise<void> {
  // The name appears in the system settings, so it follows the system language.
  const isPersian = I18nManager.getConstants().localeIdentifier?.startsWith('fa');
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: isPersian ? 'یادآوری‌ها و پیام‌ها' : 'Reminders and messages',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

/** On Android, Notifee renders titles and bodies as HTML, and they contain text that users wrote. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text;
}

function buildNotification(alarm: Alarm): Notification {
  const body = escapeText(alarm.body);
  return {
    id: alarm.id,
    title: escapeText(alarm.title),
    body,
    data: {alarm: JSON.stringify(alarm)},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      onlyAlertOnce: true,
      style: {type: AndroidStyle.BIGTEXT, text: body},
      // Android 7 has no channels and reads these two values instead.
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    ios: IOS_ALERT,
  };
}

function readAlarm(notification: Notification): Alarm {
  return JSON.parse(String(notification.data?.alarm));
}

async function resolvePermissionStatus({status}: NotificationsResponse): Promise<PermissionStatus> {
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'blocked' : convertPermissionStatus(status);
}

async function showNotification(notification: LocalNotification): Promise<void> {
  await createChannel();
  await notifee.cancelTriggerNotification(notification.id);
  const displayedNotifications = await notifee.getDisplayedNotifications();
  const isDisplayed = displayedNotifications.some(({id}) => id === notification.id);
  await notifee.displayNotification({
    ...buildNotification({...notification, at: Date.now()}),
    // iOS has no onlyAlertOnce.
    ios: isDisplayed ? IOS_SILENT_UPDATE : IOS_ALERT,
  });
}

async function canScheduleExactAlarms(): Promise<boolean> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function scheduleAlarm(alarm: Alarm): Promise<void> {
  await createChannel();
  // Notifee drops an exact alarm without an error when the permission is missing.
  const alarmType = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(buildNotification(alarm), {
    type: TriggerType.TIMESTAMP,
    timestamp: alarm.at,
    alarmManager: {type: alarmType},
  });
}

async function listAlarms(): Promise<Alarm[]> {
  const triggers = await notifee.getTriggerNotifications();
  return triggers.map(({notification}) => readAlarm(notification));
}

async function listAlarmRestrictions(): Promise<AlarmRestriction[]> {
  const restrictions: AlarmRestriction[] = [];
  if (!(await canScheduleExactAlarms())) {
    restrictions.push('exactAlarms');
  }
  if (await notifee.isBatteryOptimizationEnabled()) {
    restrictions.push('batteryOptimization');
  }
  return restrictions;
}

function openRestrictionSettings(restriction: AlarmRestriction): Promise<void> {
  return restriction === 'exactAlarms'
    ? notifee.openAlarmPermissionSettings()
    : notifee.openBatteryOptimizationSettings();
}

/** Call once while the entry point loads: a background event runs without rendering the app. */
export function createNotifier(): Notifier {
  const {dispatchLink, addListener} = createLinkDispatcher();
  // The press that launches the app arrives both as an event and as the initial notification.
  const handledPressIds = new Set<string>();

  function handlePress(notification: Notification | undefined): void {
    if (!notification) {
      return;
    }
    const {id, at, url} = readAlarm(notification);
    const pressId = `${id}@${at}`;
    if (!handledPressIds.has(pressId)) {
      handledPressIds.add(pressId);
      dispatchLink(url);
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermissionStatus: () => checkNotifications().then(resolvePermissionStatus),
    requestPermission: () => requestNotifications(['alert', 'sound']).then(resolvePermissionStatus),
    showNotification,
    scheduleAlarm,
    listAlarms,
    cancelAlarm: id => notifee.cancelTriggerNotification(id),
    clearAll: () => notifee.cancelAllNotifications(),
    onPress(listener) {
      notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
      return addListener(listener);
    },
    listAlarmRestrictions,
    openRestrictionSettings,
  };
}
