import {defineUserCallable} from '../core/callable';
import {runQueuedTransaction} from '../core/queuedTransaction';
import {consumeRateLimit} from '../core/rateLimit';
import {saveProvider} from '../listings/saveProvider';
import {EDIT_RATE_LIMIT} from './editRateLimit';
import {requireOwnProvider} from './ownership';

export const updateAvailability = defineUserCallable(
  'updateAvailability',
  async (context, user, {workingHours, isAway, acceptsNightCalls}) => {
    await consumeRateLimit(context, EDIT_RATE_LIMIT, user.phone);
    await runQueuedTransaction(context, user.providerId, async transaction => {
      const provider = await requireOwnProvider(context, transaction, user);
      await saveProvider(context, transaction, provider, {
        ...provider,
        workingHours,
        isAway,
        acceptsNightCalls: acceptsNightCalls ?? provider.acceptsNightCalls,
      });
    });
  },
);
