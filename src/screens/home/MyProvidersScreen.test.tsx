import {act, screen, waitFor} from '@testing-library/react-native';
import {getListedNames} from '../../../test/app/directory';
import {renderHome} from '../../../test/app/renderHome';
import {pressControl} from '../../../test/app/testApp';
import {createUserFixture} from '../../../test/support/fixtures';
import {addRecentCall} from '../../store/contactStore';
import {getProviderRecord, recordProviderAnswer} from '../../sync/providers/providerRecords';

const NAMES = ['Ali', 'Omid', 'Sara'];
const PROVIDERS = NAMES.map(name => ({id: name, displayName: name}));

/** The user saved three providers on another phone, and has called Ali from this one. */
async function renderWithSavedProviders(deviceState = {}) {
  const result = renderHome(PROVIDERS, {
    user: createUserFixture({savedProviderIds: NAMES}),
    deviceState,
    screens: {FollowUpForm: () => null},
  });
  await act(async () => addRecentCall({providerId: 'Ali', calledAt: Date.now()}));
  return result;
}

async function openRecentCalls() {
  const result = await renderWithSavedProviders();
  await pressControl('My specialists');
  await pressControl('Recently called', 'tab');
  await screen.findByText('Ali');
  return result;
}

describe('Home', () => {
  it('shows a provider who is both saved and recently called once', async () => {
    await renderWithSavedProviders();

    await waitFor(() => expect(getListedNames()).toEqual(['Ali', 'Omid', 'Sara']));
  });

  it('downloads a saved provider that it does not show', async () => {
    renderHome(PROVIDERS, {user: createUserFixture({savedProviderIds: NAMES})});

    await waitFor(() => expect(getProviderRecord('Sara')?.entry?.contactPhone).toBe('09123456789'));
  });
});

it('removes a saved provider after a confirmation', async () => {
  await renderWithSavedProviders();
  await pressControl('My specialists');
  await pressControl('Remove Omid from this list');

  await pressControl('Remove');

  await waitFor(() => expect(getListedNames()).toEqual(['Ali', 'Sara']));
});

it('removes a recent call after a confirmation', async () => {
  await openRecentCalls();
  await pressControl('Remove Ali from this list');

  await pressControl('Remove');

  expect(await screen.findByText('No calls yet')).toBeOnTheScreen();
});

it('opens the follow-up form for a provider', async () => {
  const {navigation} = await openRecentCalls();

  await pressControl('Register follow-up');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'FollowUpForm',
    params: {providerId: 'Ali'},
  });
});

it('leads from a provider who is no longer listed to the list of the same skill', async () => {
  const {sync} = await openRecentCalls();
  await act(async () => recordProviderAnswer(sync, 'Ali', null));

  await pressControl('Find someone else for this');

  expect(await screen.findByRole('heading', {name: 'Faucet installation'})).toBeOnTheScreen();
});

it('warns offline that the details may be outdated', async () => {
  const {device} = await openRecentCalls();

  await act(async () => device.setState({isOnline: false}));

  expect(screen.getByText(/^Offline\. You can still call/)).toBeOnTheScreen();
});

it('marks each saved provider that has not been downloaded', async () => {
  await renderWithSavedProviders({isOnline: false});

  await pressControl('My specialists');

  expect(await screen.findAllByText('Not downloaded to this phone yet')).toHaveLength(3);
});
