import {HOUR_MS, type ContactEvent} from '@havali/domain';
import {definePublicCallable} from '../core/callable';
import {requireUser} from '../core/caller';
import {requireData} from '../core/collections';
import {getNetworkAddress} from '../core/networkAddress';
import {consumeRateLimit} from '../core/rateLimit';
import {countCaller} from './callStatistics';

// Mobile carriers put many subscribers behind one address.
export const CONTACT_EVENT_RATE_LIMIT = {
  name: 'contactEventsPerIpAddress',
  maxCount: 3000,
  windowMs: HOUR_MS,
};

/**
 * Idempotent on `id`: the app resends a queued call until it is acknowledged. The provider's status
 * is not checked, because it may have changed since the call.
 */
export const logContactEvent = definePublicCallable(
  'logContactEvent',
  async (context, {userId, ipAddress}, {id, providerId, installationId, at}) => {
    await consumeRateLimit(context, CONTACT_EVENT_RATE_LIMIT, getNetworkAddress(ipAddress));
    const provider = requireData(await context.collections.providers.doc(providerId).get());
    const reference = context.collections.contactEvents.doc(id);
    const event: ContactEvent = {
      id,
      customerId: userId,
      providerId,
      at: Math.min(at, context.clock.now()),
      ...(userId === null && {isClaimable: true}),
    };
    await context.firestore.runTransaction(async transaction => {
      const user = userId === null ? null : await requireUser(context, userId, transaction);
      if ((await transaction.get(reference)).exists) {
        return;
      }
      if (userId !== provider.userId) {
        const origin = {installationId, ipAddress, phone: user?.phone ?? null};
        await countCaller(context, transaction, event, origin);
      }
      transaction.create(reference, event);
    });
  },
);
