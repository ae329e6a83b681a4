import {isDeepStrictEqual} from 'node:util';
import type {FollowUp, FollowUpAction, User} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {defineUserCallable} from '../core/callable';
import {requireData} from '../core/collections';
import type {Context} from '../core/context';
import {runQueuedTransaction} from '../core/queuedTransaction';
import {saveProvider} from '../listings/saveProvider';
import {raiseProviderVersion} from '../providers/raiseProviderVersion';
import {
  assertActionAllowed,
  assertCurrentRevision,
  requireRole,
  requireVerifiedProvider,
} from './guards';
import {saveFollowUp} from './saveFollowUp';

type TransitionAction = Exclude<FollowUpAction, 'edit'>;

const CHANGES_BY_ACTION: Record<TransitionAction, Partial<FollowUp>> = {
  confirm: {state: 'Confirmed'},
  decline: {state: 'Declined'},
  cancel: {state: 'Cancelled'},
  markDone: {state: 'Done'},
  acknowledgeTimeChange: {state: 'Confirmed', isTimeChanged: false},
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
  async function writeTransition(transaction: Transaction): Promise<void> {
    const followUp = requireData(await transaction.get(context.collections.followUps.doc(id)));
    const role = requireRole(followUp, user, action);
    if (revision !== undefined) {
      assertCurrentRevision(followUp, revision);
    }
    const changedFollowUp = {...followUp, ...CHANGES_BY_ACTION[action]};
    if (isDeepStrictEqual(followUp, changedFollowUp)) {
      return;
    }
    assertActionAllowed(followUp, role, action, context.clock.now());

    if (changedFollowUp.state === 'Confirmed') {
      // A suspension commits before its cancellations do.
      await requireVerifiedProvider(context, transaction, followUp.providerId);
    }
    if (action === 'markDone') {
      await recordDoneFollowUp(context, transaction, followUp);
    }
    await saveFollowUp(context, transaction, {
      previous: followUp,
      source: changedFollowUp,
      actor: role,
    });
  }

  // Only markDone changes the provider.
  if (action === 'markDone') {
    const {providerId} = requireData(await context.collections.followUps.doc(id).get());
    await runQueuedTransaction(context, providerId, writeTransition);
  } else {
    await context.firestore.runTransaction(writeTransition);
  }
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
