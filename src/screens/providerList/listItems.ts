import {
  getAvailability,
  type Availability,
  type ListingAlternatives,
  type RankedListing,
  type TehranTime,
} from '@havali/domain';

export type ListItem =
  | {type: 'card'; key: string; listing: RankedListing; hasListedSkill: boolean}
  | {type: 'availabilityHeading'; key: Availability['kind']}
  | {type: 'alternativesHeading'; key: keyof ListingAlternatives};

export function createCardItems(listings: RankedListing[], hasListedSkill = true): ListItem[] {
  return listings.map(listing => ({type: 'card', key: listing.entry.id, listing, hasListedSkill}));
}

/** Starts each kind of availability with a heading. `listings` is ordered by availability. */
export function createUrgentItems(listings: RankedListing[], tehranTime: TehranTime): ListItem[] {
  const kinds = listings.map(({entry}) => getAvailability(entry, tehranTime).kind);
  return createCardItems(listings).flatMap((card, index): ListItem[] =>
    kinds[index] === kinds[index - 1]
      ? [card]
      : [{type: 'availabilityHeading', key: kinds[index]}, card],
  );
}

export function createAlternativeItems(alternatives: ListingAlternatives): ListItem[] {
  return (['filteredOut', 'otherSkills'] as const)
    .filter(key => alternatives[key].length > 0)
    .flatMap((key): ListItem[] => [
      {type: 'alternativesHeading', key},
      ...createCardItems(alternatives[key], key === 'filteredOut'),
    ]);
}
