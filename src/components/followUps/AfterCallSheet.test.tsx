import {HOUR_MS, createListingEntry, getTehranDayStart} from '@havali/domain';
import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createProviderFixture, createUserFixture} from '../../../test/support/fixtures';
import {useCallProvider} from '../../hooks/contacts/useCallProvider';
import {useCallCandidates} from '../../hooks/contacts/useLastCall';
import {FollowUpFormScreen} from '../../screens/followUpForm/FollowUpFormScreen';
import {setClockOffset} from '../../store/clockStore';
import {recordProviderAnswer} from '../../sync/providers/providerRecords';
import {Button} from '../controls/Button';
import {AfterCallSheet} from './AfterCallSheet';

const CANDIDATES = ['Reza', 'Mehdi', 'Absent', 'Nima'].map((name, index) => ({
  distanceKm: null,
  entry: createListingEntry(
    createProviderFixture({
      id: name,
      displayName: name,
      contactPhone: `0912000000${index}`,
      isAway: name === 'Absent',
    }),
  ),
}));

function CandidateScreen() {
  const callProvider = useCallProvider();
  useCallCandidates('plumbing', CANDIDATES);
  return (
    <>
      {CANDIDATES.map(({entry}) => (
        <Button key={entry.id} label={`Dial ${entry.id}`} onPress={() => callProvider(entry)} />
      ))}
      <AfterCallSheet />
    </>
  );
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', {name, disabled: false}));
}

function renderCandidates(options = {}) {
  return renderComponent(<CandidateScreen />, {
    screens: {FollowUpForm: FollowUpFormScreen, FollowUpDetail: () => null, SignIn: () => null},
    ...options,
  });
}

async function completeCall({device}, buttonName: string) {
  await pressButton(buttonName);
  await act(async () => device.setState({isInForeground: false}));
  await act(async () => device.setState({isInForeground: true}));
}

afterEach(() => setClockOffset(0));

it('stays closed until the app has returned from the dialer', async () => {
  renderCandidates();

  await pressButton('Dial Reza');

  expect(screen.queryByText('We agreed on a time')).toBeNull();
});

it('makes the reminder depend on the provider’s confirmation', async () => {
  await completeCall(renderCandidates(), 'Dial Reza');

  expect(await screen.findByText(/Once the specialist confirms, we remind you/)).toBeOnTheScreen();
});

it('offers the next provider of the list who is not away', async () => {
  await completeCall(renderCandidates(), 'Dial Mehdi');

  expect(await screen.findByRole('button', {name: 'Call Nima'})).toBeOnTheScreen();
});

it('continues from the top of the list, without a provider who was already called', async () => {
  const phone = renderCandidates();
  await completeCall(phone, 'Dial Reza');
  await pressButton('Not now');

  await completeCall(phone, 'Dial Nima');

  expect(await screen.findByRole('button', {name: 'Call Mehdi'})).toBeOnTheScreen();
});

it('offers no call to a next provider who is no longer listed', async () => {
  const phone = renderCandidates();
  await completeCall(phone, 'Dial Mehdi');

  await act(async () => recordProviderAnswer(phone.sync, 'Nima', null));

  expect(screen.queryByRole('button', {name: 'Call Nima'})).toBeNull();
});

it('does not ask about a call after 12 hours', async () => {
  await completeCall(renderCandidates(), 'Dial Reza');

  await act(async () => setClockOffset(12 * HOUR_MS));

  await waitFor(() => expect(screen.queryByText('We agreed on a time')).toBeNull());
});

it('sends a guest to the form by way of sign-in', async () => {
  const phone = renderCandidates();
  await completeCall(phone, 'Dial Reza');

  await pressButton('We agreed on a time');

  expect(phone.navigation.getCurrentRoute()).toMatchObject({
    name: 'SignIn',
    params: {nextRoute: {name: 'FollowUpForm', params: {providerId: 'Reza'}}},
  });
});

it('saves a follow-up for tomorrow at 10:00 in two taps while the eligibility check is unanswered', async () => {
  const handleCreation = jest.fn();
  const phone = renderCandidates({
    user: createUserFixture(),
    callables: {
      createFollowUp: handleCreation,
      checkFollowUpEligibility: () => new Promise(() => {}),
    },
  });
  await completeCall(phone, 'Dial Reza');

  await pressButton('We agreed on a time');
  await pressButton('Save follow-up');

  await waitFor(() =>
    expect(handleCreation).toHaveBeenCalledWith(
      expect.objectContaining({
        providerId: 'Reza',
        title: 'Faucet installation',
        scheduledAt: getTehranDayStart(Date.now(), 1) + 10 * HOUR_MS,
      }),
    ),
  );
});
