import {defineUserCallable} from '../core/callable';
import {consumeRateLimit} from '../core/rateLimit';
import {saveProvider} from '../listings/saveProvider';
import {EDIT_RATE_LIMIT} from './editRateLimit';
import {runProviderTransaction} from './ownership';

export const updateAvailability = defineUserCallable(
  'updateAvailability',
  async (context, user, {workingHours, isAway, acceptsNightCalls}) => {
    await consumeRateLimit(context, EDIT_RATE_LIMIT, user.phone);
    await runProviderTransaction(context, user, async (transaction, provider) => {
      await saveProvider(context, transaction, provider, {
        ...provider,
        workingHours,
        isAway,
        acceptsNightCalls: acceptsNightCalls ?? provider.acceptsNightCalls,
      });
    });
  },
);
