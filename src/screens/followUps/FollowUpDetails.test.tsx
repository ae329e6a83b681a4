import {HOUR_MS, getTehranDayStart} from '@havali/domain';
import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createUserFixture} from '../../../test/support/fixtures';
import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {applyUserChange} from '../../store/sessionStore';
import {FollowUpDetailScreen} from './FollowUpDetailScreen';

const CUSTOMER_ID = 'customer-1';
const PROVIDER_USER_ID = 'provider-user-1';
const SERIES = {
  id: 'follow-up-1',
  intervalDayCount: 7,
  visitCount: 12,
  visitNumber: 2,
  nextVisitDueAt: Date.now() + HOUR_MS,
};

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', {name, disabled: false}));
}

function renderDetails(userId: string, overrides, callables = {}) {
  const followUp = createFollowUpFixture(
    {
      id: 'follow-up-1',
      customerId: CUSTOMER_ID,
      providerUserId: PROVIDER_USER_ID,
      scheduledAt: getTehranDayStart(Date.now(), 1) + 10 * HOUR_MS,
      ...overrides,
    },
    Date.now(),
  );
  const route = {params: {followUpId: followUp.id, listedFollowUp: followUp}};
  return renderComponent(<FollowUpDetailScreen route={route} />, {
    user: createUserFixture({id: userId}),
    callables,
  });
}

function expectCall(handleCall, expectedFields: object) {
  return waitFor(() =>
    expect(handleCall).toHaveBeenCalledWith(expect.objectContaining(expectedFields)),
  );
}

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
    renderDetails(CUSTOMER_ID, {state, closure: {actor, reason, isSeriesEnd: false}});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('sends the chosen reason with a decline', async () => {
  const handleCall = jest.fn();
  renderDetails(PROVIDER_USER_ID, {}, {declineFollowUp: handleCall});
  await pressButton('Decline');
  await userEvent.press(await screen.findByRole('radio', {name: 'Fully booked'}));

  await pressButton('Yes, decline');

  await expectCall(handleCall, {reason: 'fullyBooked'});
});

it('proposes the next hour by default', async () => {
  const handleCall = jest.fn();
  renderDetails(PROVIDER_USER_ID, {state: 'Confirmed'}, {proposeFollowUpTime: handleCall});
  await pressButton('Propose another time');

  await pressButton('Send proposal');

  await expectCall(handleCall, {proposedTime: getTehranDayStart(Date.now(), 1) + 11 * HOUR_MS});
});

it('accepts a proposal in one tap', async () => {
  const handleCall = jest.fn();
  const proposedTime = getTehranDayStart(Date.now(), 2) + 16 * HOUR_MS;
  renderDetails(CUSTOMER_ID, {proposedTime}, {acceptProposedTime: handleCall});

  await pressButton('Accept new time');

  await expectCall(handleCall, {proposedTime});
});

it.each([
  ['Skip this visit', 'Yes, skip it', {}],
  ['End the series', 'Yes, end it', {isSeriesEnd: true}],
])(
  'sends "%s" after "%s" as a cancellation with %j',
  async (label, confirmLabel, expectedFields) => {
    const handleCall = jest.fn();
    renderDetails(CUSTOMER_ID, {state: 'Confirmed', series: SERIES}, {cancelFollowUp: handleCall});
    await pressButton('More actions');
    await pressButton(label);

    await pressButton(confirmLabel);

    await waitFor(() =>
      expect(handleCall).toHaveBeenCalledWith({id: 'follow-up-1', reason: null, ...expectedFields}),
    );
  },
);

it.each([
  ['Confirmed', /^A specialist is coming on .* at 10:00\.\nName: Reza Ahmadi/],
  ['Pending', /^I have asked a specialist to come/],
])('shares a %s visit as %s', async (state, expectedText) => {
  const {device} = renderDetails(CUSTOMER_ID, {state});

  await pressButton('Share this visit');

  expect(device.getState().sharedTexts).toEqual([expect.stringMatching(expectedText)]);
});

it('shares a moved time that the provider has not confirmed as a request', async () => {
  const {device} = renderDetails(CUSTOMER_ID, {state: 'Confirmed', isTimeChanged: true});

  await pressButton('Share this visit');

  expect(device.getState().sharedTexts).toEqual([expect.stringMatching(/^I have asked/)]);
});

it.each([
  [CUSTOMER_ID, /^The time that the specialist proposed has passed/],
  [PROVIDER_USER_ID, /^The customer did not answer your proposal/],
])('explains an expired proposal to %s', (userId, expectedText) => {
  renderDetails(userId, {
    scheduledAt: Date.now() - 2 * HOUR_MS,
    proposedTime: Date.now() - HOUR_MS,
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('warns that no reminder comes while the app’s toggle is off', async () => {
  renderDetails(CUSTOMER_ID, {state: 'Confirmed'});

  applyUserChange(CUSTOMER_ID, {areNotificationsEnabled: false});

  expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
});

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

    renderDetails(CUSTOMER_ID, {});

    expect(screen.queryByText(/Tehran time/) !== null).toBe(isExpected);
  });
});
