import {
  createFollowUpLink,
  getAlarmId,
  type EpochMs,
  type ReportedAlarm,
  type StoredNotification,
} from '@havali/domain';
import type {Unsubscribe} from '../src/services/deviceTypes';
import type {MessageBody, PendingAlarm, PushService} from '../src/services/pushService';

type MessageCallback = (messages: StoredNotification[]) => void;

/** Records calls in memory. A test acts as the server and the system through the last two methods. */
export class FakePushService implements PushService {
  alarms: (PendingAlarm & {followUpId: string; body: MessageBody})[] = [];
  /** One entry for each time that the phone alerted, even under a repeated id. */
  alerts: (MessageBody & {id: string; url: string})[] = [];
  alarmReports: ReportedAlarm[][] = [];
  unacknowledgedMessages: StoredNotification[] = [];
  private readonly callbacks = new Set<MessageCallback>();

  async registerToken(): Promise<string> {
    return 'fake-token';
  }

  onMessage(callback: MessageCallback): Unsubscribe {
    this.callbacks.add(callback);
    callback(this.unacknowledgedMessages);
    return () => this.callbacks.delete(callback);
  }

  async schedule(followUpId: string, at: EpochMs, body: MessageBody): Promise<void> {
    const id = getAlarmId(followUpId, at);
    this.alarms = [...this.alarms.filter(alarm => alarm.id !== id), {id, followUpId, at, body}];
  }

  async listAlarms(): Promise<PendingAlarm[]> {
    return this.alarms;
  }

  async cancelAlarm(alarmId: string): Promise<void> {
    this.alarms = this.alarms.filter(({id}) => id !== alarmId);
  }

  async reportAlarms(alarms: ReportedAlarm[]): Promise<void> {
    this.alarmReports.push(alarms);
  }

  async showMessage(id: string, body: MessageBody, url: string): Promise<void> {
    this.alerts.push({...body, id, url});
  }

  async acknowledgeMessages(ids: string[]): Promise<void> {
    this.publishMessages(this.unacknowledgedMessages.filter(({id}) => !ids.includes(id)));
  }

  publishMessages(messages: StoredNotification[]): void {
    this.unacknowledgedMessages = messages;
    this.callbacks.forEach(callback => callback(messages));
  }

  fireDueAlarms(now: EpochMs): void {
    for (const {id, followUpId, body} of this.alarms.filter(({at}) => at <= now)) {
      this.alerts.push({...body, id, url: createFollowUpLink(followUpId)});
    }
    this.alarms = this.alarms.filter(({at}) => at > now);
  }
}
