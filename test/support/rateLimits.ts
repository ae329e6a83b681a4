import {consumeRateLimit, type RateLimit} from '../../functions/src/core/rateLimit';
import type {TestContext} from './testContext';

/** Sets the counter of `subject` to `maxCount` without that many calls. It must be the only counter of `limit`. */
export async function exhaustRateLimit(context: TestContext, limit: RateLimit, subject: string) {
  await consumeRateLimit(context, limit, subject);
  const counters = context.firestore.collection('rateLimits').where('limitName', '==', limit.name);
  const [counter] = (await counters.get()).docs;
  await counter.ref.update({count: limit.maxCount});
}
