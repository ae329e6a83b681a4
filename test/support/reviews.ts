import {randomUUID} from 'node:crypto';
import {decodeListingShard, type User} from '@havali/domain';
import {getShards} from '../../functions/src/listings/shards';
import {submitReview} from '../../functions/src/reviews/submitReview';
import {insertProvider, insertUser} from './insertFixtures';
import {createCaller, createTestContext, readDocuments, type TestContext} from './testContext';

export const PROVIDER_ID = 'provider-1';
export const OWNER_CALLER = createCaller('owner-1');

/** Returns a context with the provider PROVIDER_ID, which OWNER_CALLER owns. */
export async function createReviewContext(providerOverrides = {}) {
  const context = createTestContext();
  await insertProvider(context, {
    id: PROVIDER_ID,
    userId: OWNER_CALLER.userId,
    ...providerOverrides,
  });
  return context;
}

export async function insertContactEvent(
  context: TestContext,
  customerId: string,
  providerId = PROVIDER_ID,
) {
  const id = randomUUID();
  await context.collections.contactEvents
    .doc(id)
    .set({id, customerId, providerId, at: context.clock.now()});
}

/** Inserts a user who has called PROVIDER_ID, and returns it as a caller. */
export async function insertAuthor(context: TestContext, overrides: Partial<User> = {}) {
  const {id} = await insertUser(context, overrides);
  await insertContactEvent(context, id);
  return createCaller(id);
}

export function callSubmitReview(context: TestContext, caller, overrides = {}) {
  return submitReview(context, caller, {
    providerId: PROVIDER_ID,
    rating: 5,
    text: 'Arrived on time.',
    ...overrides,
  });
}

export async function submitReviewAsNewAuthor(context: TestContext, overrides = {}) {
  return callSubmitReview(context, await insertAuthor(context), overrides);
}

export async function readRatingSummary(context: TestContext) {
  const provider = await context.collections.providers.doc(PROVIDER_ID).get();
  const {ratingAvg, reviewCount, ratingCounts} = provider.data();
  return {ratingAvg, reviewCount, ratingCounts};
}

export async function readListedRating(context: TestContext) {
  const [shard] = await readDocuments(
    getShards(context).where('indexKey', '==', 'tehran_group_plumbing'),
  );
  const {ratingAvg, reviewCount} = decodeListingShard(shard.rowsJson).find(
    ({id}) => id === PROVIDER_ID,
  );
  return {ratingAvg, reviewCount};
}
