import {
  OPEN_FOLLOW_UP_STATES,
  getProviderContactFields,
  type ProviderProfile,
  type ReviewedFields,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {saveProvider} from '../listings/saveProvider';
import {releaseUpload} from '../media/uploads';

/**
 * Writes approved `fields` to the provider and to the copy in each of its open follow-ups, from
 * which reminders are written. It reads and then writes, like `saveProvider`.
 */
export async function applyProfileChange(
  context: Context,
  transaction: Transaction,
  provider: ProviderProfile,
  fields: Partial<ReviewedFields>,
): Promise<void> {
  const changedProvider = {...provider, ...fields};
  const followUps = await transaction.get(
    context.collections.followUps
      .where('providerId', '==', provider.id)
      .where('state', 'in', OPEN_FOLLOW_UP_STATES)
      .select(),
  );

  await saveProvider(context, transaction, provider, changedProvider);
  for (const {ref} of followUps.docs) {
    transaction.update(ref, {
      ...getProviderContactFields(changedProvider),
      updatedAt: context.clock.now(),
    });
  }
  if (fields.photoKey) {
    releaseUpload(context, transaction, provider.userId, provider.photoKey);
  }
}
