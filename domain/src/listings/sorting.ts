import {calculateDistanceKm, type Coordinates} from '../geo/distance';
import type {ListingEntry} from './models';

export const SORT_ORDERS = ['nearest', 'highestRated', 'mostReviews'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export interface RankedListing {
  entry: ListingEntry;
  distanceKm: number | null;
}

type Comparator = (first: RankedListing, second: RankedListing) => number;

// Finite, so that the difference between two unknown distances is 0 instead of NaN.
const UNKNOWN_DISTANCE_KM = Number.MAX_VALUE;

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
