import {AppError} from '@havali/domain';
import {FieldValue} from 'firebase-admin/firestore';
import {getCollection, requireData} from './collections';
import {computeKeyedHash, type Context} from './context';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

interface RateCounter {
  count: number;
  /** A Firestore TTL policy deletes the document after this time. */
  expiresAt: Date;
}

/**
 * Counts one use by `subject` in the current fixed window, and throws `rateLimited` above
 * `maxCount`. It holds no lock, and admits exactly `maxCount` uses of a concurrent burst.
 */
export async function consumeRateLimit(
  context: Context,
  {name, maxCount, windowMs}: RateLimit,
  subject: string,
): Promise<void> {
  const now = context.clock.now();
  const windowEnd = (Math.floor(now / windowMs) + 1) * windowMs;
  const reference = getCollection<RateCounter>(context.firestore, 'rateLimits').doc(
    computeKeyedHash(context, name, subject, String(windowEnd)),
  );
  const {writeTime} = await reference.set(
    {count: FieldValue.increment(1), expiresAt: new Date(windowEnd)},
    {merge: true},
  );
  // The counter as of this increment's commit excludes the uses that came after it.
  const counter = await context.firestore.runTransaction(
    transaction => transaction.get(reference),
    {
      readOnly: true,
      readTime: writeTime,
    },
  );
  if (requireData(counter).count > maxCount) {
    throw new AppError('rateLimited', `${name} allows ${maxCount} uses per ${windowMs} ms`, {
      retryAfterMs: windowEnd - now,
    });
  }
}
