import {createProviderFixture} from '../../../test/support/fixtures';
import {CITIES} from '../catalog';
import {convertToTehranTime} from '../time/tehranTime';
import {NO_LISTING_FILTERS} from './filtering';
import {createListingEntry} from './models';
import {selectAlternatives, selectListings} from './selection';

function createWeek(openingHour) {
  return Array(7).fill({opensAt: openingHour * 60, closesAt: 1080});
}

function listIds(listings) {
  return listings.map(({entry}) => entry.id);
}

function selectIds(providers, filters) {
  const entries = providers.map(fields => createListingEntry(createProviderFixture(fields)));
  const criteria = {
    filters: {...NO_LISTING_FILTERS, ...filters},
    sortOrder: 'highestRated',
    position: null,
    city: CITIES[0],
    tehranTime: convertToTehranTime(Date.parse('2027-01-10T00:30+03:30')),
  };
  const matches = selectListings(entries, criteria);
  const {filteredOut, otherSkills} = selectAlternatives(entries, matches, criteria);
  return {
    matches: listIds(matches),
    filteredOut: listIds(filteredOut),
    otherSkills: listIds(otherSkills),
  };
}

describe('an urgent list', () => {
  it('orders by open, unknown hours, the next opening and away', () => {
    const providers = [
      {id: 'away', isAway: true, ratingAvg: 5},
      {id: 'opens-at-9', workingHours: createWeek(9), ratingAvg: 4},
      {id: 'opens-at-7', workingHours: createWeek(7), ratingAvg: 3},
      {id: 'unknown', ratingAvg: 2},
      {id: 'night-calls', workingHours: createWeek(9), acceptsNightCalls: true, ratingAvg: 1},
    ];

    expect(selectIds(providers, {isUrgent: true}).matches).toEqual([
      'night-calls',
      'unknown',
      'opens-at-7',
      'opens-at-9',
      'away',
    ]);
  });

  it('keeps the sort order among open providers', () => {
    const providers = [
      {id: 'a', acceptsNightCalls: true, ratingAvg: 3},
      {id: 'b', workingHours: createWeek(0), ratingAvg: 5},
    ];

    expect(selectIds(providers, {isUrgent: true}).matches).toEqual(['b', 'a']);
  });
});

describe('selectAlternatives', () => {
  it('separates filtered-out providers from those with other skills', () => {
    const providers = [
      {id: 'a', gender: 'female'},
      {id: 'b'},
      {id: 'c', categoryIds: ['gas-piping']},
    ];

    expect(selectIds(providers, {skillId: 'faucet-installation', gender: 'female'})).toEqual({
      matches: ['a'],
      filteredOut: ['b'],
      otherSkills: ['c'],
    });
  });

  it.each([
    [4, ['other']],
    [5, []],
  ])('below %i matches offers %j', (matchCount, expectedIds) => {
    const providers = [...Array(matchCount).fill({}), {id: 'other', categoryIds: ['gas-piping']}];

    expect(selectIds(providers, {skillId: 'faucet-installation'}).otherSkills).toEqual(expectedIds);
  });

  it('offers who opens soonest when Open now matches nobody', () => {
    const providers = [
      {id: 'a', workingHours: createWeek(9)},
      {id: 'b', workingHours: createWeek(7)},
    ];

    expect(selectIds(providers, {isOpenNow: true}).filteredOut).toEqual(['b', 'a']);
  });
});
