import {deriveFollowUpFields, type FollowUp, type FollowUpSource} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';

/** Writes a follow-up with current derived fields and `updatedAt`, and returns the document. */
export function saveFollowUp(
  context: Context,
  transaction: Transaction,
  source: FollowUpSource,
): FollowUp {
  const now = context.clock.now();
  const followUp = deriveFollowUpFields({...source, updatedAt: now}, now);
  transaction.set(context.collections.followUps.doc(followUp.id), followUp);
  return followUp;
}
