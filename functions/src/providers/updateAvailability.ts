import {defineUserCallable} from '../core/callable';
import {consumeRateLimit} from '../core/rateLimit';
import {saveProvider} from '../listings/saveProvider';
import {EDIT_RATE_LIMIT} from './editRateLimit';
import {runProviderTransaction} from './ownership';

export const updateAvailability = defineUserCallable(
  'updateAvailability',
  async (context, user, {workingHours, isAway}) => {
    await consumeRateLimit(context, EDIT_RATE_LIMIT, user.id);
    await runProviderTransaction(context, user, (transaction, provider) =>
      saveProvider(context, transaction, provider, {...provider, workingHours, isAway}),
    );
  },
);
