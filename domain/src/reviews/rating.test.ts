import type {RatingCounts} from '../providers/models';
import {applyReviewChange, summarizeRatings} from './rating';

describe('summarizeRatings', () => {
  it.each<[string, number, RatingCounts]>([
    ['4.5', 4.5, [0, 0, 0, 1, 1]],
    ['4.25', 4.3, [0, 0, 0, 3, 1]],
    ['4.24', 4.2, [0, 0, 0, 19, 6]],
    // The nearest doubles to 4.35 and 1.15 are below them, so `toFixed(1)` rounds both down.
    ['4.35', 4.4, [0, 0, 0, 13, 7]],
    ['1.15', 1.2, [17, 3, 0, 0, 0]],
  ])('rounds a mean of %s to %d', (_mean, expectedAverage, ratingCounts) => {
    expect(summarizeRatings(ratingCounts).ratingAvg).toBe(expectedAverage);
  });

  it('counts the reviews of every rating', () => {
    expect(summarizeRatings([1, 2, 3, 4, 5]).reviewCount).toBe(15);
  });

  it('returns an average of 0 for no reviews', () => {
    expect(summarizeRatings([0, 0, 0, 0, 0]).ratingAvg).toBe(0);
  });
});

describe('applyReviewChange', () => {
  it.each([
    ['adds a new review', null, {rating: 4, hidden: false}, [0, 0, 0, 1, 1]],
    [
      'moves an edited review',
      {rating: 5, hidden: false},
      {rating: 1, hidden: false},
      [1, 0, 0, 0, 0],
    ],
    [
      'removes a hidden review',
      {rating: 5, hidden: false},
      {rating: 5, hidden: true},
      [0, 0, 0, 0, 0],
    ],
    [
      'adds a restored review',
      {rating: 2, hidden: true},
      {rating: 2, hidden: false},
      [0, 1, 0, 0, 1],
    ],
    [
      'ignores an edit while hidden',
      {rating: 2, hidden: true},
      {rating: 3, hidden: true},
      [0, 0, 0, 0, 1],
    ],
  ])('%s', (_title, previous, next, expectedCounts) => {
    expect(applyReviewChange([0, 0, 0, 0, 1], previous, next).ratingCounts).toEqual(expectedCounts);
  });
});
