import {DAY_MS, HOUR_MS, getErrorCode} from '@havali/domain';
import type {Context} from '../core/context';
import {getNetworkAddress} from '../core/networkAddress';
import {
  BUDGET_SUBJECT,
  consumeBudget,
  consumeRateLimit,
  isRateLimitExhausted,
  refundRateLimit,
  type RateLimit,
} from '../core/rateLimit';
import {getPhoneAccountReference} from './phoneAccounts';

/** A requester is one network address asking for one number, so no other address can exhaust the owner's limit. */
export const CODE_RATE_LIMITS = {
  // Mobile carriers put many subscribers behind one address.
  network: {name: 'codesPerIpAddress', maxCount: 200, windowMs: HOUR_MS},
  requester: {name: 'codesPerRequester', maxCount: 6, windowMs: HOUR_MS},
  /** Refuses nothing: above it, `throttledRequester` applies. */
  phoneDaily: {name: 'dailyCodesPerPhone', maxCount: 20, windowMs: DAY_MS},
  throttledRequester: {name: 'codesPerThrottledRequester', maxCount: 2, windowMs: HOUR_MS},
  registrationBudget: {name: 'registrationCodeBudget', maxCount: 20_000, windowMs: DAY_MS},
  /** Refuses nothing: above it, `throttledNetwork` replaces `network`. */
  accountBudget: {name: 'accountCodeBudget', maxCount: 20_000, windowMs: DAY_MS},
  /** Applies to numbers without an account too, so that a refusal reveals none. */
  throttledNetwork: {name: 'codesPerThrottledNetwork', maxCount: 5, windowMs: HOUR_MS},
};

interface CodeAllowance {
  /** The registration budget is exhausted. Equal for numbers with and without an account. */
  isRegistrationPaused: boolean;
  canSend: boolean;
  refundLimits(): Promise<void>;
}

async function tryConsumeBudget(context: Context, budget: RateLimit): Promise<boolean> {
  try {
    await consumeBudget(context, budget);
    return true;
  } catch (error) {
    if (getErrorCode(error) !== 'rateLimited') {
      throw error;
    }
    return false;
  }
}

/** Throws `rateLimited` only for requests that came from the network of `ipAddress`. */
export async function consumeCodeLimits(
  context: Context,
  phone: string,
  ipAddress: string,
): Promise<CodeAllowance> {
  const limits = CODE_RATE_LIMITS;
  const [account, isPhoneThrottled, isNetworkThrottled, isRegistrationPaused] = await Promise.all([
    getPhoneAccountReference(context, phone).get(),
    isRateLimitExhausted(context, limits.phoneDaily, phone),
    isRateLimitExhausted(context, limits.accountBudget, BUDGET_SUBJECT),
    isRateLimitExhausted(context, limits.registrationBudget, BUDGET_SUBJECT),
  ]);
  const consumedAt = context.clock.now();
  const network = getNetworkAddress(ipAddress);
  const requester = `${phone} ${network}`;
  const counters: [limit: RateLimit, subject: string][] = [
    [isNetworkThrottled ? limits.throttledNetwork : limits.network, network],
    [limits.requester, requester],
    isPhoneThrottled ? [limits.throttledRequester, requester] : [limits.phoneDaily, phone],
  ];
  for (const [limit, subject] of counters) {
    await consumeRateLimit(context, limit, subject);
  }
  // The budget comes last, so that a request refused by another limit does not consume it.
  const budget = account.exists ? limits.accountBudget : limits.registrationBudget;
  const canSend = (await tryConsumeBudget(context, budget)) || account.exists;
  return {
    isRegistrationPaused: isRegistrationPaused || !canSend,
    canSend,
    async refundLimits() {
      await Promise.all([
        ...counters.map(([limit, subject]) => refundRateLimit(context, limit, subject, consumedAt)),
        refundRateLimit(context, budget, BUDGET_SUBJECT, consumedAt),
      ]);
    },
  };
}
