import type {SimpleFaker} from '@faker-js/faker';
import {DAY_MS, type EpochMs, type ProviderProfile, type Review} from '@havali/domain';
import {FIRST_NAMES, LAST_NAMES} from './content/names';
import {
  APOLOGY_REPLIES,
  POSITIVE_REPLIES,
  REVIEW_ENDINGS,
  listReviewOpenings,
} from './content/phrases';
import {getSkill, getTrade} from './skills';

const MIN_POSITIVE_RATING = 4;
const AUTHOR_FIRST_NAMES = Object.values(FIRST_NAMES).flat();

function generateAuthor(random: SimpleFaker): Pick<Review, 'authorId' | 'authorName'> {
  const {arrayElement} = random.helpers;
  const isAccountDeleted = random.datatype.boolean(0.02);
  return isAccountDeleted
    ? {authorId: null, authorName: null}
    : {
        authorId: random.string.uuid(),
        authorName: `${arrayElement(AUTHOR_FIRST_NAMES)} ${arrayElement(LAST_NAMES)}`,
      };
}

function markAsEdited(review: Review, now: EpochMs): Review {
  return {
    ...review,
    ...(review.reply !== null && {isReplyOutdated: true}),
    isEdited: true,
    editedAt: Math.min(now, review.createdAt + DAY_MS),
  };
}

function generateReview(
  random: SimpleFaker,
  provider: ProviderProfile,
  rating: number,
  now: EpochMs,
): Review {
  const {arrayElement, maybe} = random.helpers;
  const skill = getSkill(arrayElement(provider.categoryIds));
  const isPositive = rating >= MIN_POSITIVE_RATING;
  const sentences = [
    maybe(() => arrayElement(listReviewOpenings(skill.name.fa))),
    isPositive && arrayElement(getTrade(skill).positiveReviews),
    arrayElement(REVIEW_ENDINGS[rating - 1]),
  ];
  const replies = isPositive ? POSITIVE_REPLIES : APOLOGY_REPLIES;
  const review: Review = {
    id: random.string.uuid(),
    providerId: provider.id,
    ...generateAuthor(random),
    rating,
    text: sentences.filter(Boolean).join(' '),
    reply: random.datatype.boolean(0.25) ? arrayElement(replies) : null,
    hidden: false,
    isEdited: false,
    hasDoneFollowUp: random.datatype.boolean(isPositive ? 0.55 : 0.3),
    createdAt: random.number.int({min: provider.createdAt, max: now}),
  };
  // A customer edits mostly to lower a rating.
  return random.datatype.boolean(isPositive ? 0.04 : 0.3) ? markAsEdited(review, now) : review;
}

/** Generates exactly the reviews that `provider.ratingCounts` counts. */
export function generateReviews(
  random: SimpleFaker,
  provider: ProviderProfile,
  now: EpochMs,
): Review[] {
  return provider.ratingCounts.flatMap((count, index) =>
    Array.from({length: count}, () => generateReview(random, provider, index + 1, now)),
  );
}
