import {rankNameMatches} from './nameRanking';

it('ranks the typed spelling above a name that sounds alike', () => {
  const entries = [{displayName: 'علی محمودی'}, {displayName: 'رضا محمدی'}];

  expect(rankNameMatches(entries, 'محمدی', false).entries).toEqual([entries[1], entries[0]]);
});

it('ranks the typed word above a longer word that starts with it', () => {
  const entries = [{displayName: 'علی احمدیان'}, {displayName: 'رضا احمدی'}];

  expect(rankNameMatches(entries, 'احمدی', false).entries).toEqual([entries[1], entries[0]]);
});

it('omits a name that only sounds like a service', () => {
  expect(rankNameMatches([{displayName: 'هادی کریمی'}], 'هود', true).entries).toEqual([]);
});

it.each([
  ['رضا نجاری', true],
  ['reza najjari', true],
  ['نجاری', false],
])('reports whether %s is a full name: %s', (query, expectedValue) => {
  expect(rankNameMatches([{displayName: 'رضا نجاری'}], query, true).hasFullNameMatch).toBe(
    expectedValue,
  );
});

it.each([
  ['زیبا', true],
  ['زیب', false],
])('reports whether %s is a complete word of a name: %s', (query, expectedValue) => {
  expect(rankNameMatches([{displayName: 'زیبا کریمی'}], query, true).hasWholeWordMatch).toBe(
    expectedValue,
  );
});
