import {isDeepStrictEqual} from 'node:util';
import type {FollowUp, FollowUpFormValues, User} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {defineUserCallable} from '../core/callable';
import {requireUser} from '../core/caller';
import {requireData} from '../core/collections';
import type {Context} from '../core/context';
import {consumeRateLimit} from '../core/rateLimit';
import {FOLLOW_UP_CHANGE_LIMIT} from './changeRateLimit';
import {
  assertActionAllowed,
  assertCurrentRevision,
  assertValidSchedule,
  requireAvailableProvider,
  requireRole,
} from './guards';
import {notifyParty} from './notifyParty';
import {saveFollowUp} from './saveFollowUp';

interface FollowUpEdit {
  customer: User;
  /** The revision that `values` were entered against. */
  revision: number;
  values: FollowUpFormValues;
}

/** Does nothing when `followUp` already has `values`, which makes a retry harmless. */
export async function applyFollowUpEdit(
  context: Context,
  transaction: Transaction,
  followUp: FollowUp,
  {customer, revision, values}: FollowUpEdit,
): Promise<void> {
  const role = requireRole(followUp, customer, 'edit');
  if (isDeepStrictEqual(followUp, {...followUp, ...values})) {
    return;
  }
  const now = context.clock.now();
  assertCurrentRevision(followUp, revision);
  assertActionAllowed(followUp, role, 'edit', now);
  assertValidSchedule(values.scheduledAt, now);
  await requireAvailableProvider(context, transaction, followUp.providerId, customer);

  const isConfirmedTimeMoved =
    followUp.state === 'Confirmed' && values.scheduledAt !== followUp.scheduledAt;
  const editedFollowUp = saveFollowUp(context, transaction, {
    ...followUp,
    ...values,
    revision: revision + 1,
    isTimeChanged: followUp.isTimeChanged || isConfirmedTimeMoved,
  });
  notifyParty(context, transaction, editedFollowUp, 'provider', 'followUpEdited');
}

export const editFollowUp = defineUserCallable(
  'editFollowUp',
  async (context, user, {id, revision, ...values}) => {
    await consumeRateLimit(context, FOLLOW_UP_CHANGE_LIMIT, user.phone);
    await context.firestore.runTransaction(async transaction => {
      const customer = await requireUser(context, user.id, transaction);
      const followUp = requireData(await transaction.get(context.collections.followUps.doc(id)));
      await applyFollowUpEdit(context, transaction, followUp, {customer, revision, values});
    });
  },
);
