import {AppError, HOUR_MS} from '@havali/domain';
import {act, screen, userEvent, waitFor, within} from '@testing-library/react-native';
import {PROVIDER_ID} from '../../../test/app/directory';
import {
  CUSTOMER_ID,
  PROVIDER_USER_ID,
  getTehranHour,
  pressMenuCommand,
} from '../../../test/app/followUps';
import {renderFollowUpDetail} from '../../../test/app/renderFollowUp';
import {pressControl} from '../../../test/app/testApp';
import * as doubleTapInterval from '../../hooks/useIsInDoubleTapInterval';
import {recordProviderAnswer} from '../../sync/providers/providerRecords';

const SERIES = {
  id: 'follow-up-1',
  intervalDayCount: 7,
  visitCount: 12,
  visitNumber: 2,
  nextVisitDueAt: Date.now() + HOUR_MS,
};

function expectCall(handleCall, expectedFields: object) {
  return waitFor(() =>
    expect(handleCall).toHaveBeenCalledWith(expect.objectContaining(expectedFields)),
  );
}

it.each([
  [
    CUSTOMER_ID,
    'Pending',
    ['Edit', 'Add to calendar', 'Share this visit', 'View specialist’s page', 'Cancel job'],
  ],
  [
    CUSTOMER_ID,
    'Confirmed',
    [
      'Mark done',
      'Edit',
      'Add to calendar',
      'Share this visit',
      'View specialist’s page',
      'Cancel job',
    ],
  ],
  [CUSTOMER_ID, 'Done', ['Write review', 'Book again', 'View specialist’s page']],
  [
    PROVIDER_USER_ID,
    'Confirmed',
    ['Propose another time', 'Add to calendar', 'Cancel job', 'Block customer'],
  ],
  [PROVIDER_USER_ID, 'Cancelled', ['Block customer']],
])('offers %s only the commands of a %s follow-up', async (userId, state, expectedLabels) => {
  renderFollowUpDetail(userId, {state});
  await pressControl('More actions');

  const buttons = within(await screen.findByTestId('follow-up-commands')).getAllByRole('button');

  expect(buttons.map(button => button.props.accessibilityLabel)).toEqual(expectedLabels);
});

it.each([
  [CUSTOMER_ID, 'Call Reza Ahmadi', '09123456789'],
  [PROVIDER_USER_ID, 'Call Maryam Sadeghi', '09351112233'],
])('lets %s call the other party', async (userId, label, expectedPhone) => {
  const {device} = renderFollowUpDetail(userId);

  await pressControl(label);

  expect(device.getState().dialedNumbers).toEqual([expectedPhone]);
});

it('sends the chosen reason with a decline', async () => {
  const handleCall = jest.fn();
  renderFollowUpDetail(PROVIDER_USER_ID, {}, {callables: {declineFollowUp: handleCall}});
  await pressControl('Decline');
  await userEvent.press(await screen.findByRole('radio', {name: 'Fully booked'}));

  await pressControl('Yes, decline');

  await expectCall(handleCall, {reason: 'fullyBooked'});
});

it('proposes the next hour by default', async () => {
  const handleCall = jest.fn();
  renderFollowUpDetail(
    PROVIDER_USER_ID,
    {state: 'Confirmed'},
    {callables: {proposeFollowUpTime: handleCall}},
  );
  await pressControl('Propose another time');

  await pressControl('Send proposal');

  await expectCall(handleCall, {proposedTime: getTehranHour(1, 11)});
});

it('accepts a proposal in one tap', async () => {
  const handleCall = jest.fn();
  const proposedTime = getTehranHour(2, 16);
  renderFollowUpDetail(CUSTOMER_ID, {proposedTime}, {callables: {acceptProposedTime: handleCall}});

  await pressControl('Accept new time');

  await expectCall(handleCall, {proposedTime});
});

it.each([
  ['Skip this visit', 'Yes, skip it', {}],
  ['End the series', 'Yes, end it', {isSeriesEnd: true}],
])(
  'sends "%s" after "%s" as a cancellation with %j',
  async (label, confirmLabel, expectedFields) => {
    const handleCall = jest.fn();
    renderFollowUpDetail(
      CUSTOMER_ID,
      {state: 'Confirmed', series: SERIES},
      {callables: {cancelFollowUp: handleCall}},
    );
    await pressControl('More actions');
    await pressControl(label);

    await pressControl(confirmLabel);

    await waitFor(() =>
      expect(handleCall).toHaveBeenCalledWith({id: 'follow-up-1', reason: null, ...expectedFields}),
    );
  },
);

