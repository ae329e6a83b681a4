import type {ProviderProfile, RatingCounts} from '../providers/models';
import type {Review} from './models';

export type RatingSummary = Pick<ProviderProfile, 'ratingAvg' | 'reviewCount' | 'ratingCounts'>;

/** `ratingAvg` is rounded half up to one decimal, and is 0 when there are no reviews. */
export function summarizeRatings(ratingCounts: RatingCounts): RatingSummary {
  const reviewCount = ratingCounts.reduce((sum, count) => sum + count, 0);
  const starCount = ratingCounts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  const ratingAvg = reviewCount === 0 ? 0 : Math.round((starCount * 10) / reviewCount) / 10;
  return {ratingAvg, reviewCount, ratingCounts};
}

/** Returns the summary after `previous` (null for a new review) is replaced with `next`. */
export function applyReviewChange(
  ratingCounts: RatingCounts,
  previous: Pick<Review, 'rating' | 'hidden'> | null,
  next: Pick<Review, 'rating' | 'hidden'>,
): RatingSummary {
  const nextCounts: RatingCounts = [...ratingCounts];
  if (previous && !previous.hidden) {
    nextCounts[previous.rating - 1] -= 1;
  }
  if (!next.hidden) {
    nextCounts[next.rating - 1] += 1;
  }
  return summarizeRatings(nextCounts);
}
