import {randomUUID} from 'node:crypto';
import {AppError, DAY_MS, type Review} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {requireDisplayName, requireUser} from '../core/caller';
import {requireData} from '../core/collections';
import type {Context} from '../core/context';
import {runQueuedTransaction} from '../core/queuedTransaction';
import {consumeRateLimit, type RateLimit} from '../core/rateLimit';
import {notifyProvider} from '../providers/providerNotifications';
import {findReviewByPhone, getAuthorshipReference} from './authorships';
import {getRefusalReason, hasContactedProvider} from './eligibility';
import {saveReview} from './saveReview';

const REVIEW_RATE_LIMIT: RateLimit = {name: 'reviewsPerUser', maxCount: 20, windowMs: DAY_MS};

type Submission = Pick<
  Review,
  'providerId' | 'authorId' | 'authorName' | 'rating' | 'text' | 'hasDoneFollowUp'
>;

/** Call it with the provider locked: a transaction that publishes a Done follow-up writes the provider. */
async function hasDoneFollowUp(
  context: Context,
  providerId: string,
  customerId: string,
): Promise<boolean> {
  const doneFollowUps = context.collections.followUps
    .where('customerId', '==', customerId)
    .where('providerId', '==', providerId)
    .where('state', '==', 'Done')
    .where('scheduledAt', '<=', context.clock.now());
  return !(await doneFollowUps.select().limit(1).get()).empty;
}

function createReview(context: Context, submission: Submission): Review {
  return {
    ...submission,
    id: randomUUID(),
    reply: null,
    hidden: false,
    isEdited: false,
    createdAt: context.clock.now(),
  };
}

/** A retried submission has the same rating and text, and does not count as an edit. */
function isEdit(review: Review, submission: Submission): boolean {
  return review.rating !== submission.rating || review.text !== submission.text;
}

function updateReview(context: Context, review: Review, submission: Submission): Review {
  if (!isEdit(review, submission)) {
    return {...review, ...submission};
  }
  return {
    ...review,
    ...submission,
    ...(review.reply !== null && {isReplyOutdated: true}),
    isEdited: true,
    editedAt: context.clock.now(),
  };
}

export const submitReview = defineUserCallable('submitReview', async (context, user, input) => {
  const {providerId} = input;
  await consumeRateLimit(context, REVIEW_RATE_LIMIT, user.phone);
  const hasContact = await hasContactedProvider(context, providerId, user.id);

  return runQueuedTransaction(context, providerId, async transaction => {
    const author = await requireUser(context, user.id, transaction);
    const provider = requireData(
      await transaction.get(context.collections.providers.doc(providerId)),
    );
    const submission: Submission = {
      ...input,
      authorId: user.id,
      authorName: requireDisplayName(author),
      hasDoneFollowUp: await hasDoneFollowUp(context, providerId, user.id),
    };
    const previous = await findReviewByPhone(context, transaction, providerId, author);
    const refusalReason = getRefusalReason(provider, user.id, hasContact);
    if (refusalReason) {
      throw new AppError(refusalReason, `The caller cannot review provider ${providerId}`);
    }

    const review = previous
      ? updateReview(context, previous, submission)
      : createReview(context, submission);
    await saveReview(context, transaction, provider, previous, review);
    if (!previous) {
      transaction.create(getAuthorshipReference(context, providerId, author), {
        providerId,
        reviewId: review.id,
      });
      notifyProvider(context, transaction, provider, {
        kind: 'reviewReceived',
        subjectId: review.id,
      });
    } else if (isEdit(previous, submission) && !review.hidden) {
      notifyProvider(context, transaction, provider, {kind: 'reviewEdited', subjectId: review.id});
    }
    return review;
  });
});
