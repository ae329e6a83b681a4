import type {EpochMs} from '@havali/domain';
import type {PermissionStatus, Unsubscribe} from './deviceTypes';

export interface LocalNotification {
  /** Showing or scheduling an id again replaces the earlier notification without a second alert. */
  id: string;
  title: string;
  body: string;
  /** The havali:// link that a tap opens. */
  url: string;
}

export interface Alarm extends LocalNotification {
  at: EpochMs;
}

/** An Android setting that can delay or drop alarms although notifications are permitted. */
export type AlarmRestriction = 'exactAlarms' | 'batteryOptimization';

/** The phone's notification system. */
export interface Notifier {
  /** Never prompts. */
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Fires offline and with the app closed. `alarm.at` must be in the future. */
  scheduleAlarm(alarm: Alarm): Promise<void>;
  listAlarms(): Promise<Alarm[]>;
  cancelAlarm(id: string): Promise<void>;
  /** Removes every alarm and every displayed notification. */
  clearAll(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  onPress(listener: (url: string) => void): Unsubscribe;
  listAlarmRestrictions(): Promise<AlarmRestriction[]>;
  openRestrictionSettings(restriction: AlarmRestriction): Promise<void>;
}
