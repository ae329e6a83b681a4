import {
  AppError,
  type EpochMs,
  type PriceInput,
  type ProviderProfile,
  type StartingPrice,
} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {consumeRateLimit} from '../core/rateLimit';
import {saveProvider} from '../listings/saveProvider';
import {EDIT_RATE_LIMIT} from './editRateLimit';
import {runProviderTransaction} from './ownership';

function resolvePrice(
  provider: ProviderProfile,
  {skillId, amountToman, unit, isRenewed}: PriceInput,
  now: EpochMs,
): StartingPrice {
  if (!provider.categoryIds.includes(skillId)) {
    throw new AppError('invalidInput', `skillId ${skillId} is not in the provider's categoryIds`);
  }
  const equalPrice = provider.prices.find(
    price => price.skillId === skillId && price.amountToman === amountToman && price.unit === unit,
  );
  return equalPrice && !isRenewed ? equalPrice : {skillId, amountToman, unit, statedAt: now};
}

export const updateStatedDetails = defineUserCallable(
  'updateStatedDetails',
  async (context, user, details) => {
    await consumeRateLimit(context, EDIT_RATE_LIMIT, user.phone);
    await runProviderTransaction(context, user, async (transaction, provider) => {
      const prices = details.prices.map(price =>
        resolvePrice(provider, price, context.clock.now()),
      );
      await saveProvider(context, transaction, provider, {...provider, ...details, prices});
    });
  },
);
