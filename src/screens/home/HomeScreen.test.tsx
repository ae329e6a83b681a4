import {screen, waitFor} from '@testing-library/react-native';
import {
  PROVIDER_ID,
  createAppWithProvider,
  getListedNames,
  openProviderPage,
} from '../../../test/app/directory';
import {renderHome} from '../../../test/app/renderHome';
import {createTestApp, pressControl} from '../../../test/app/testApp';

async function launchAndPressOnProviderPage(controlName: string) {
  const app = await createAppWithProvider();
  await app.launchApp();
  await openProviderPage(app);
  await pressControl(controlName);
  return app;
}

it('changes the city', async () => {
  await createTestApp().launchApp();

  await pressControl('Tehran, change city');
  await pressControl(/^Karaj/);

  expect(await screen.findByRole('button', {name: 'Karaj, change city'})).toBeOnTheScreen();
});

it('opens a skill through All categories', async () => {
  renderHome();

  await pressControl('All categories');
  await pressControl(/^Plumbing/);
  await pressControl('Faucet installation');

  expect(await screen.findByText('1 specialist in Tehran')).toBeOnTheScreen();
});

it.each(['Save specialist', 'Call'])(
  'keeps a provider callable offline after "%s" and a restart',
  async controlName => {
    const app = await launchAndPressOnProviderPage(controlName);

    await app.restartApp({isOnline: false});

    expect(screen.getByRole('button', {name: 'Call Reza Ahmadi'})).toBeOnTheScreen();
  },
);

it('omits a provider that was saved and then removed', async () => {
  await launchAndPressOnProviderPage('Save specialist');

  await pressControl('Remove from saved');
  await pressControl('Back');

  await screen.findByText('Popular services');
  expect(getListedNames()).toEqual([]);
});

it('merges the saved list of a guest into the account', async () => {
  const app = await launchAndPressOnProviderPage('Save specialist');
  await app.backend.insertUser({id: 'customer-1', savedProviderIds: ['provider-2']});

  await app.signInUser('customer-1');

  await waitFor(async () =>
    expect(await app.backend.readCollection('users')).toContainEqual(
      expect.objectContaining({savedProviderIds: ['provider-1', 'provider-2']}),
    ),
  );
});

it.each([
  ['Verified', 'Reza Ahmadi'],
  ['Suspended', 'No longer listed'],
] as const)('shows a %s provider saved on another phone as "%s"', async (status, expectedText) => {
  const app = await createAppWithProvider({status});
  const customer = await app.backend.insertUser({savedProviderIds: [PROVIDER_ID]});

  await app.launchSignedIn(customer.id);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
