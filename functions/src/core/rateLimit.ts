import {AppError, type EpochMs} from '@havali/domain';
import {
  FieldValue,
  type CollectionReference,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {getCollection, requireData} from './collections';
import {computeKeyedHash, type Context} from './context';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

interface RateCounter {
  limitName: string;
  subjectHash: string;
  windowEnd: EpochMs;
  count: number;
  /** A Firestore TTL policy deletes the document after this time. */
  expiresAt: Date;
}

/** The subject under which `consumeBudget` counts. */
export const BUDGET_SUBJECT = 'all';
const BUDGET_ALERT_RATIO = 0.8;

function getWindowEnd({windowMs}: RateLimit, time: EpochMs): EpochMs {
  return (Math.floor(time / windowMs) + 1) * windowMs;
}

function getCounters(context: Context): CollectionReference<RateCounter> {
  return getCollection(context.firestore, 'rateLimits');
}

function computeSubjectHash(context: Context, subject: string): string {
  return computeKeyedHash(context, 'rateLimitSubject', subject);
}

function getCounterReference(
  context: Context,
  {name}: Pick<RateLimit, 'name'>,
  subject: string,
  windowEnd: EpochMs,
): DocumentReference<RateCounter> {
  return getCounters(context).doc(computeKeyedHash(context, name, subject, String(windowEnd)));
}

/** Returns the count that includes this use, or throws `rateLimited` above `maxCount`. */
async function countUse(context: Context, limit: RateLimit, subject: string): Promise<number> {
  const {name, maxCount, windowMs} = limit;
  const now = context.clock.now();
  const windowEnd = getWindowEnd(limit, now);
  const reference = getCounterReference(context, limit, subject, windowEnd);
  const {writeTime} = await reference.set(
    {
      limitName: name,
      subjectHash: computeSubjectHash(context, subject),
      windowEnd,
      count: FieldValue.increment(1),
      expiresAt: new Date(windowEnd),
    },
    {merge: true},
  );
  // The counter as of this increment's commit excludes the uses that came after it.
  const counter = await context.firestore.runTransaction(
    transaction => transaction.get(reference),
    {readOnly: true, readTime: writeTime},
  );
  const {count} = requireData(counter);
  if (count > maxCount) {
    throw new AppError('rateLimited', `${name} allows ${maxCount} uses per ${windowMs} ms`, {
      retryAfterMs: windowEnd - now,
    });
  }
  return count;
}

/**
 * Counts one use by `subject` in the current fixed window, and throws `rateLimited` above
 * `maxCount`. It holds no lock, and admits exactly `maxCount` uses of a concurrent burst.
 */
export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await countUse(context, limit, subject);
}

/** Consumes a limit that the whole service shares, and logs one alert at 80% and one at 100%. */
export async function consumeBudget(context: Context, budget: RateLimit): Promise<void> {
  const {name, maxCount} = budget;
  const count = await countUse(context, budget, BUDGET_SUBJECT);
  if (count === Math.ceil(maxCount * BUDGET_ALERT_RATIO) || count === maxCount) {
    logger.error(`Budget ${name} has reached ${count} of ${maxCount} uses`, {
      alert: 'budget',
      budgetName: name,
      count,
      maxCount,
    });
  }
}

/** Takes back one use that `subject` consumed at `consumedAt`. */
export async function refundRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
  consumedAt: EpochMs,
): Promise<void> {
  const windowEnd = getWindowEnd(limit, consumedAt);
  await getCounterReference(context, limit, subject, windowEnd).set(
    {count: FieldValue.increment(-1), expiresAt: new Date(windowEnd)},
    {merge: true},
  );
}

/** Returns whether the next use by `subject` would exceed `limit`, without counting one. */
export async function isRateLimitExhausted(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<boolean> {
  const windowEnd = getWindowEnd(limit, context.clock.now());
  const counter = await getCounterReference(context, limit, subject, windowEnd).get();
  return (counter.data()?.count ?? 0) >= limit.maxCount;
}

/** Returns the counters to write so that `targetSubject` has at least the counts of `sourceSubject`. */
export async function listCounterCopies(
  context: Context,
  transaction: Transaction,
  sourceSubject: string,
  targetSubject: string,
): Promise<{reference: DocumentReference<RateCounter>; data: RateCounter}[]> {
  const counters = await transaction.get(
    getCounters(context).where('subjectHash', '==', computeSubjectHash(context, sourceSubject)),
  );
  const subjectHash = computeSubjectHash(context, targetSubject);
  return Promise.all(
    counters.docs.map(async snapshot => {
      const counter = snapshot.data();
      const reference = getCounterReference(
        context,
        {name: counter.limitName},
        targetSubject,
        counter.windowEnd,
      );
      const targetCount = (await transaction.get(reference)).data()?.count ?? 0;
      return {
        reference,
        data: {...counter, subjectHash, count: Math.max(counter.count, targetCount)},
      };
    }),
  );
}
