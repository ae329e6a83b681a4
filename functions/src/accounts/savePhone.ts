import {AppError, type User} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {getSessionVersion} from '../core/caller';
import type {Context} from '../core/context';
import {getPhoneAccountReference} from './phoneAccounts';
import {listPhoneRecordWrites} from './phoneRecords';

/**
 * Moves `user` and its records to `phone`, and revokes every session but that of `exemptSessionId`.
 * It reads and then writes, so call it after the transaction's other reads.
 */
export async function savePhone(
  context: Context,
  transaction: Transaction,
  user: User,
  {phone, exemptSessionId}: {phone: string; exemptSessionId: string | null},
): Promise<void> {
  const accountReference = getPhoneAccountReference(context, phone);
  if ((await transaction.get(accountReference)).exists) {
    throw new AppError('phoneInUse', 'The new phone already has an account');
  }
  for (const {reference, data} of await listPhoneRecordWrites(context, transaction, user, phone)) {
    if (data) {
      transaction.set(reference, data);
    } else {
      transaction.delete(reference);
    }
  }
  transaction.delete(getPhoneAccountReference(context, user.phone));
  transaction.create(accountReference, {userId: user.id});
  transaction.update(context.collections.users.doc(user.id), {
    phone,
    revocation: {sessionVersion: getSessionVersion(user) + 1, exemptSessionId},
  });
}
