import {calculateDistanceKm, type Coordinates} from '../geo/distance';
import {getAvailability, type Availability} from '../providers/availability';
import {END_OF_DAY_MINUTE} from '../providers/schemas';
import type {TehranTime} from '../time/tehranTime';
import type {ListingEntry} from './models';

export const SORT_ORDERS = ['nearest', 'highestRated', 'mostReviews', 'recommended'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export interface RankedListing {
  entry: ListingEntry;
  distanceKm: number | null;
}

type Comparator = (first: RankedListing, second: RankedListing) => number;

// Finite, so that the difference between two unknown distances is 0 instead of NaN.
const UNKNOWN_DISTANCE_KM = Number.MAX_VALUE;

/** Every provider is scored as if they also had these reviews, which a few real ones barely move. */
const PRIOR_REVIEWS = {ratingAvg: 4, reviewCount: 5};

function calculateWeightedRating({ratingAvg, reviewCount}: ListingEntry): number {
  return (
    (ratingAvg * reviewCount + PRIOR_REVIEWS.ratingAvg * PRIOR_REVIEWS.reviewCount) /
    (reviewCount + PRIOR_REVIEWS.reviewCount)
  );
}

function compareIds(first: RankedListing, second: RankedListing): number {
  return first.entry.id < second.entry.id ? -1 : 1;
}

const COMPARATORS: Record<SortOrder, Comparator> = {
  nearest: (first, second) =>
    (first.distanceKm ?? UNKNOWN_DISTANCE_KM) - (second.distanceKm ?? UNKNOWN_DISTANCE_KM) ||
    second.entry.ratingAvg - first.entry.ratingAvg ||
    compareIds(first, second),
  highestRated: (first, second) =>
    second.entry.ratingAvg - first.entry.ratingAvg ||
    second.entry.reviewCount - first.entry.reviewCount ||
    compareIds(first, second),
  mostReviews: (first, second) =>
    second.entry.reviewCount - first.entry.reviewCount ||
    second.entry.ratingAvg - first.entry.ratingAvg ||
    compareIds(first, second),
  recommended: (first, second) =>
    calculateWeightedRating(second.entry) - calculateWeightedRating(first.entry) ||
    second.entry.ratingAvg - first.entry.ratingAvg ||
    compareIds(first, second),
};

/** Returns null when either the device's or the provider's position is unknown. */
export function getListingDistanceKm(
  {lat, lng}: ListingEntry,
  position: Coordinates | null,
): number | null {
  return position && lat !== null && lng !== null
    ? calculateDistanceKm(position, {lat, lng})
    : null;
}

export function sortListings(
  entries: ListingEntry[],
  sortOrder: SortOrder,
  position: Coordinates | null,
): RankedListing[] {
  return entries
    .map(entry => ({entry, distanceKm: getListingDistanceKm(entry, position)}))
    .sort(COMPARATORS[sortOrder]);
}

function getAvailabilityRank(availability: Availability): number {
  switch (availability.kind) {
    case 'open':
      return -2;
    case 'unknown':
      return -1;
    case 'closed':
      return availability.dayOffset * END_OF_DAY_MINUTE + availability.opensAt;
    case 'away':
      return Number.MAX_VALUE;
  }
}

/** Orders by open now, unknown hours, the next opening, and away. Ties keep their order. */
export function sortByAvailability(
  listings: RankedListing[],
  tehranTime: TehranTime,
): RankedListing[] {
  return listings
    .map((listing, index) => ({
      listing,
      index,
      rank: getAvailabilityRank(getAvailability(listing.entry, tehranTime)),
    }))
    .sort((first, second) => first.rank - second.rank || first.index - second.index)
    .map(({listing}) => listing);
}
