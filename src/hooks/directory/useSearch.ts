import {
  createListingFilters,
  interpretQuery,
  searchCategories,
  selectAlternatives,
  selectListings,
  type Category,
  type RankedListing,
  type SafetyTopic,
  type SearchPreferences,
} from '@havali/domain';
import {useEffect, useMemo, useState} from 'react';
import {useTehranTime} from '../../store/clockStore';
import {useCatalog, useCity} from './useCatalog';
import {useDevicePosition} from './useDevicePosition';
import {useListingEntries, type ListingQuery} from './useListingEntries';

interface EditableInterpretation {
  safetyTopic: SafetyTopic | null;
  preferences: SearchPreferences;
  removePreference: (name: keyof SearchPreferences) => void;
}

/** `removePreference` overrides a preference until `query` yields another value for it. */
export function useQueryInterpretation(query: string): EditableInterpretation {
  const city = useCity();
  const interpretation = useMemo(() => interpretQuery(query, city), [query, city]);
  const [removals, setRemovals] = useState<{name: keyof SearchPreferences; value: unknown}[]>([]);
  const currentRemovals = removals.filter(({name, value}) => interpretation[name] === value);
  if (currentRemovals.length < removals.length) {
    setRemovals(currentRemovals);
  }
  const removedNames = currentRemovals.map(({name}) => name);
  const areaId = removedNames.includes('areaId') ? null : interpretation.areaId;
  const isUrgent = !removedNames.includes('isUrgent') && interpretation.isUrgent;
  const gender = removedNames.includes('gender') ? null : interpretation.gender;
  return {
    safetyTopic: interpretation.safetyTopic,
    preferences: useMemo(() => ({areaId, isUrgent, gender}), [areaId, isUrgent, gender]),
    removePreference: name => setRemovals([...removals, {name, value: interpretation[name]}]),
  };
}

export function useCategorySearch(query: string): Category[] {
  const {getSearchIndex} = useCatalog();
  // Builds the index after the screen's first frame and before the first keystroke.
  useEffect(() => {
    getSearchIndex();
  }, [getSearchIndex]);
  return useMemo(
    () => (query === '' ? [] : searchCategories(getSearchIndex(), query)),
    [getSearchIndex, query],
  );
}

/**
 * `listings` is what the category's list opens with, and undefined until every shard has loaded.
 * `alternatives` is the rest of the group when an urgent query matches nobody.
 */
export function useCategoryListings(
  category: Category,
  preferences: SearchPreferences,
  isEnabled: boolean,
): {listings: RankedListing[] | undefined; alternatives: RankedListing[]; query: ListingQuery} {
  const city = useCity();
  const {position} = useDevicePosition();
  const tehranTime = useTehranTime();
  const query = useListingEntries(city.id, category.parentId ?? category.id, isEnabled);
  const entries = query.isPartial ? undefined : query.data;
  const selection = useMemo(() => {
    if (!entries) {
      return {listings: undefined, alternatives: []};
    }
    const filters = createListingFilters(category, preferences);
    const sortOrder = position ? 'nearest' : 'highestRated';
    const criteria = {filters, sortOrder, position, city, tehranTime} as const;
    const listings = selectListings(entries, criteria);
    if (listings.length > 0 || !filters.isUrgent) {
      return {listings, alternatives: []};
    }
    const {filteredOut, otherSkills} = selectAlternatives(entries, listings, criteria);
    return {listings, alternatives: [...filteredOut, ...otherSkills]};
  }, [entries, category, preferences, city, tehranTime, position]);
  return {...selection, query};
}
