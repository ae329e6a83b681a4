import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  formatDate,
  formatTime,
  type FollowUpNotificationContent,
} from '@havali/domain';
import type {DocumentReference} from 'firebase-admin/firestore';
import pLimit, {type Limit} from 'p-limit';
import type {Context} from '../core/context';
import {consumeRateLimit, type RateLimit} from '../core/rateLimit';
import {sweepDocuments} from '../core/sweepDocuments';
import {getNotifications, type NotificationDocument} from './collection';
import {isSmsRequired} from './isSmsRequired';
import {formatSmsText} from './smsText';

const RETRY_DELAY_MS = 5 * MINUTE_MS;
// The attempts span more than an hour, so the hourly cap delays an SMS instead of dropping it.
const MAX_ATTEMPT_COUNT = 15;

const HOURLY_RECIPIENT_LIMIT: RateLimit = {name: 'noticeSmsHourly', maxCount: 6, windowMs: HOUR_MS};
const DAILY_RECIPIENT_LIMIT: RateLimit = {name: 'noticeSmsDaily', maxCount: 20, windowMs: DAY_MS};
export const DAILY_NOTICE_BUDGET: RateLimit = {
  name: 'noticeSmsBudget',
  maxCount: 20_000,
  windowMs: DAY_MS,
};

/**
 * Leases a due SMS by moving `smsDueAt` to the retry time: an overlapping run skips it, and a failed
 * or interrupted attempt is repeated. Returns null when there is nothing to attempt.
 */
function claimSmsAttempt(
  context: Context,
  reference: DocumentReference<NotificationDocument>,
): Promise<(NotificationDocument & FollowUpNotificationContent) | null> {
  return context.firestore.runTransaction(async transaction => {
    const notification = (await transaction.get(reference)).data();
    const now = context.clock.now();
    if (!notification?.smsDueAt || notification.smsDueAt > now || !('followUp' in notification)) {
      return null;
    }
    const smsAttemptCount = notification.smsAttemptCount + 1;
    const smsDueAt = smsAttemptCount < MAX_ATTEMPT_COUNT ? now + RETRY_DELAY_MS : null;
    transaction.update(reference, {smsAttemptCount, smsDueAt});
    return notification;
  });
}

/** The recipient's caps come first, so that refused messages do not consume the shared budget. */
async function consumeSmsLimits(context: Context, phone: string): Promise<void> {
  await consumeRateLimit(context, HOURLY_RECIPIENT_LIMIT, phone);
  await consumeRateLimit(context, DAILY_RECIPIENT_LIMIT, phone);
  await consumeRateLimit(context, DAILY_NOTICE_BUDGET, 'all');
}

async function attemptSms(
  context: Context,
  reference: DocumentReference<NotificationDocument>,
): Promise<void> {
  const notification = await claimSmsAttempt(context, reference);
  if (!notification) {
    return;
  }
  const recipient = (await context.collections.users.doc(notification.recipientId).get()).data();
  if (recipient && (await isSmsRequired(context, recipient, notification))) {
    if (!notification.isSmsCounted) {
      await consumeSmsLimits(context, recipient.phone);
      await reference.update({isSmsCounted: true});
    }
    await context.smsSender.send({
      phone: recipient.phone,
      text: formatSmsText(notification.kind, notification.followUp.scheduledAt, recipient.language),
      templateName: notification.kind,
      language: recipient.language,
      parameters: {
        date: formatDate(notification.followUp.scheduledAt, recipient.language),
        time: formatTime(notification.followUp.scheduledAt, recipient.language),
      },
      idempotencyKey: `notification-${notification.id}`,
    });
  }
  await reference.update({smsDueAt: null});
}

/** Sends by SMS each follow-up notification that no phone has acknowledged by `smsDueAt`. */
export async function sendFallbackSms(context: Context): Promise<void> {
  const dueNotifications = getNotifications(context.firestore)
    .where('smsDueAt', '<=', context.clock.now())
    .orderBy('smsDueAt');

  // One recipient's attempts run in sequence, so that their messages are sent in order.
  const queuesByRecipient = new Map<string, Limit>();
  await sweepDocuments(dueNotifications, snapshot => {
    const {recipientId} = snapshot.data();
    const runSerially = queuesByRecipient.get(recipientId) ?? pLimit(1);
    queuesByRecipient.set(recipientId, runSerially);
    return runSerially(() => attemptSms(context, snapshot.ref));
  });
}
