import {
  ALLOWED_ACTION_CASES,
  FOLLOW_UP_FIELDS_BY_DISPLAY_STATE,
  createFollowUpFixture,
} from '../../../test/support/followUpFixtures';
import {
  getFollowUpDisplayState,
  isFollowUpUpcoming,
  listAllowedActions,
  type FollowUpDisplayState,
} from './stateTable';

const NOW = Date.parse('2027-01-09T08:30Z');

function createFollowUpInState(displayState: FollowUpDisplayState) {
  return createFollowUpFixture(FOLLOW_UP_FIELDS_BY_DISPLAY_STATE[displayState]);
}

describe('getFollowUpDisplayState', () => {
  it.each([
    ['Pending', false, '2027-01-10T06:29:59Z', 'Pending'],
    ['Pending', false, '2027-01-10T06:30:00Z', 'NotAnswered'],
    ['Pending', false, '2027-02-10T06:30:00Z', 'NotAnswered'],
    ['Confirmed', false, '2027-01-10T06:29:59Z', 'Confirmed'],
    ['Confirmed', true, '2027-01-10T06:29:59Z', 'TimeChanged'],
    ['Confirmed', true, '2027-01-10T06:30:00Z', 'AwaitingDone'],
    ['Confirmed', false, '2027-01-11T06:29:59Z', 'AwaitingDone'],
    ['Confirmed', false, '2027-01-11T06:30:00Z', 'Missed'],
    ['Confirmed', false, '2027-01-11T07:30:00Z', 'Missed'],
    ['Done', false, '2027-02-10T06:30:00Z', 'Done'],
    ['Cancelled', true, '2027-01-10T06:00:00Z', 'Cancelled'],
  ] as const)(
    'shows %s with isTimeChanged %s at %s as %s',
    (state, isTimeChanged, now, expectedState) => {
      const followUp = {state, isTimeChanged, scheduledAt: Date.parse('2027-01-10T06:30Z')};

      expect(getFollowUpDisplayState(followUp, Date.parse(now))).toBe(expectedState);
    },
  );
});

describe('listAllowedActions', () => {
  it.each(ALLOWED_ACTION_CASES)(
    'in state %s allows the %s %j',
    (displayState, role, expectedActions) => {
      const followUp = createFollowUpInState(displayState);

      expect(listAllowedActions(followUp, role, NOW)).toEqual(expectedActions);
    },
  );
});

describe('isFollowUpUpcoming', () => {
  it.each(['Pending', 'Confirmed', 'TimeChanged', 'AwaitingDone'] as const)(
    'is true for %s',
    displayState => {
      expect(isFollowUpUpcoming(createFollowUpInState(displayState), NOW)).toBe(true);
    },
  );

  it.each(['NotAnswered', 'Declined', 'Cancelled', 'Done', 'Missed'] as const)(
    'is false for %s',
    displayState => {
      expect(isFollowUpUpcoming(createFollowUpInState(displayState), NOW)).toBe(false);
    },
  );
});
