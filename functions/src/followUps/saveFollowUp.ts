import {
  deriveFollowUpFields,
  getAddressFields,
  type AddressValues,
  type FollowUp,
  type FollowUpActor,
  type FollowUpSource,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {writeAddress} from './addresses';
import {notifyParties} from './notifyParties';

interface FollowUpWrite {
  /** As read in `transaction`; absent for a new follow-up. */
  previous?: FollowUp;
  source: FollowUpSource;
  actor: FollowUpActor;
  /** Replaces the stored address. */
  address?: AddressValues | null;
}

/** Writes `source` with current derived fields and `updatedAt`, and notifies the parties. */
export async function saveFollowUp(
  context: Context,
  transaction: Transaction,
  {previous, source, actor, address}: FollowUpWrite,
): Promise<void> {
  const now = context.clock.now();
  const followUp = deriveFollowUpFields(
    {...source, ...(address && getAddressFields(address)), updatedAt: now},
    now,
    previous,
  );
  transaction.set(context.collections.followUps.doc(followUp.id), followUp);
  writeAddress(context, transaction, followUp, address);
  await notifyParties(context, transaction, {previous, followUp, actor});
}
