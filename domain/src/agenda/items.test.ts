import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {HOUR_MS} from '../time/durations';
import {findNextAgendaItem, groupEntriesByTab, sortAgendaItems} from './items';

const NOW = Date.parse('2027-01-10T10:00+03:30');

function createEntries(hourOffsets: number[]) {
  return hourOffsets.map(offset => ({id: String(offset), scheduledAt: NOW + offset * HOUR_MS}));
}

it('omits items beyond the end of an incomplete page', () => {
  const pages = [
    {loadedItems: createEntries([-1, -3]), hasNextPage: true},
    {loadedItems: createEntries([-2, -9]), hasNextPage: false},
  ];

  const items = sortAgendaItems(
    pages.flatMap(page => page.loadedItems),
    'past',
    pages,
  );

  expect(items.map(({id}) => id)).toEqual(['-1', '-2', '-3']);
});

it("keeps an entry upcoming until Tehran's midnight", () => {
  expect(groupEntriesByTab(createEntries([-11, -9, -9]), NOW)).toMatchObject({
    past: [{id: '-11'}],
    upcoming: [{id: '-9'}],
  });
});

it.each([
  [[3, -0.25], '-0.25'],
  [[3, -1], '3'],
])('of entries at the hour offsets %j, the next is %s', (hourOffsets, expectedId) => {
  expect(findNextAgendaItem(createEntries(hourOffsets), NOW).id).toBe(expectedId);
});

it.each([{state: 'Pending'}, {state: 'Confirmed', isTimeChanged: true}])(
  'does not lead with %j, which is not agreed',
  fields => {
    expect(findNextAgendaItem([createFollowUpFixture(fields)], NOW)).toBeUndefined();
  },
);
