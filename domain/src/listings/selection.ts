import type {City} from '../catalog/models';
import type {Coordinates} from '../geo/distance';
import type {TehranTime} from '../time/tehranTime';
import {filterListings, type ListingFilters} from './filtering';
import type {ListingEntry} from './models';
import {sortByAvailability, sortListings, type RankedListing, type SortOrder} from './sorting';

/** A list with fewer matches than this also offers the group's other providers. */
const MIN_FULL_LIST_COUNT = 5;

export interface ListingCriteria {
  filters: ListingFilters;
  sortOrder: SortOrder;
  position: Coordinates | null;
  city: City;
  tehranTime: TehranTime;
}

export interface ListingAlternatives {
  /** Have the listed skill, but fail another filter. */
  filteredOut: RankedListing[];
  /** Have only other skills of the group. */
  otherSkills: RankedListing[];
}

function rankListings(
  entries: ListingEntry[],
  {filters, sortOrder, position, tehranTime}: ListingCriteria,
): RankedListing[] {
  const listings = sortListings(entries, sortOrder, position);
  return filters.isUrgent || filters.isOpenNow
    ? sortByAvailability(listings, tehranTime)
    : listings;
}

/** Returns the providers that match `criteria`, in display order. */
export function selectListings(
  groupEntries: ListingEntry[],
  criteria: ListingCriteria,
): RankedListing[] {
  const {filters, city, tehranTime} = criteria;
  return rankListings(filterListings(groupEntries, filters, city, tehranTime), criteria);
}

/** Returns the rest of the group if `matches` is short, and otherwise nobody. */
export function selectAlternatives(
  groupEntries: ListingEntry[],
  matches: RankedListing[],
  criteria: ListingCriteria,
): ListingAlternatives {
  if (matches.length >= MIN_FULL_LIST_COUNT) {
    return {filteredOut: [], otherSkills: []};
  }
  const {skillId} = criteria.filters;
  const matchedIds = matches.map(({entry}) => entry.id);
  const listings = rankListings(
    groupEntries.filter(({id}) => !matchedIds.includes(id)),
    criteria,
  );

  function hasListedSkill({entry}: RankedListing): boolean {
    return skillId === null || entry.categoryIds.includes(skillId);
  }

  return {
    filteredOut: listings.filter(hasListedSkill),
    otherSkills: listings.filter(listing => !hasListedSkill(listing)),
  };
}
