import {isDeepStrictEqual} from 'node:util';
import {
  getFollowUpDisplayState,
  isTimeChangedByEdit,
  removeProposal,
  replaceRecurrence,
  type FollowUp,
  type FollowUpFormValues,
  type Recurrence,
  type User,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {defineUserCallable} from '../core/callable';
import {requireUser} from '../core/caller';
import {requireData} from '../core/collections';
import type {Context} from '../core/context';
import {consumeRateLimit} from '../core/rateLimit';
import {readAddressValues} from './addresses';
import {FOLLOW_UP_CHANGE_LIMIT} from './changeRateLimit';
import {
  assertActionAllowed,
  assertCurrentRevision,
  assertValidSchedule,
  requireAvailableProvider,
  requireRole,
} from './guards';
import {enforceRequestLimits} from './requestLimits';
import {saveFollowUp} from './saveFollowUp';

interface FollowUpEdit {
  customer: User;
  /** The revision that `values` were entered against. */
  revision: number;
  values: FollowUpFormValues;
  recurrence?: Recurrence | null;
}

/** Does nothing when `followUp` already has `values`, which makes a retry harmless. */
export async function applyFollowUpEdit(
  context: Context,
  transaction: Transaction,
  followUp: FollowUp,
  {customer, revision, values: {address, ...values}, recurrence}: FollowUpEdit,
): Promise<void> {
  const role = requireRole(followUp, customer, 'edit');
  const editedFollowUp = {...replaceRecurrence(followUp, recurrence), ...values};
  const isUnchanged =
    isDeepStrictEqual({amountToman: null, ...followUp}, {amountToman: null, ...editedFollowUp}) &&
    (!address || isDeepStrictEqual(address, await readAddressValues(context, followUp)));
  if (isUnchanged) {
    return;
  }
  const now = context.clock.now();
  assertCurrentRevision(followUp, revision);
  assertActionAllowed(followUp, role, 'edit', now);
  assertValidSchedule(values.scheduledAt, now);
  await requireAvailableProvider(context, transaction, followUp.providerId, customer);
  if (getFollowUpDisplayState(followUp, now) === 'NotAnswered') {
    await enforceRequestLimits(context, transaction, customer.id, followUp.providerId);
  }

  const source = {
    ...removeProposal(editedFollowUp),
    revision: revision + 1,
    isTimeChanged: isTimeChangedByEdit(followUp, values.scheduledAt),
  };
  await saveFollowUp(context, transaction, {previous: followUp, source, actor: role, address});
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
