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
 * `maxCount`. It increments before it reads and holds no lock, so a concurrent burst across the
 * limit may be refused early but never exceeds it.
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
  await reference.set(
    {count: FieldValue.increment(1), expiresAt: new Date(windowEnd)},
    {merge: true},
  );
  if (requireData(await reference.get()).count > maxCount) {
    throw new AppError('rateLimited', `${name} allows ${maxCount} uses per ${windowMs} ms`, {
      retryAfterMs: windowEnd - now,
    });
  }
}
