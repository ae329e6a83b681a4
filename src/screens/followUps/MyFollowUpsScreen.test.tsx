import {HOUR_MS} from '@havali/domain';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  CUSTOMER_ID,
  FOLLOW_UP_ID,
  PROVIDER_USER_ID,
  createAppWithFollowUps,
  getTehranHour,
} from '../../../test/app/followUps';
import {renderComponent} from '../../../test/app/renderComponent';
import {expectStoredDocuments, pressControl} from '../../../test/app/testApp';
import {CardList} from '../../components/layout/CardList';
import {MyFollowUpsScreen} from './MyFollowUpsScreen';

async function launchOnList(followUps) {
  const app = await createAppWithFollowUps(followUps);
  await app.launchSignedIn(CUSTOMER_ID);
  await pressControl('Follow-ups', 'tab');
  return app;
}

it('leads a guest to sign-in', async () => {
  const {navigation} = renderComponent(<MyFollowUpsScreen />, {screens: {SignIn: () => null}});

  await pressControl('Sign in');

  expect(navigation.getCurrentRoute().name).toBe('SignIn');
});

it('leads from an empty list to Home', async () => {
  await launchOnList([]);

  await pressControl('Find a specialist');

  expect(await screen.findByText('Popular services')).toBeOnTheScreen();
});

it('leads with the earliest upcoming visit', async () => {
  await launchOnList([
    {id: 'follow-up-1', title: 'Shower', scheduledAt: getTehranHour(3, 10)},
    {id: 'follow-up-2', title: 'Radiator', scheduledAt: getTehranHour(2, 10)},
  ]);

  expect(await screen.findByRole('button', {name: /Next visit/})).toHaveTextContent(/Radiator/);
});

it('moves an item to Past when the provider declines it', async () => {
  const app = await launchOnList([{}]);
  await screen.findByText('Upcoming (1)');

  await app.backend.callAsUser(PROVIDER_USER_ID, 'declineFollowUp', {id: FOLLOW_UP_ID});
  await pressControl('Past (1)', 'tab');

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
});

it('lists a Pending item whose time has passed as not answered', async () => {
  await launchOnList([{scheduledAt: Date.now() - HOUR_MS, isUpcoming: true}]);

  await pressControl('Past (1)', 'tab');

  expect(await screen.findByText('Not answered')).toBeOnTheScreen();
});

it('shows the cached list after an offline restart', async () => {
  const app = await launchOnList([{}]);
  await screen.findByText('Upcoming (1)');

  await app.restartApp({isOnline: false});
  await pressControl('Follow-ups', 'tab');

  expect(await screen.findByText('Tomorrow at 10:00')).toBeOnTheScreen();
});

it('cancels from the menu of a row', async () => {
  const app = await launchOnList([{}]);

  await pressControl('More actions for Fix the kitchen faucet');
  await pressControl('Cancel job');
  await pressControl('Yes, cancel it');

  await expectStoredDocuments(app, 'followUps', [{state: 'Cancelled'}]);
});

it('offers a review after the customer answers that the follow-up was done', async () => {
  await launchOnList([{state: 'Confirmed', scheduledAt: Date.now() - HOUR_MS}]);

  await pressControl('Yes, done');
  await pressControl('Write a review');

  expect(await screen.findByText('How was their work?')).toBeOnTheScreen();
});

it('shows the earliest follow-up that is still ahead on Home', async () => {
  const app = await createAppWithFollowUps([
    {id: 'follow-up-1', title: 'Boiler', state: 'Confirmed', scheduledAt: Date.now() - HOUR_MS},
    {id: 'follow-up-2', title: 'Radiator', scheduledAt: getTehranHour(2, 10)},
    {id: 'follow-up-3', title: 'Shower', scheduledAt: getTehranHour(3, 10)},
  ]);

  await app.launchSignedIn(CUSTOMER_ID);

  expect(await screen.findByText(/^(Boiler|Radiator|Shower)$/)).toHaveTextContent('Radiator');
});

describe('with 1,000 past items', () => {
  function getLoadedCount() {
    return screen.UNSAFE_getByType(CardList).props.data.length;
  }

  async function launchOnLongList() {
    const app = await launchOnList(
      Array.from({length: 1000}, (_, index) => ({
        id: `follow-up-${index}`,
        state: 'Done',
        scheduledAt: getTehranHour(-1 - index, 10),
      })),
    );
    await pressControl('Past (20+)', 'tab');
    return app;
  }

  it('loads 20 at first', async () => {
    await launchOnLongList();

    expect(getLoadedCount()).toBe(20);
  });

  it('loads the next page at the end of the list', async () => {
    await launchOnLongList();

    fireEvent(screen.getByTestId('follow-up-list'), 'endReached');

    await waitFor(() => expect(getLoadedCount()).toBe(40));
  });

  it('keeps the loaded items when the next page fails', async () => {
    const app = await launchOnLongList();
    await app.updateDevice({isOnline: false});

    fireEvent(screen.getByTestId('follow-up-list'), 'endReached');
    await screen.findByText('Retry');

    expect(getLoadedCount()).toBe(20);
  });
});
