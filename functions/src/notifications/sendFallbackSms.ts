import {
  AppError,
  MINUTE_MS,
  getObsoleteTime,
  isAccountNotification,
  listSupersedingKinds,
  type EpochMs,
  type User,
} from '@havali/domain';
import pLimit, {type Limit} from 'p-limit';
import type {Context} from '../core/context';
import {sweepDocuments} from '../core/sweepDocuments';
import {SmsRefusedError} from '../sms/SmsRefusedError';
import {ACKNOWLEDGED_FIELDS, getNotifications, type NotificationDocument} from './collection';
import {chargeSms} from './smsLimits';
import {getRepeatTime, getRetryTime, postponeToDaytime} from './smsSchedule';
import {createSmsContent} from './smsTemplates';

const LEASE_DURATION_MS = MINUTE_MS;

/**
 * Leases a due SMS by moving `smsDueAt`: an overlapping run skips it, and an interrupted attempt is
 * repeated. Returns null when there is nothing to attempt.
 */
function claimNotification(context: Context, id: string): Promise<NotificationDocument | null> {
  const reference = getNotifications(context.firestore).doc(id);
  return context.firestore.runTransaction(async transaction => {
    const notification = (await transaction.get(reference)).data();
    const now = context.clock.now();
    if (!notification?.smsDueAt || notification.smsDueAt > now) {
      return null;
    }
    transaction.update(reference, {smsDueAt: now + LEASE_DURATION_MS});
    return notification;
  });
}

/** Returns false, and writes nothing, when the notification has been acknowledged or replaced. */
function updateIfUndelivered(
  {firestore}: Context,
  id: string,
  fields: Partial<NotificationDocument>,
): Promise<boolean> {
  const reference = getNotifications(firestore).doc(id);
  return firestore.runTransaction(async transaction => {
    const isUndelivered = (await transaction.get(reference)).data()?.isAcknowledged === false;
    if (isUndelivered) {
      transaction.update(reference, fields);
    }
    return isUndelivered;
  });
}

/** The next attempt is never after the obsolete time, so that it also withdraws the notification. */
function scheduleAttempt(
  context: Context,
  notification: NotificationDocument,
  time: EpochMs,
  fields: Partial<NotificationDocument> = {},
): Promise<boolean> {
  const smsDueAt = Math.min(time, getObsoleteTime(notification));
  return updateIfUndelivered(context, notification.id, {...fields, smsDueAt});
}

async function isObsolete(context: Context, notification: NotificationDocument): Promise<boolean> {
  if (context.clock.now() >= getObsoleteTime(notification)) {
    return true;
  }
  if (!isAccountNotification(notification)) {
    return false;
  }
  const newerNotifications = await getNotifications(context.firestore)
    .where('recipientId', '==', notification.recipientId)
    .where('kind', 'in', listSupersedingKinds(notification.kind))
    .where('createdAt', '>', notification.createdAt)
    .limit(1)
    .get();
  return !newerNotifications.empty;
}

/** Charges the SMS and returns null if it may be sent now; otherwise returns when to try again. */
async function acquireSendPermit(
  context: Context,
  notification: NotificationDocument,
): Promise<EpochMs | null> {
  const now = context.clock.now();
  if (isAccountNotification(notification) && postponeToDaytime(now) > now) {
    return postponeToDaytime(now);
  }
  if (notification.isSmsCounted) {
    return null;
  }
  try {
    await chargeSms(context, notification);
    return null;
  } catch (error) {
    if (error instanceof AppError && error.details.retryAfterMs !== undefined) {
      return postponeToDaytime(now + error.details.retryAfterMs);
    }
    throw error;
  }
}

async function sendSms(
  context: Context,
  notification: NotificationDocument,
  {phone, language}: User,
): Promise<void> {
  const {id, createdAt, smsAttemptCount} = notification;
  const now = context.clock.now();
  // The attempt is counted before the request, because a crash also leaves its outcome unknown.
  const isUndelivered = await scheduleAttempt(
    context,
    notification,
    getRepeatTime(smsAttemptCount, now),
    {
      isSmsCounted: true,
      smsAttemptCount: smsAttemptCount + 1,
    },
  );
  if (!isUndelivered) {
    return;
  }
  try {
    const content = createSmsContent(notification, language);
    await context.smsSender.send({...content, phone, idempotencyKey: `notification-${id}`});
  } catch (error) {
    if (error instanceof SmsRefusedError) {
      await scheduleAttempt(context, notification, getRetryTime(createdAt, now), {smsAttemptCount});
    }
    throw error;
  }
  await updateIfUndelivered(context, id, ACKNOWLEDGED_FIELDS);
}

async function processNotification(context: Context, id: string): Promise<void> {
  const notification = await claimNotification(context, id);
  if (!notification) {
    return;
  }
  const recipient = (await context.collections.users.doc(notification.recipientId).get()).data();
  // A phone that may not show notifications acknowledges none, but its user can read the thread.
  const isRead = notification.kind === 'supportReplied' && recipient?.unreadSupportCount === 0;
  if (!recipient?.areNotificationsEnabled || isRead || (await isObsolete(context, notification))) {
    await updateIfUndelivered(context, id, ACKNOWLEDGED_FIELDS);
    return;
  }
  const postponedTime = await acquireSendPermit(context, notification);
  await (postponedTime === null
    ? sendSms(context, notification, recipient)
    : scheduleAttempt(context, notification, postponedTime));
}

/** Sends by SMS each notification that no phone has acknowledged by `smsDueAt`. */
export function sendFallbackSms(context: Context): Promise<number> {
  const dueNotifications = getNotifications(context.firestore)
    .where('smsDueAt', '<=', context.clock.now())
    .orderBy('smsDueAt');

  // One recipient's attempts run in sequence, so that their notifications are sent in order.
  const queuesByRecipient = new Map<string, Limit>();
  return sweepDocuments(dueNotifications, snapshot => {
    const {recipientId} = snapshot.data();
    const runSerially = queuesByRecipient.get(recipientId) ?? pLimit(1);
    queuesByRecipient.set(recipientId, runSerially);
    return runSerially(() => processNotification(context, snapshot.id));
  });
}
