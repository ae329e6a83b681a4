import {isDeepStrictEqual} from 'node:util';
import {
  getOtherRole,
  type FollowUp,
  type FollowUpAction,
  type FollowUpNotificationKind,
  type User,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {defineUserCallable} from '../core/callable';
import {requireData} from '../core/collections';
import type {Context} from '../core/context';
import {runQueuedTransaction} from '../core/queuedTransaction';
import {saveProvider} from '../listings/saveProvider';
import {raiseProviderVersion} from '../providers/raiseProviderVersion';
import {assertActionAllowed, assertCurrentRevision, requireRole} from './guards';
import {notifyParty} from './notifyParty';
import {saveFollowUp} from './saveFollowUp';

type TransitionAction = Exclude<FollowUpAction, 'edit'>;

interface Transition {
  changes: Partial<FollowUp>;
  /** Sent to the other party. */
  notificationKind?: FollowUpNotificationKind;
}

const TRANSITIONS: Record<TransitionAction, Transition> = {
  confirm: {changes: {state: 'Confirmed'}, notificationKind: 'followUpConfirmed'},
  decline: {changes: {state: 'Declined'}, notificationKind: 'followUpDeclined'},
  cancel: {changes: {state: 'Cancelled'}, notificationKind: 'followUpCancelled'},
  markDone: {changes: {state: 'Done'}},
  acknowledgeTimeChange: {
    changes: {state: 'Confirmed', isTimeChanged: false},
    notificationKind: 'followUpConfirmed',
  },
};

async function recordDoneFollowUp(
  context: Context,
  transaction: Transaction,
  {providerId, customerId}: FollowUp,
): Promise<void> {
  const {providers, reviews} = context.collections;
  const provider = requireData(await transaction.get(providers.doc(providerId)));
  const customerReviews = await transaction.get(
    reviews.where('providerId', '==', providerId).where('authorId', '==', customerId),
  );
  await saveProvider(context, transaction, provider, {
    ...provider,
    doneFollowUpCount: provider.doneFollowUpCount + 1,
  });
  for (const review of customerReviews.docs) {
    transaction.update(review.ref, {hasDoneFollowUp: true});
    raiseProviderVersion(context, transaction, provider.id);
  }
}

/** Does nothing when the follow-up already has the result of `action`, which makes a retry harmless. */
async function applyTransition(
  context: Context,
  user: User,
  action: TransitionAction,
  {id, revision}: {id: string; revision?: number},
): Promise<void> {
  const {changes, notificationKind} = TRANSITIONS[action];

  async function writeTransition(transaction: Transaction): Promise<void> {
    const followUp = requireData(await transaction.get(context.collections.followUps.doc(id)));
    const role = requireRole(followUp, user, action);
    if (revision !== undefined) {
      assertCurrentRevision(followUp, revision);
    }
    const changedFollowUp = {...followUp, ...changes};
    if (isDeepStrictEqual(followUp, changedFollowUp)) {
      return;
    }
    assertActionAllowed(followUp, role, action, context.clock.now());

    if (action === 'markDone') {
      await recordDoneFollowUp(context, transaction, followUp);
    }
    saveFollowUp(context, transaction, changedFollowUp);
    if (notificationKind) {
      notifyParty(context, transaction, followUp, getOtherRole(role), notificationKind);
    }
  }

  // Only markDone changes the provider.
  await (action === 'markDone'
    ? runQueuedTransaction(context, writeTransition)
    : context.firestore.runTransaction(writeTransition));
}

export const confirmFollowUp = defineUserCallable('confirmFollowUp', (context, user, input) =>
  applyTransition(context, user, 'confirm', input),
);

export const declineFollowUp = defineUserCallable('declineFollowUp', (context, user, input) =>
  applyTransition(context, user, 'decline', input),
);

export const cancelFollowUp = defineUserCallable('cancelFollowUp', (context, user, input) =>
  applyTransition(context, user, 'cancel', input),
);

export const markFollowUpDone = defineUserCallable('markFollowUpDone', (context, user, input) =>
  applyTransition(context, user, 'markDone', input),
);

export const acknowledgeTimeChange = defineUserCallable(
  'acknowledgeTimeChange',
  (context, user, input) => applyTransition(context, user, 'acknowledgeTimeChange', input),
);
