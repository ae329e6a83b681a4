import {
  FOLLOW_UP_ROLES,
  createChangeNotification,
  createFollowUpSnapshot,
  getPartyUserId,
  isReminderKind,
  isRequestExpired,
  type EpochMs,
  type FollowUp,
  type FollowUpActor,
  type FollowUpNotificationContent,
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

type KnownVersion = Pick<FollowUpNotificationContent, 'previous' | 'supersededTimes'>;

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
 * Returns the times, oldest first, that a party may know although no delivery confirmed them. A move
 * can be shown although its acknowledgement is lost, and an SMS that timed out can arrive.
 */
function listUnconfirmedTimes(undeliveredChange: FollowUpNotificationDocument): EpochMs[] {
  const {previous, followUp, supersededTimes = [], smsAttemptCount} = undeliveredChange;
  // A request counts only once its SMS was attempted, so that withdrawing it at once sends nothing.
  const sentTimes = previous || smsAttemptCount > 0 ? [followUp.scheduledAt] : [];
  return [...new Set([...supersededTimes, ...sentTimes])].filter(
    time => time !== previous?.scheduledAt,
  );
}

/**
 * Returns the versions from which a party is told the change; a null `previous` is none. A follow-up
 * that closes is announced under every time that the party may know.
 */
function listKnownVersions(
  {previous, followUp}: FollowUpChange,
  undeliveredChange?: FollowUpNotificationDocument,
): KnownVersion[] {
  if (!undeliveredChange) {
    return [{previous: previous ? createFollowUpSnapshot(previous) : null}];
  }
  const {previous: deliveredVersion, followUp: sentVersion} = undeliveredChange;
  const unconfirmedTimes = listUnconfirmedTimes(undeliveredChange);
  if (!followUp.isUpcoming) {
    return [
      {previous: deliveredVersion},
      ...unconfirmedTimes.map(scheduledAt => ({previous: {...sentVersion, scheduledAt}})),
    ];
  }
  const isMovedBack =
    unconfirmedTimes.length > 0 && followUp.scheduledAt === deliveredVersion?.scheduledAt;
  return [
    {previous: isMovedBack ? sentVersion : deliveredVersion, supersededTimes: unconfirmedTimes},
  ];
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
  const {previous, followUp, actor} = change;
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

  // The provider can only close an expired request, which changes nothing for the customer.
  if (actor === 'provider' && previous && isRequestExpired(previous, clock.now())) {
    return;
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
          ...knownVersion,
        },
        clock.now(),
      );
      if (content) {
        pushSender.send(transaction, getPartyUserId(followUp, role), content);
      }
    }
  }
}
