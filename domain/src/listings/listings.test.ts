import fc from 'fast-check';
import {createProviderFixture} from '../../../test/support/fixtures';
import {CITIES} from '../catalog';
import {convertToTehranTime} from '../time/tehranTime';
import {decodeListingShard, encodeListingEntry} from './codec';
import {NO_LISTING_FILTERS, filterListings} from './filtering';
import {createListingEntry} from './models';
import {stringifyShardRows} from './shardJson';
import {SORT_ORDERS, sortListings} from './sorting';

const POSITION = {lat: 35.7, lng: 51.4};

function createEntry(overrides) {
  return createListingEntry(createProviderFixture(overrides));
}

function getSortedIds(entries, sortOrder) {
  return sortListings(entries, sortOrder, POSITION).map(({entry}) => entry.id);
}

describe('sortListings', () => {
  const entries = [
    createEntry({id: 'a', lat: null, lng: null, ratingAvg: 5, reviewCount: 1}),
    createEntry({id: 'b', lat: 35.8, ratingAvg: 5, reviewCount: 9}),
    createEntry({id: 'c', lat: 35.71, ratingAvg: 3, reviewCount: 9}),
    createEntry({id: 'd', lat: 35.71, ratingAvg: 4, reviewCount: 9}),
    createEntry({id: 'e', lat: 35.71, ratingAvg: 4, reviewCount: 9}),
  ];

  it.each([
    ['nearest', ['d', 'e', 'c', 'b', 'a']],
    ['highestRated', ['b', 'a', 'd', 'e', 'c']],
    ['mostReviews', ['b', 'd', 'e', 'c', 'a']],
  ])('sorts by %s and breaks ties', (sortOrder, expectedIds) => {
    expect(getSortedIds(entries, sortOrder)).toEqual(expectedIds);
  });

  it('gives the same order for any input order', () => {
    const permutation = fc.shuffledSubarray(entries, {minLength: entries.length});
    fc.assert(
      fc.property(permutation, fc.constantFrom(...SORT_ORDERS), (shuffledEntries, sortOrder) => {
        expect(getSortedIds(shuffledEntries, sortOrder)).toEqual(getSortedIds(entries, sortOrder));
      }),
      {seed: 1},
    );
  });
});

describe('filterListings', () => {
  // The provider is based in Vanak, in zone 3. Tajrish is in zone 1.
  it.each([
    ['tajrish', ['all'], 1],
    ['tajrish', ['zone-1'], 1],
    ['tajrish', ['tajrish'], 1],
    ['tajrish', ['zone-2'], 0],
    ['zone-1', ['tajrish'], 1],
    ['zone-2', ['tajrish'], 0],
    ['vanak', ['zone-2'], 1],
  ])('for areaId %s and districts %j returns %i entries', (areaId, districts, expectedCount) => {
    const filters = {...NO_LISTING_FILTERS, areaId};

    expect(
      filterListings([createEntry({districts})], filters, CITIES[0], convertToTehranTime(0)),
    ).toHaveLength(expectedCount);
  });
});

describe('decodeListingShard', () => {
  it('restores an encoded entry', () => {
    const entry = createEntry({
      displayName: 'تأسیسات "البرز"',
      isAway: true,
      workingHours: [...Array(6).fill({opensAt: 0, closesAt: 600}), null],
    });

    expect(decodeListingShard(stringifyShardRows([encodeListingEntry(entry)]), 'tehran')).toEqual([
      entry,
    ]);
  });
});
