import {screen, waitFor} from '@testing-library/react-native';
import {createAppWithProvider, getListedNames} from '../../../test/app/directory';
import {fillField, pressControl} from '../../../test/app/testApp';

async function enterQuery(query: string) {
  await pressControl('Search');
  await fillField('Search', query);
}

async function launchAndSearch(query: string, deviceState = {}) {
  const app = await createAppWithProvider({}, deviceState);
  await app.launchApp();
  await enterQuery(query);
  return app;
}

it('finds a category from a misspelled query on a first launch offline', async () => {
  await launchAndSearch('water heter', {isOnline: false});

  expect(await screen.findByText('Wall water heater repair')).toBeOnTheScreen();
});

it('opens a provider found by name', async () => {
  await launchAndSearch('ahmadi');

  await pressControl('Reza Ahmadi');

  expect(await screen.findByRole('heading', {name: 'Reza Ahmadi'})).toBeOnTheScreen();
});

it('calls a provider of a cached list offline after a restart', async () => {
  const app = await launchAndSearch('plumbing');
  await screen.findByText('Reza Ahmadi');
  await app.restartApp({isOnline: false});
  await enterQuery('reza');

  await pressControl('Call Reza Ahmadi');

  await waitFor(() => expect(app.device.getState().dialedNumbers).toEqual(['09123456789']));
});

it('shows the providers after the first page of a name', async () => {
  const app = await createAppWithProvider();
  for (let index = 0; index < 11; index++) {
    await app.backend.insertProvider({displayName: 'Ali Ahmadi'});
  }
  await app.launchApp();
  await enterQuery('احمدی');

  await pressControl('Show more');

  await waitFor(() => expect(getListedNames()).toHaveLength(12));
});

it('dials the gas emergency number from the safety card offline', async () => {
  const app = await launchAndSearch('I smell gas', {isOnline: false});

  await pressControl('Gas emergency 194');

  expect(app.device.getState().dialedNumbers).toEqual(['194']);
});

it('counts the providers again when a chip is removed', async () => {
  await launchAndSearch('لوله کش خانم');
  await screen.findByText('Nobody matches these filters');

  await pressControl('Remove “Female specialist”');

  expect(await screen.findByText(/^1 specialist, nearest/)).toBeOnTheScreen();
});

it('offers another provider of the group when an urgent query matches nobody', async () => {
  await launchAndSearch('بوی گاز میاد ونک فوری');

  expect(await screen.findByRole('button', {name: 'Call Reza Ahmadi'})).toBeOnTheScreen();
});

it('offers the urgent services for a query that states only urgency', async () => {
  await launchAndSearch('شبانه روزی');

  expect(await screen.findByRole('button', {name: /^Locksmith/})).toBeOnTheScreen();
});

it('leads from no match to all categories', async () => {
  await launchAndSearch('zzzz');
  await screen.findByText('No match — try another word');

  await pressControl('Browse categories');

  expect(await screen.findByRole('heading', {name: 'All categories'})).toBeOnTheScreen();
});

it('shows suggestions for a query of one character', async () => {
  await launchAndSearch('r');

  expect(screen.getByText('Say it your way')).toBeOnTheScreen();
});

it('rejects a query of 61 characters', async () => {
  await launchAndSearch('a'.repeat(61));

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 60 characters');
});

it('remembers a query that led to a result', async () => {
  const app = await launchAndSearch('water heter');
  await pressControl(/^Wall water heater repair/);
  await app.restartApp();

  await pressControl('Search');

  expect(await screen.findByRole('button', {name: 'water heter'})).toBeOnTheScreen();
});
