import {
  AppError,
  MAX_OPEN_REQUEST_COUNT,
  MAX_OPEN_REQUEST_COUNT_PER_PROVIDER,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';

/** Throws unless the customer may have one more Pending request with the provider. */
export async function assertBelowRequestLimits(
  context: Context,
  transaction: Transaction,
  customerId: string,
  providerId: string,
): Promise<void> {
  const {docs: requests} = await transaction.get(
    context.collections.followUps
      .where('customerId', '==', customerId)
      .where('state', '==', 'Pending')
      .where('scheduledAt', '>', context.clock.now())
      .limit(MAX_OPEN_REQUEST_COUNT),
  );
  const pairCount = requests.filter(request => request.data().providerId === providerId).length;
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
