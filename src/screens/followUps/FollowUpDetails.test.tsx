import {HOUR_MS, formatTime} from '@havali/domain';
import {screen} from '@testing-library/react-native';
import {CUSTOMER_ID, PROVIDER_USER_ID, getTehranHour} from '../../../test/app/followUps';
import {renderFollowUpDetail} from '../../../test/app/renderFollowUp';
import {applyUserChange} from '../../store/sessionStore';

it.each([
  [
    'Declined',
    'provider',
    'outsideArea',
    'The specialist declined this request. Reason: Too far away.',
  ],
  [
    'Cancelled',
    'provider',
    'emergency',
    'The specialist cancelled this job. Reason: Something urgent came up.',
  ],
  ['Cancelled', 'customer', null, 'You cancelled this job.'],
  ['Cancelled', 'system', null, /^Havali support cancelled/],
])(
  'explains a follow-up that is %s by the %s with the reason %s',
  (state, actor, reason, expectedText) => {
    renderFollowUpDetail(CUSTOMER_ID, {state, closure: {actor, reason, isSeriesEnd: false}});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it.each([
  [CUSTOMER_ID, /^The time that the specialist proposed has passed/],
  [PROVIDER_USER_ID, /^The customer did not answer your proposal/],
])('explains an expired proposal to %s', (userId, expectedText) => {
  renderFollowUpDetail(userId, {
    scheduledAt: Date.now() - 2 * HOUR_MS,
    proposedTime: Date.now() - HOUR_MS,
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('leads with the proposed time for the customer', () => {
  renderFollowUpDetail(CUSTOMER_ID, {proposedTime: getTehranHour(1, 16)});

  expect(screen.getByText('Tomorrow at 16:00')).toBeOnTheScreen();
  expect(screen.getByText(/^Instead of .* at 10:00$/)).toBeOnTheScreen();
});

it.each(['Cancelled', 'Done'])('counts no days until a %s follow-up', state => {
  renderFollowUpDetail(CUSTOMER_ID, {state, scheduledAt: getTehranHour(4, 10)});

  expect(screen.queryByText(/in 4 days/)).toBeNull();
});

it.each([
  [1, 'Progress: Time changed'],
  [25, 'Progress: Missed'],
])('says %i h after a moved time that it was never confirmed', (hourCount, expectedLabel) => {
  renderFollowUpDetail(CUSTOMER_ID, {
    state: 'Confirmed',
    isTimeChanged: true,
    scheduledAt: Date.now() - hourCount * HOUR_MS,
  });

  expect(screen.getByText(/^The specialist never confirmed the new time/)).toBeOnTheScreen();
  expect(screen.getByLabelText(expectedLabel)).not.toHaveTextContent(/Confirmed/);
});

it('does not blame the customer for a Missed time that was never confirmed', () => {
  renderFollowUpDetail(CUSTOMER_ID, {
    state: 'Confirmed',
    isTimeChanged: true,
    scheduledAt: Date.now() - 25 * HOUR_MS,
  });

  expect(screen.getByText('The specialist never confirmed the new time.')).toBeOnTheScreen();
});

it('tells the provider of an address that is not on the phone', () => {
  renderFollowUpDetail(PROVIDER_USER_ID, {state: 'Confirmed', hasAddress: true});

  expect(screen.getByText(/has not reached this phone yet/)).toBeOnTheScreen();
});

it('shows the shorter lead that a confirmation after the nudge gets', () => {
  const scheduledAt = Date.now() + 5 * HOUR_MS;

  renderFollowUpDetail(PROVIDER_USER_ID, {scheduledAt, leadMinutes: 1440, reminderDueAt: null});

  const expectedTime = formatTime(scheduledAt - 3 * HOUR_MS, 'en');
  expect(screen.getByText(new RegExp(`at ${expectedTime}$`))).toBeOnTheScreen();
});

it('promises the provider no reminder when no lead fits', () => {
  renderFollowUpDetail(PROVIDER_USER_ID, {scheduledAt: Date.now() + HOUR_MS / 2});

  expect(screen.getByText('No reminder')).toBeOnTheScreen();
  expect(screen.queryByText(/we will remind/i)).toBeNull();
});

it('warns that no reminder comes while the app’s toggle is off', async () => {
  renderFollowUpDetail(CUSTOMER_ID, {state: 'Confirmed'});

  applyUserChange(CUSTOMER_ID, {areNotificationsEnabled: false});

  expect(await screen.findByText(/^Notifications are off\. Turn them on/)).toBeOnTheScreen();
});

it.each([
  ['Confirmed', 'Reminder for you both'],
  ['Pending', /We will let you know/],
])(
  'drops the promise of a %s follow-up while the app’s toggle is off',
  async (state, promiseText) => {
    renderFollowUpDetail(CUSTOMER_ID, {state, scheduledAt: getTehranHour(2, 10)});

    applyUserChange(CUSTOMER_ID, {areNotificationsEnabled: false});

    await screen.findByText(/^Notifications are off/);
    expect(screen.queryByText(promiseText)).toBeNull();
  },
);

it('promises no reminder for another party whose notifications are off', async () => {
  const checkOtherPartyNotifications = () => ({areNotificationsEnabled: false});

  renderFollowUpDetail(
    CUSTOMER_ID,
    {state: 'Confirmed'},
    {callables: {checkOtherPartyNotifications}},
  );

  expect(await screen.findByText(/^Havali cannot notify Reza Ahmadi/)).toBeOnTheScreen();
  expect(screen.getByText('Reminder for you')).toBeOnTheScreen();
});

it('shows the reminder that accepting the proposal of a request sets', () => {
  renderFollowUpDetail(CUSTOMER_ID, {proposedTime: getTehranHour(1, 16)});

  expect(screen.getByText('Tomorrow at 15:00')).toBeOnTheScreen();
});

it.each([
  [getTehranHour(2, 9), false],
  [getTehranHour(2, 11), true],
])(
  'for a proposal at %i, names the time at which the follow-up is missed: %s',
  (proposedTime, isExpected) => {
    renderFollowUpDetail(CUSTOMER_ID, {state: 'Confirmed', proposedTime});

    expect(screen.queryByText(/Without an answer by .* at 10:00/) !== null).toBe(isExpected);
  },
);

describe('time zone', () => {
  afterEach(() =>
    [Date.prototype.getHours, Date.prototype.getMinutes].forEach(spy => spy.mockRestore()),
  );

  it.each([
    [10, false],
    [7, true],
  ])('when the phone shows 10:00 as %i:00, names Tehran time: %s', (hour, isExpected) => {
    jest.spyOn(Date.prototype, 'getHours').mockReturnValue(hour);
    jest.spyOn(Date.prototype, 'getMinutes').mockReturnValue(0);

    renderFollowUpDetail(CUSTOMER_ID, {});

    expect(screen.queryByText(/Tehran time/) !== null).toBe(isExpected);
  });
});
