import {screen} from '@testing-library/react-native';
import {createAppWithProvider} from '../../../test/app/directory';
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

it('finds providers offline after a restart', async () => {
  const app = await launchAndSearch('ahmadi');
  await screen.findByText('Reza Ahmadi');
  await app.restartApp({isOnline: false});

  await enterQuery('reza');

  expect(await screen.findByText('Reza Ahmadi')).toBeOnTheScreen();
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
