import {
  AppError,
  MAX_OPEN_REQUEST_COUNT,
  MAX_OPEN_REQUEST_COUNT_PER_PROVIDER,
  isUnansweredRequest,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';

/** Throws unless the customer may have one more Pending request with the provider. */
export async function assertBelowRequestLimits(
  context: Context,
  customerId: string,
  providerId: string,
): Promise<void> {
  const {docs} = await context.collections.followUps
    .where('customerId', '==', customerId)
    .where('state', '==', 'Pending')
    .where('scheduledAt', '>', context.clock.now())
    .get();
  const requests = docs.map(snapshot => snapshot.data()).filter(isUnansweredRequest);
  const pairCount = requests.filter(request => request.providerId === providerId).length;
  if (pairCount >= MAX_OPEN_REQUEST_COUNT_PER_PROVIDER) {
    throw new AppError(
      'providerRequestLimitReached',
      `The caller has ${pairCount} Pending requests with provider ${providerId}`,
    );
  }
  if (requests.length >= MAX_OPEN_REQUEST_COUNT) {
    throw new AppError('requestLimitReached', `The caller has ${requests.length} Pending requests`);
  }
}

/**
 * Like `assertBelowRequestLimits`, and the result holds until `transaction` commits. `transaction`
 * must have read the customer's document, and cannot read afterwards.
 */
export async function enforceRequestLimits(
  context: Context,
  transaction: Transaction,
  customerId: string,
  providerId: string,
): Promise<void> {
  await assertBelowRequestLimits(context, customerId, providerId);
  // The write changes no value. Its lock serializes one customer's requests, and is narrower than
  // that of a query in `transaction`: an index range, or in the emulator the whole collection.
  transaction.update(context.collections.users.doc(customerId), {id: customerId});
}
