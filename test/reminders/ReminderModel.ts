import {MINUTE_MS, formatDate, formatTime} from '@havali/domain';
import {CUSTOMER, PROVIDER} from '../support/followUpContext';
import type {Simulation} from './Simulation';

const MAX_DELAY_MS = 5 * MINUTE_MS;
const SMS_DELAY_MS = 2 * MINUTE_MS;

/** Anything that has a reminder. No two items ever share a `scheduledAt`, which identifies it in a text. */
export interface ModelItem {
  id: string;
  revision: number;
  scheduledAt: number;
  leadMinutes: number;
  /** Who is reminded; empty while the item is Pending. */
  recipientIds: string[];
  dueAt: number | null;
  isAgendaEntry?: boolean;
}

interface Delivery {
  /** `sms`, or the index of a phone. */
  channel: 'sms' | number;
  userId: string;
  text: string;
  at: number;
  /** The phone's acknowledgement or the gateway's response did not arrive. */
  isAcknowledgementLost: boolean;
}

/** One reminder that has become due for one user. */
interface DueReminder {
  itemId: string;
  userId: string;
  timeText: string;
  scheduledAt: number;
  dueAt: number;
  isWithdrawn: boolean;
  wasToggleOff: boolean;
  hadWorkingChannel: boolean;
  deliveries: Delivery[];
}

/** Predicts the reminders without the product's rules, and compares them with what users receive. */
export class ReminderModel {
  readonly items: ModelItem[] = [];
  readonly dueReminders: DueReminder[] = [];
  readonly violations: string[] = [];
  readonly togglesByUserId = {[CUSTOMER.userId]: true, [PROVIDER.userId]: true};

  constructor(readonly simulation: Simulation) {}

  /** Uses the longest lead, up to the chosen one, that is still ahead. */
  scheduleReminder(item: ModelItem) {
    item.dueAt =
      [1440, 180, 60]
        .filter(leadMinutes => leadMinutes <= item.leadMinutes)
        .map(leadMinutes => item.scheduledAt - leadMinutes * MINUTE_MS)
        .find(time => time > this.simulation.now) ?? null;
    // An earlier reminder of the same time stays due unless a new one replaces it.
    this.withdrawReminders(
      item,
      ({scheduledAt}) => scheduledAt !== item.scheduledAt || item.dueAt !== null,
    );
  }

  closeItem(item: ModelItem) {
    this.withdrawReminders(item);
    this.items.splice(this.items.indexOf(item), 1);
  }

  /** Call it after every action and every minute. */
  checkInvariants() {
    this.items.forEach(item => this.recordDueReminders(item));
    this.takeDeliveries().forEach(delivery => this.checkDelivery(delivery));
    this.dueReminders.forEach(reminder => this.checkDeadline(reminder));
  }

  private withdrawReminders({id}: ModelItem, isOutdated = (_reminder: DueReminder) => true) {
    for (const reminder of this.dueReminders.filter(({itemId}) => itemId === id)) {
      reminder.isWithdrawn ||= isOutdated(reminder);
    }
  }

  private recordDueReminders(item: ModelItem) {
    const {id: itemId, scheduledAt, dueAt} = item;
    if (dueAt === null || dueAt > this.simulation.now) {
      return;
    }
    item.dueAt = null;
    const timeText = `${formatDate(scheduledAt, 'en')} at ${formatTime(scheduledAt, 'en')}`;
    for (const userId of item.recipientIds) {
      this.dueReminders.push({
        itemId,
        userId,
        timeText,
        scheduledAt,
        dueAt,
        isWithdrawn: false,
        wasToggleOff: false,
        hadWorkingChannel: false,
        deliveries: [],
      });
    }
  }

  private takeDeliveries(): Delivery[] {
    const {phones, smsMessages} = this.simulation;
    const alerts = phones.flatMap((phone, channel) =>
      phone.alerts
        .splice(0)
        .filter(({title}) => title === 'Job reminder')
        .map(({body, at}) => ({
          channel,
          userId: phone.ownerId,
          text: body,
          at,
          isAcknowledgementLost: phone.lostAcknowledgementTimes.includes(at),
        })),
    );
    const texts = smsMessages
      .splice(0)
      .filter(({templateName}) => templateName === 'followUpReminder')
      .map(({userId, text, at, hasTimedOut}) => ({
        channel: 'sms',
        userId,
        text,
        at,
        isAcknowledgementLost: hasTimedOut,
      }));
    return [...alerts, ...texts];
  }

  private checkDelivery(delivery: Delivery) {
    const reminder = this.dueReminders.find(
      ({userId, timeText, isWithdrawn}) =>
        userId === delivery.userId && delivery.text.includes(timeText) && !isWithdrawn,
    );
    if (!reminder || delivery.at > reminder.scheduledAt) {
      this.violations.push(`A reminder of a time that is not agreed: ${JSON.stringify(delivery)}`);
      return;
    }
    // Two open phones of one user show a reminder at the same moment, before either acknowledges it.
    const isRepeat = reminder.deliveries.some(({channel, at, isAcknowledgementLost}) =>
      channel !== 'sms' && delivery.channel !== 'sms'
        ? channel === delivery.channel || (at !== delivery.at && !isAcknowledgementLost)
        : !isAcknowledgementLost,
    );
    reminder.deliveries.push(delivery);
    if (isRepeat) {
      this.violations.push(`A repeated reminder: ${JSON.stringify(reminder)}`);
    }
  }

  private hasWorkingChannel({userId, dueAt}: DueReminder) {
    const {now, gatewayStatus, phones} = this.simulation;
    return (
      (gatewayStatus !== 'refusing' && now >= dueAt + SMS_DELAY_MS) ||
      phones.some(
        phone =>
          phone.ownerId === userId &&
          phone.isSignedIn &&
          phone.isListening &&
          phone.state.notificationPermission === 'granted',
      )
    );
  }

  private checkDeadline(reminder: DueReminder) {
    reminder.wasToggleOff ||= !this.togglesByUserId[reminder.userId];
    reminder.hadWorkingChannel ||= this.hasWorkingChannel(reminder);
    const isRequired =
      reminder.hadWorkingChannel && !reminder.wasToggleOff && !reminder.isWithdrawn;
    const isDeadline = this.simulation.now === reminder.dueAt + MAX_DELAY_MS;
    if (isDeadline && isRequired && reminder.deliveries.length === 0) {
      this.violations.push(`A missing reminder: ${JSON.stringify(reminder)}`);
    }
  }
}
