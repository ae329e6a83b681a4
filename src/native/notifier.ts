// Notifee is unmaintained. Only this file and notificationChannels.ts import it.
import {formatBidirectionalText, MINUTE_MS} from '@havali/domain';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AndroidStyle,
  type Event,
  EventType,
  type Notification,
  type NotificationAndroid,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {
  checkNotifications,
  type NotificationsResponse,
  requestNotifications,
} from 'react-native-permissions';
import type {PermissionStatus} from '../services/deviceTypes';
import type {
  Alarm,
  AlarmHandler,
  AlarmRestriction,
  LocalNotification,
  Notifier,
} from '../services/notifier';
import {createLinkDispatcher} from './linkDispatcher';
import {createChannel, type ChannelId} from './notificationChannels';
import {convertPermissionStatus} from './permissions';

/** What every notification stores in `data.alarm`. For a displayed one, `at` is its display time. */
type Payload = Alarm;

const ALERT_CHANNEL_ID: ChannelId = 'updates';
const ALARM_CHANNEL_ID: ChannelId = 'checks';

/** The time that Notifee allows a headless handler. */
const HEADLESS_TASK_TIMEOUT_MS = MINUTE_MS;

const IOS_ALERT: Notification['ios'] = {sound: 'default'};
const IOS_SILENT_UPDATE: Notification['ios'] = {
  interruptionLevel: 'passive',
  foregroundPresentationOptions: {alert: false, banner: false, sound: false, list: true},
};

/** On Android, Notifee renders titles and bodies as HTML, and they contain text that users wrote. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text;
}

function buildNotification(payload: Payload, androidOptions: NotificationAndroid): Notification {
  const body = escapeText(formatBidirectionalText(payload.body));
  return {
    id: payload.id,
    title: escapeText(formatBidirectionalText(payload.title)),
    body,
    data: {alarm: JSON.stringify(payload)},
    android: {
      ...androidOptions,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      onlyAlertOnce: true,
      style: {type: AndroidStyle.BIGTEXT, text: body},
    },
  };
}

function readPayload(notification: Notification): Payload {
  return JSON.parse(String(notification.data?.alarm));
}

async function resolvePermissionStatus({status}: NotificationsResponse): Promise<PermissionStatus> {
  return (await notifee.isChannelBlocked(ALERT_CHANNEL_ID))
    ? 'blocked'
    : convertPermissionStatus(status);
}

async function showNotification(notification: LocalNotification): Promise<void> {
  const channel = await createChannel(notification.isSilent ? 'status' : ALERT_CHANNEL_ID);
  const displayedNotifications = await notifee.getDisplayedNotifications();
  const isDisplayed = displayedNotifications.some(({id}) => id === notification.id);
  await notifee.displayNotification({
    ...buildNotification({...notification, at: Date.now()}, channel),
    // iOS has no onlyAlertOnce.
    ios: isDisplayed || notification.isSilent ? IOS_SILENT_UPDATE : IOS_ALERT,
  });
}

async function canScheduleExactAlarms(): Promise<boolean> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function scheduleAlarm(alarm: Alarm): Promise<void> {
  if (Platform.OS === 'ios') {
    return;
  }
  const notification = buildNotification(alarm, {
    ...(await createChannel(ALARM_CHANNEL_ID)),
    // The system removes the notification if the process ends before the handler does.
    timeoutAfter: HEADLESS_TASK_TIMEOUT_MS,
  });
  // Notifee drops an exact alarm without an error when the permission is missing.
  const alarmType = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: alarm.at,
    alarmManager: {type: alarmType},
  });
}

async function listAlarms(): Promise<Alarm[]> {
  const triggers = await notifee.getTriggerNotifications();
  return triggers.map(({notification}) => readPayload(notification));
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
  let alarmHandler: AlarmHandler | undefined;

  function handlePress(notification: Notification | undefined): void {
    if (!notification) {
      return;
    }
    const {id, at, url} = readPayload(notification);
    const pressId = `${id}@${at}`;
    if (!handledPressIds.has(pressId)) {
      handledPressIds.add(pressId);
      dispatchLink(url);
    }
  }

  async function handleEvent({type, detail: {notification}}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(notification);
    }
    // Notifee reports DELIVERED for every displayed notification, not only for a trigger.
    if (type === EventType.DELIVERED && notification?.android?.channelId === ALARM_CHANNEL_ID) {
      const alarm = readPayload(notification);
      await alarmHandler?.(alarm);
      // cancelNotification would also remove a new trigger that the handler has set under this id.
      await notifee.cancelDisplayedNotification(alarm.id);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermissionStatus: () => checkNotifications().then(resolvePermissionStatus),
    requestPermission: () => requestNotifications(['alert', 'sound']).then(resolvePermissionStatus),
    showNotification,
    removeNotification: id => notifee.cancelDisplayedNotification(id),
    scheduleAlarm,
    listAlarms,
    cancelAlarm: id => notifee.cancelTriggerNotification(id),
    onAlarm(handler) {
      alarmHandler = handler;
      return () => {
        alarmHandler = undefined;
      };
    },
    clearAll: () => notifee.cancelAllNotifications(),
    onPress(listener) {
      notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
      return addListener(listener);
    },
    listAlarmRestrictions,
    openRestrictionSettings,
  };
}
