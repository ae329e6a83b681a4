import type {ProviderProfile, User} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import type {Context} from '../core/context';
import {consumeRateLimit} from '../core/rateLimit';
import {saveProvider} from '../listings/saveProvider';
import {EDIT_RATE_LIMIT} from './editRateLimit';
import {runProviderTransaction} from './ownership';

async function saveAvailability(
  context: Context,
  user: User,
  fields: Partial<Pick<ProviderProfile, 'workingHours' | 'isAway' | 'acceptsNightCalls'>>,
): Promise<void> {
  await consumeRateLimit(context, EDIT_RATE_LIMIT, user.phone);
  await runProviderTransaction(context, user, (transaction, provider) =>
    saveProvider(context, transaction, provider, {...provider, ...fields}),
  );
}

export const updateAvailability = defineUserCallable(
  'updateAvailability',
  (context, user, {workingHours, isAway, acceptsNightCalls}) =>
    saveAvailability(context, user, {
      workingHours,
      isAway,
      ...(typeof acceptsNightCalls === 'boolean' && {acceptsNightCalls}),
    }),
);

export const setProviderAway = defineUserCallable('setProviderAway', (context, user, {isAway}) =>
  saveAvailability(context, user, {isAway}),
);
