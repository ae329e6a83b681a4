import {
  createFollowUpLink,
  type EpochMs,
  type NotificationCheck,
  type StoredNotification,
} from '@havali/domain';
import {callFunction} from './api/callFunction';
import {watchUnacknowledgedNotifications} from './api/notificationsApi';
import {subscribeWithRetry} from './api/subscriptions';
import type {DeviceServices} from './device';
import type {Unsubscribe} from './deviceTypes';
import type {FirebaseClients} from './firebaseClients';
import type {NotificationText} from './notifier';

/** The phone's half of push: notifications from the server, and the alarms that start a check. */
export interface PushService {
  /**
   * Binds `onMessage` to the signed-in user. Returns the address that the server sends to, which
   * without a vendor is the user id, or null for a guest.
   */
  registerToken(): Promise<string | null>;
  /** Reports all unacknowledged notifications, oldest first, on every change. Requires a token. */
  onMessage(callback: (notifications: StoredNotification[]) => void): Unsubscribe;
  /**
   * Sets or replaces the silent alarm whose id is `followUpId`. `at` is a future time on the phone's
   * clock, and `body` is visible only while the check runs. `url` defaults to the follow-up's link.
   */
  schedule(followUpId: string, at: EpochMs, body: NotificationText, url?: string): Promise<void>;
  /** Returns the ids of the alarms that have not fired. */
  listAlarmIds(): Promise<string[]>;
  cancelAlarm(alarmId: string): Promise<void>;
  /** Fetches the due notifications, the upcoming items and the follow-ups in `linkedFollowUpIds`. */
  checkNotifications(linkedFollowUpIds: string[]): Promise<NotificationCheck>;
  /** Removes the notifications from `onMessage` and cancels their SMS. */
  acknowledgeNotifications(ids: string[], signal: AbortSignal): Promise<void>;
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
    schedule: (followUpId, at, body, url = createFollowUpLink(followUpId)) =>
      notifier.scheduleAlarm({...body, id: followUpId, at, url}),
    listAlarmIds: async () => (await notifier.listAlarms()).map(({id}) => id),
    cancelAlarm: alarmId => notifier.cancelAlarm(alarmId),
    checkNotifications: linkedFollowUpIds =>
      callFunction(firebase, 'checkNotifications', {linkedFollowUpIds}),
    acknowledgeNotifications: (ids, signal) =>
      callFunction(firebase, 'acknowledgeNotifications', {ids}, signal),
  };
}
