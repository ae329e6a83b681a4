import {
  FOLLOW_UP_ROLES,
  createChangeNotification,
  createFollowUpSnapshot,
  getPartyUserId,
  isReminderKind,
  type FollowUp,
  type FollowUpActor,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {getFollowUpNotifications, getNotifications} from '../notifications/collection';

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

/**
 * Replaces the follow-up's undelivered notifications. Each party but `actor` gets at most one, which
 * describes the change from what that party last learned.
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
    .filter(({kind}) => !(isReminderKind(kind) && isReminderValid(change)));
  for (const {id} of replacedNotifications) {
    transaction.delete(getNotifications(firestore).doc(id));
  }

  for (const role of FOLLOW_UP_ROLES.filter(partyRole => partyRole !== actor)) {
    const undeliveredChange = replacedNotifications.find(
      ({kind, recipientRole}) => recipientRole === role && !isReminderKind(kind),
    );
    const knownFollowUp = undeliveredChange ? undeliveredChange.previous : previous;
    const content = createChangeNotification(
      {
        recipientRole: role,
        actor,
        followUp: createFollowUpSnapshot(followUp),
        previous: knownFollowUp ? createFollowUpSnapshot(knownFollowUp) : null,
      },
      clock.now(),
    );
    if (content) {
      pushSender.send(transaction, getPartyUserId(followUp, role), content);
    }
  }
}
