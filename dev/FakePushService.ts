import type {EpochMs, NotificationCheck, StoredNotification} from '@havali/domain';
import type {Unsubscribe} from '../src/services/deviceTypes';
import type {NotificationText} from '../src/services/notifier';
import type {PushService} from '../src/services/pushService';

type NotificationCallback = (notifications: StoredNotification[]) => void;

/** Records calls in memory. A test acts as the server through `publishNotifications`. */
export class FakePushService implements PushService {
  alarms: {followUpId: string; at: EpochMs; body: NotificationText}[] = [];
  unacknowledgedNotifications: StoredNotification[] = [];
  private readonly callbacks = new Set<NotificationCallback>();

  async registerToken(): Promise<string> {
    return 'fake-token';
  }

  onMessage(callback: NotificationCallback): Unsubscribe {
    this.callbacks.add(callback);
    callback(this.unacknowledgedNotifications);
    return () => this.callbacks.delete(callback);
  }

  async schedule(followUpId: string, at: EpochMs, body: NotificationText): Promise<void> {
    await this.cancelAlarm(followUpId);
    this.alarms.push({followUpId, at, body});
  }

  async listAlarmIds(): Promise<string[]> {
    return this.alarms.map(({followUpId}) => followUpId);
  }

  async cancelAlarm(alarmId: string): Promise<void> {
    this.alarms = this.alarms.filter(({followUpId}) => followUpId !== alarmId);
  }

  async checkNotifications(): Promise<NotificationCheck> {
    return {
      serverTime: Date.now(),
      areNotificationsEnabled: true,
      notifications: this.unacknowledgedNotifications,
      upcomingFollowUps: [],
      upcomingAgendaEntries: [],
      linkedFollowUps: [],
    };
  }

  async acknowledgeNotifications(ids: string[]): Promise<void> {
    this.publishNotifications(this.unacknowledgedNotifications.filter(({id}) => !ids.includes(id)));
  }

  publishNotifications(notifications: StoredNotification[]): void {
    this.unacknowledgedNotifications = notifications;
    this.callbacks.forEach(callback => callback(notifications));
  }
}
