import {
  FOLLOW_UP_ROLES,
  createChangeNotification,
  createFollowUpSnapshot,
  getPartyUserId,
  isReminderKind,
  type FollowUp,
  type FollowUpActor,
  type FollowUpSnapshot,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {
  getFollowUpNotifications,
  getNotifications,
  type FollowUpNotificationDocument,
} from '../notifications/collection';

interface FollowUpChange {
  previous?: FollowUp;
  followUp: FollowUp;
  actor: FollowUpActor;
}

/** Returns whether a reminder or nudge that was dispatched before the change still applies. */
function isReminderValid({previous, followUp}: FollowUpChange): boolean {
  return (
    followUp.state === previous?.state &&
    followUp.scheduledAt === previous.scheduledAt &&
    followUp.reminderDueAt === null
  );
}

/** The end of a series stays true whatever happens to its last visit. */
function isReplacedByChange({kind}: FollowUpNotificationDocument, change: FollowUpChange): boolean {
  return isReminderKind(kind) ? !isReminderValid(change) : kind !== 'followUpSeriesEnded';
}

/**
 * Returns what a party may have learned last; null is nothing. A move can be shown although its
 * acknowledgement is lost, and an SMS that timed out can arrive. A follow-up that closes afterwards
 * is therefore announced under both times.
 */
function listKnownVersions(
  {previous, followUp}: FollowUpChange,
  undeliveredChange?: FollowUpNotificationDocument,
): (FollowUpSnapshot | null)[] {
  if (!undeliveredChange) {
    return [previous ? createFollowUpSnapshot(previous) : null];
  }
  const {previous: deliveredVersion, followUp: sentVersion, smsAttemptCount} = undeliveredChange;
  // A request counts only once its SMS was attempted, so that withdrawing it at once sends nothing.
  const mayKnowOtherTime = deliveredVersion
    ? sentVersion.scheduledAt !== deliveredVersion.scheduledAt
    : smsAttemptCount > 0;
  if (mayKnowOtherTime && !followUp.isUpcoming) {
    return [deliveredVersion, sentVersion];
  }
  const isMovedBack = mayKnowOtherTime && followUp.scheduledAt === deliveredVersion?.scheduledAt;
  return [isMovedBack ? sentVersion : deliveredVersion];
}

/**
 * Replaces the follow-up's undelivered notifications. Each party but `actor` is told the change from
 * what that party last learned.
 */
export async function notifyParties(
  context: Context,
  transaction: Transaction,
  change: FollowUpChange,
): Promise<void> {
  const {firestore, clock, pushSender} = context;
  const {followUp, actor} = change;
  // This query needs no lock: whoever creates one of its results holds the follow-up's lock.
  const {docs} = await getFollowUpNotifications(firestore, followUp.id)
    .where('isAcknowledged', '==', false)
    .get();
  const replacedNotifications = docs
    .map(snapshot => snapshot.data())
    .filter(notification => isReplacedByChange(notification, change));
  for (const {id} of replacedNotifications) {
    transaction.delete(getNotifications(firestore).doc(id));
  }

  for (const role of FOLLOW_UP_ROLES.filter(partyRole => partyRole !== actor)) {
    const undeliveredChange = replacedNotifications.find(
      ({kind, recipientRole}) => recipientRole === role && !isReminderKind(kind),
    );
    for (const knownVersion of listKnownVersions(change, undeliveredChange)) {
      const content = createChangeNotification(
        {
          recipientRole: role,
          actor,
          followUp: createFollowUpSnapshot(followUp),
          previous: knownVersion,
        },
        clock.now(),
      );
      if (content) {
        pushSender.send(transaction, getPartyUserId(followUp, role), content);
      }
    }
  }
}
