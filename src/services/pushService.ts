import {
  createFollowUpLink,
  getAlarmId,
  type EpochMs,
  type ReportedAlarm,
  type StoredNotification,
} from '@havali/domain';
import {callFunction} from './api/callFunction';
import {watchUnacknowledgedNotifications} from './api/notificationsApi';
import {subscribeWithRetry} from './api/subscriptions';
import type {DeviceServices} from './device';
import type {Unsubscribe} from './deviceTypes';
import type {FirebaseClients} from './firebaseClients';

export interface MessageBody {
  title: string;
  text: string;
}

export interface PendingAlarm {
  id: string;
  at: EpochMs;
}

/** The phone's half of push: messages from the server, and local alarms for reminders. */
export interface PushService {
  /**
   * Binds `onMessage` to the signed-in user. Returns the address that the server sends to, which
   * without a vendor is the user id, or null for a guest.
   */
  registerToken(): Promise<string | null>;
  /** Reports all unacknowledged messages, oldest first, on every change. Requires a token. */
  onMessage(callback: (messages: StoredNotification[]) => void): Unsubscribe;
  /** Sets or replaces the alarm `getAlarmId(followUpId, at)`. `at` must be in the future. */
  schedule(followUpId: string, at: EpochMs, body: MessageBody): Promise<void>;
  /** Returns the alarms that have not fired. */
  listAlarms(): Promise<PendingAlarm[]>;
  cancelAlarm(alarmId: string): Promise<void>;
  /** Replaces the list of reminders for which the server sends no SMS. */
  reportAlarms(alarms: ReportedAlarm[]): Promise<void>;
  showMessage(id: string, body: MessageBody, url: string): Promise<void>;
  /** Removes the messages from `onMessage` and cancels their SMS. */
  acknowledgeMessages(ids: string[]): Promise<void>;
}

export function createPushService(
  firebase: FirebaseClients,
  {notifier}: DeviceServices,
): PushService {
  let token: string | null = null;
  return {
    async registerToken() {
      await firebase.auth.authStateReady();
      token = firebase.auth.currentUser?.uid ?? null;
      return token;
    },
    onMessage(callback) {
      if (token === null) {
        throw new Error('onMessage requires registerToken to have returned a token');
      }
      return subscribeWithRetry(watchUnacknowledgedNotifications(firebase, token), callback);
    },
    schedule: (followUpId, at, {title, text}) =>
      notifier.scheduleAlarm({
        id: getAlarmId(followUpId, at),
        at,
        title,
        body: text,
        url: createFollowUpLink(followUpId),
      }),
    listAlarms: () => notifier.listAlarms(),
    cancelAlarm: alarmId => notifier.cancelAlarm(alarmId),
    reportAlarms: alarms => callFunction(firebase, 'reportAlarms', {alarms}),
    showMessage: (id, {title, text}, url) =>
      notifier.showNotification({id, title, body: text, url}),
    acknowledgeMessages: ids => callFunction(firebase, 'acknowledgeNotifications', {ids}),
  };
}
