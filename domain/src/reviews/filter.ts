export interface ReviewFilter {
  /** Null for any rating. */
  rating: number | null;
  requiresDoneFollowUp: boolean;
}

export const EMPTY_REVIEW_FILTER: ReviewFilter = {rating: null, requiresDoneFollowUp: false};

type ReviewCondition = ['rating', number] | ['hasDoneFollowUp', true];

/** Returns the fields of `Review` that `filter` constrains, each with its required value. */
export function listReviewConditions(filter: ReviewFilter): ReviewCondition[] {
  const conditions: ReviewCondition[] = [];
  if (filter.rating !== null) {
    conditions.push(['rating', filter.rating]);
  }
  if (filter.requiresDoneFollowUp) {
    conditions.push(['hasDoneFollowUp', true]);
  }
  return conditions;
}

export function isReviewFilterActive(filter: ReviewFilter): boolean {
  return listReviewConditions(filter).length > 0;
}
