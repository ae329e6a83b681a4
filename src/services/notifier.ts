import type {EpochMs} from '@havali/domain';
import type {PermissionStatus, Unsubscribe} from './deviceTypes';

export interface NotificationText {
  title: string;
  body: string;
}

export interface LocalNotification extends NotificationText {
  /** Showing an id again replaces the earlier notification without a second alert. */
  id: string;
  /** The havali:// link that a tap opens. */
  url: string;
  /** Appears in the notification list without a sound or a banner. */
  isSilent?: boolean;
}

/** Starts the alarm handler at `at` on the phone's clock. Its text shows silently until that ends. */
export interface Alarm extends Omit<LocalNotification, 'isSilent'> {
  at: EpochMs;
}

export type AlarmHandler = (alarm: Alarm) => Promise<void>;

/** An Android setting that can delay or drop alarms although notifications are permitted. */
export type AlarmRestriction = 'exactAlarms' | 'batteryOptimization';

/** The phone's notification system. */
export interface Notifier {
  /** Never prompts. */
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(notification: LocalNotification): Promise<void>;
  removeNotification(id: string): Promise<void>;
  /** `alarm.at` must be in the future. Does nothing on iOS, which runs no code when one fires. */
  scheduleAlarm(alarm: Alarm): Promise<void>;
  listAlarms(): Promise<Alarm[]>;
  cancelAlarm(id: string): Promise<void>;
  /** Call it while the entry point loads: an alarm starts a closed app without rendering it. */
  onAlarm(handler: AlarmHandler): Unsubscribe;
  /** Removes every alarm and every displayed notification. */
  clearAll(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  onPress(listener: (url: string) => void): Unsubscribe;
  listAlarmRestrictions(): Promise<AlarmRestriction[]>;
  openRestrictionSettings(restriction: AlarmRestriction): Promise<void>;
}
