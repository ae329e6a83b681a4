import fc from 'fast-check';
import {createProviderFixture} from '../../../test/support/fixtures';
import {CITIES} from '../catalog';
import {convertToTehranTime} from '../time/tehranTime';
import {decodeListingShard, encodeListingEntry} from './codec';
import {NO_LISTING_FILTERS, filterListings} from './filtering';
import {createListingEntry} from './models';
import {stringifyShardRows} from './shardJson';
import {SORT_ORDERS, sortListings} from './sorting';

const IMAGE_KEYS = ['portfolio/a', 'portfolio/b', 'portfolio/c'];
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

  it.each([
    [
      '4.9 from 128 above 5.0 from 1',
      {ratingAvg: 4.9, reviewCount: 128},
      {ratingAvg: 5, reviewCount: 1},
    ],
    [
      'no reviews above 1.0 from 40',
      {ratingAvg: 0, reviewCount: 0},
      {ratingAvg: 1, reviewCount: 40},
    ],
  ])('recommends %s', (_title, higher, lower) => {
    const pair = [createEntry({id: 'a', ...lower}), createEntry({id: 'b', ...higher})];

    expect(getSortedIds(pair, 'recommended')).toEqual(['b', 'a']);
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

  it.each([
    [{gender: 'female'}, {gender: 'female'}, 1],
    [{gender: 'female'}, {gender: null}, 0],
    [{licenseTypes: ['trade']}, {licenses: [{type: 'trade', status: 'Approved'}]}, 1],
    [{licenseTypes: ['trade']}, {licenses: [{type: 'trade', status: 'Pending'}]}, 0],
    [{licenseTypes: ['trade', 'vocational']}, {licenses: [{type: 'trade', status: 'Approved'}]}, 0],
    [{isLicensed: true}, {licenses: [{type: 'other', status: 'Approved'}]}, 1],
    [{isLicensed: true}, {licenses: [{type: 'criminalRecord', status: 'Approved'}]}, 0],
  ])('for filters %j and provider %j returns %i entries', (overrides, fields, expectedCount) => {
    const filters = {...NO_LISTING_FILTERS, ...overrides};

    expect(
      filterListings([createEntry(fields)], filters, CITIES[0], convertToTehranTime(0)),
    ).toHaveLength(expectedCount);
  });
});

describe('decodeListingShard', () => {
  it('restores an encoded entry', () => {
    const entry = createEntry({
      displayName: 'تأسیسات "البرز"',
      isAway: true,
      acceptsNightCalls: true,
      gender: 'female',
      categoryIds: ['cabinet-repair', 'cabinet-making'],
      groupIds: ['carpentry'],
      prices: [
        {
          skillId: 'cabinet-making',
          amountToman: 9_000_000,
          unit: 'metre',
          statedAt: Date.UTC(2027, 0, 9),
        },
      ],
      licenses: [{type: 'vocational', status: 'Approved'}],
      previewImageKeys: IMAGE_KEYS,
      workingHours: [...Array(6).fill({opensAt: 0, closesAt: 600}), null],
    });

    expect(decodeListingShard(stringifyShardRows([encodeListingEntry(entry)]), 'tehran')).toEqual([
      entry,
    ]);
  });
});

describe('encodeListingEntry', () => {
  it('omits the optional columns of a provider without their values', () => {
    const entry = createEntry({licenses: [{type: 'other', status: 'Approved'}]});

    expect(encodeListingEntry(entry)).toHaveLength(14);
  });

  it.each([
    ['plumbing', 3],
    ['carpentry', 2],
  ])('omits the work photos in %s with %i photos', (groupId, photoCount) => {
    const entry = createEntry({
      groupIds: [groupId],
      previewImageKeys: IMAGE_KEYS.slice(0, photoCount),
    });

    expect(encodeListingEntry(entry)).toHaveLength(14);
  });
});
