import {
  findAddressReaderId,
  getAddressValues,
  type AddressValues,
  type FollowUp,
  type FollowUpAddress,
} from '@havali/domain';
import type {CollectionReference, Transaction} from 'firebase-admin/firestore';
import {getCollection} from '../core/collections';
import type {Context} from '../core/context';

export function getFollowUpAddresses({firestore}: Context): CollectionReference<FollowUpAddress> {
  return getCollection(firestore, 'followUpAddresses');
}

/** Needs no lock of its own: whoever writes an address holds the lock of its follow-up. */
export async function readAddressValues(
  context: Context,
  followUp: FollowUp,
): Promise<AddressValues> {
  const snapshot = followUp.hasAddress
    ? await getFollowUpAddresses(context).doc(followUp.id).get()
    : null;
  return getAddressValues(followUp, snapshot?.data());
}

/** Stores `values` if given, and grants or revokes the provider's access as the state requires. */
export function writeAddress(
  context: Context,
  transaction: Transaction,
  followUp: FollowUp,
  values?: AddressValues | null,
): void {
  const {id, customerId, providerId, hasAddress} = followUp;
  const reference = getFollowUpAddresses(context).doc(id);
  const readerId = findAddressReaderId(followUp);
  if (hasAddress && values) {
    const {text, position} = values;
    transaction.set(reference, {id, customerId, providerId, readerId, text, position});
  } else if (hasAddress) {
    transaction.update(reference, {readerId});
  } else if (values) {
    transaction.delete(reference);
  }
}
