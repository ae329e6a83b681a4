import {DAY_MS, type FollowUpNotificationContent, type NotificationContent} from '@havali/domain';
import {getAgendaEntries} from '../agenda/collection';
import {requireData} from '../core/collections';
import type {Context} from '../core/context';
import {consumeBudget, consumeRateLimit, type RateLimit} from '../core/rateLimit';

// No limit counts what a recipient receives, because one sender could then exhaust it for all others.
const PAIR_LIMIT: RateLimit = {name: 'pairSms', maxCount: 6, windowMs: DAY_MS};
const CUSTOMER_LIMIT: RateLimit = {name: 'customerSms', maxCount: 20, windowMs: DAY_MS};
const RESERVED_PAIR_LIMIT: RateLimit = {name: 'reservedPairSms', maxCount: 12, windowMs: DAY_MS};
const AGENDA_LIMIT: RateLimit = {name: 'agendaSms', maxCount: 12, windowMs: DAY_MS};

export const NOTIFICATION_SMS_BUDGET: RateLimit = {
  name: 'notificationSmsBudget',
  maxCount: 20_000,
  windowMs: DAY_MS,
};
/** The rest of NOTIFICATION_SMS_BUDGET is reserved for Confirmed follow-ups. */
export const UNRESERVED_SMS_BUDGET: RateLimit = {
  name: 'unreservedSmsBudget',
  maxCount: 8000,
  windowMs: DAY_MS,
};

/** Returns whether the notification decides if or when the parties of a Confirmed follow-up meet. */
function isReserved({kind, followUp, previous}: FollowUpNotificationContent): boolean {
  return kind !== 'followUpEdited' && [followUp.state, previous?.state].includes('Confirmed');
}

/** Counts by phone number, so that deleting the account and registering again resets nothing. */
async function chargeActor(context: Context, content: FollowUpNotificationContent): Promise<void> {
  const {kind, actor, recipientRole} = content;
  const followUp = (await context.collections.followUps.doc(content.followUp.id).get()).data();
  // Account deletion removes the follow-up, and causes one SMS for each.
  if (!followUp) {
    return;
  }
  const direction = `${followUp.customerPhone}/${followUp.providerId}/${recipientRole}`;
  if (isReserved(content)) {
    // Each kind has its own counter, so that many moves cannot block a cancellation or a reminder.
    await consumeRateLimit(context, RESERVED_PAIR_LIMIT, `${direction}/${kind}`);
    return;
  }
  await consumeRateLimit(context, PAIR_LIMIT, direction);
  if (actor === 'customer' || kind === 'followUpNudge') {
    await consumeRateLimit(context, CUSTOMER_LIMIT, followUp.customerPhone);
  }
}

async function chargeAgendaOwner(context: Context, entryId: string): Promise<void> {
  const {userId} = requireData(await getAgendaEntries(context).doc(entryId).get());
  const {phone} = requireData(await context.collections.users.doc(userId).get());
  await consumeRateLimit(context, AGENDA_LIMIT, phone);
}

/** Throws `rateLimited`. The budgets come last, so that a refused SMS does not consume them. */
export async function chargeSms(context: Context, content: NotificationContent): Promise<void> {
  if ('followUp' in content) {
    await chargeActor(context, content);
  }
  if ('agendaEntry' in content) {
    await chargeAgendaOwner(context, content.agendaEntry.id);
  }
  if (!('followUp' in content && isReserved(content))) {
    await consumeBudget(context, UNRESERVED_SMS_BUDGET);
  }
  await consumeBudget(context, NOTIFICATION_SMS_BUDGET);
}
