import {screen, waitFor} from '@testing-library/react-native';
import {createAppWithProvider, getListedNames} from '../../../test/app/directory';
import {createTestApp, pressControl} from '../../../test/app/testApp';

async function openPlumbingList() {
  const app = await createAppWithProvider();
  await app.launchApp();
  await pressControl('Plumbing');
  await screen.findByText('1 specialist in Tehran');
  return app;
}

it('shows a visited list after a restart', async () => {
  const app = await openPlumbingList();
  await app.restartApp({isOnline: false});

  await pressControl('Plumbing');

  expect(await screen.findByText(/^Offline\. Last updated/)).toBeOnTheScreen();
  expect(getListedNames()).toEqual(['Reza Ahmadi']);
});

it('does not report an unvisited list as empty', async () => {
  await createTestApp({isOnline: false}).launchApp();

  await pressControl('Plumbing');

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  expect(screen.queryByText('No specialists here yet')).toBeNull();
});

it('loads the list when the connection returns', async () => {
  const app = await createAppWithProvider({}, {isOnline: false});
  await app.launchApp();
  await pressControl('Plumbing');
  await screen.findByRole('button', {name: 'Retry'});

  await app.updateDevice({isOnline: true});

  expect(await screen.findByText('Reza Ahmadi')).toBeOnTheScreen();
});

it('stores a call made offline once, after a restart', async () => {
  const app = await openPlumbingList();
  await app.updateDevice({isOnline: false});
  await pressControl('Call Reza Ahmadi');

  await app.restartApp({isOnline: true});

  await waitFor(async () =>
    expect(await app.backend.readCollection('contactEvents')).toHaveLength(1),
  );
});
