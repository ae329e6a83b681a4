import {consumeRateLimit, type RateLimit} from '../../functions/src/core/rateLimit';
import type {TestContext} from './testContext';

/** Sets the counter of `subject` to `maxCount` without that many calls. It must be the only counter. */
export async function exhaustRateLimit(context: TestContext, limit: RateLimit, subject: string) {
  await consumeRateLimit(context, limit, subject);
  const [counter] = await context.firestore.collection('rateLimits').listDocuments();
  await counter.update({count: limit.maxCount});
}