it.each([
  ['Confirmed', /^A specialist is coming on .* at 10:00\.\nName: Reza Ahmadi/],
  ['Pending', /^I have asked a specialist to come/],
])('shares a %s visit as %s', async (state, expectedText) => {
  const {device} = renderFollowUpDetail(CUSTOMER_ID, {state});

  await pressControl('Share this visit');

  expect(device.getState().sharedTexts).toEqual([expect.stringMatching(expectedText)]);
});

it('shares a moved time that the provider has not confirmed as a request', async () => {
  const {device} = renderFollowUpDetail(CUSTOMER_ID, {state: 'Confirmed', isTimeChanged: true});

  await pressControl('Share this visit');

  expect(device.getState().sharedTexts).toEqual([expect.stringMatching(/^I have asked/)]);
});

it('offers another provider instead of a review when the provider is not listed', async () => {
  const {sync} = renderFollowUpDetail(CUSTOMER_ID, {state: 'Done'});

  await act(async () => recordProviderAnswer(sync, PROVIDER_ID, null));

  expect(screen.getByRole('button', {name: 'Find someone else'})).toBeOnTheScreen();
});

it('reports a proposal that fails after its sheet was closed', async () => {
  let refuseProposal;
  const response = new Promise((_resolve, reject) => (refuseProposal = reject));
  renderFollowUpDetail(PROVIDER_USER_ID, {}, {callables: {proposeFollowUpTime: () => response}});
  await pressControl('Other time');
  await pressControl('Send proposal');
  await pressControl('Close');

  refuseProposal(new AppError('timeInPast', 'Refused by the test'));

  expect(await screen.findByText('Choose a future time')).toBeOnTheScreen();
});

describe('the confirmation of a closure', () => {
  afterEach(() => jest.restoreAllMocks());

  it('ignores the second tap of a double tap', async () => {
    // Fake timers around this screen leave the Jest worker busy after the test.
    jest.spyOn(doubleTapInterval, 'useIsInDoubleTapInterval').mockReturnValue(true);
    renderFollowUpDetail(PROVIDER_USER_ID);

    await pressControl('Decline');

    expect(await screen.findByRole('button', {name: 'Yes, decline'})).toBeDisabled();
  });

  it('promises no notification for a request whose time has passed', async () => {
    renderFollowUpDetail(CUSTOMER_ID, {scheduledAt: Date.now() - HOUR_MS});

    await pressMenuCommand('Cancel job');

    expect(await screen.findByText(/so this only closes it/)).toBeOnTheScreen();
  });

  it.each([
    [{}, /^If Reza Ahmadi has already been notified of this request/],
    [{state: 'Confirmed'}, /^We will tell Reza Ahmadi/],
    [
      {scheduledAt: Date.now() - HOUR_MS, proposedTime: getTehranHour(2, 16)},
      /^We will tell Reza Ahmadi/,
    ],
  ])('for a follow-up with %j says %s', async (overrides, expectedText) => {
    renderFollowUpDetail(CUSTOMER_ID, overrides);

    await pressMenuCommand('Cancel job');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('asks for a call when the other party’s notifications are off', async () => {
    const checkOtherPartyNotifications = () => ({areNotificationsEnabled: false});
    renderFollowUpDetail(
      CUSTOMER_ID,
      {state: 'Confirmed'},
      {callables: {checkOtherPartyNotifications}},
    );

    await pressMenuCommand('Cancel job');

    expect(await screen.findByText(/^We cannot tell Reza Ahmadi/)).toBeOnTheScreen();
  });

  it('cancels a requested series as a whole', async () => {
    const handleCall = jest.fn();
    renderFollowUpDetail(
      CUSTOMER_ID,
      {series: {...SERIES, visitNumber: 1, nextVisitDueAt: null}},
      {callables: {cancelFollowUp: handleCall}},
    );
    await pressMenuCommand('Cancel job');

    await pressControl('Yes, cancel it');

    await expectCall(handleCall, {isSeriesEnd: true});
  });

  it('says that declining a series declines every visit', async () => {
    renderFollowUpDetail(PROVIDER_USER_ID, {series: {...SERIES, visitNumber: 1}});

    await pressControl('Decline');

    expect(await screen.findByText(/No more visits follow/)).toBeOnTheScreen();
  });
});
