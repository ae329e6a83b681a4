import {screen, waitFor} from '@testing-library/react-native';
import {createAppWithProvider, getListedNames} from '../../../test/app/directory';
import {createTestApp, fillField, pressControl} from '../../../test/app/testApp';

// The stand-in phone is at latitude 35.73, and 0.009 degree is 1 km.
const PROVIDERS = [
  {displayName: 'Near', lat: 35.748, ratingAvg: 4, reviewCount: 30, districts: ['vanak']},
  {
    displayName: 'Far',
    lat: 35.793,
    ratingAvg: 5,
    reviewCount: 2,
    categoryIds: ['drain-unblocking'],
    licenses: [{id: 'license-1', type: 'trade', title: 'Trade license', status: 'Approved'}],
    workingHours: Array(7).fill({opensAt: 0, closesAt: 1440}),
  },
];

async function openPlumbingList(deviceState = {}) {
  const app = createTestApp(deviceState);
  for (const provider of PROVIDERS) {
    await app.backend.insertProvider({lng: 51.41, ...provider});
  }
  await app.launchApp();
  await pressControl('Plumbing');
  await screen.findByText('2 specialists in Tehran');
  return app;
}

function getListOutline() {
  return screen.getAllByText(/^(Near|Far|Others in .*)$/).map(text => text.props.children);
}

describe('order', () => {
  it('lists the nearest provider first when location is granted', async () => {
    await openPlumbingList();

    expect(screen.getAllByText(/ km$/).map(badge => badge.props.children)).toEqual([
      '2.0 km',
      '7.0 km',
    ]);
  });

  it.each([{locationPermission: 'denied'}, {position: null}])(
    'sorts by rating with %j',
    async deviceState => {
      await openPlumbingList(deviceState);

      expect(getListedNames()).toEqual(['Far', 'Near']);
    },
  );

  it('applies the chosen sort order', async () => {
    await openPlumbingList();

    await pressControl('Sort by: Nearest');
    await pressControl('Highest rated', 'radio');

    expect(getListedNames()).toEqual(['Far', 'Near']);
  });
});

describe('location banner', () => {
  it('is absent from an empty list', async () => {
    const app = await createAppWithProvider({}, {locationPermission: 'denied'});
    await app.launchApp();

    await pressControl('Electrical');
    await screen.findByText('No specialists here yet');

    expect(screen.queryByText('Turn on')).toBeNull();
  });

  it('shows distances after the user grants permission', async () => {
    await openPlumbingList({locationPermission: 'prompt'});

    await pressControl('Turn on');

    expect(await screen.findByText('2.0 km')).toBeOnTheScreen();
  });

  it('opens the system settings when permission is blocked', async () => {
    const app = await openPlumbingList({locationPermission: 'blocked'});

    await pressControl('Turn on');
    await pressControl('Settings');

    expect(app.device.getState().settingsOpenCount).toBe(1);
  });
});

describe('filters', () => {
  it('applies Open now without the server', async () => {
    const app = await openPlumbingList();
    await app.updateDevice({isOnline: false});

    await pressControl('Open now', 'checkbox');

    expect(getListOutline()).toEqual(['Far', 'Others in Plumbing', 'Near']);
  });

  it('narrows a group to one skill', async () => {
    await openPlumbingList();

    await pressControl('Filters');
    await pressControl(/^Service/);
    await pressControl('Drain unblocking, 1', 'radio');
    await pressControl('Show 1 specialist');

    expect(getListOutline()).toEqual(['Far', 'Others in Plumbing', 'Near']);
  });

  it('keeps the providers that serve the chosen district', async () => {
    await openPlumbingList();

    await pressControl('Filters');
    await pressControl(/^District/);
    await fillField('Search districts', 'tajrish');
    await pressControl(/^Tajrish/, 'radio');
    await pressControl('Show 1 specialist');

    expect(getListOutline()).toEqual(['Far', 'Others in Plumbing', 'Near']);
  });

  it('clears the district when the city changes', async () => {
    const app = await openPlumbingList();
    await app.backend.insertProvider({
      displayName: 'Karaj plumber',
      cityId: 'karaj',
      baseDistrictId: 'azimiyeh',
      districts: ['azimiyeh'],
    });
    await pressControl('Filters');
    await pressControl(/^District/);
    await fillField('Search districts', 'tajrish');
    await pressControl(/^Tajrish/, 'radio');
    await pressControl('Show 1 specialist');

    await pressControl('Profile', 'tab');
    await pressControl('City, Tehran');
    await pressControl(/^Karaj/);
    await pressControl('Home', 'tab');

    expect(await screen.findByText('Karaj plumber')).toBeOnTheScreen();
  });

  it('offers to clear filters that match nobody', async () => {
    const app = await createAppWithProvider();
    await app.launchApp();
    await pressControl('Plumbing');
    await screen.findByText('Reza Ahmadi');
    await pressControl('Open now', 'checkbox');

    await pressControl('Clear filters');

    expect(screen.getByText('1 specialist in Tehran')).toBeOnTheScreen();
  });
});

describe('from Search', () => {
  async function openFromSearch(query: string, categoryName: RegExp, provider = {}) {
    const app = await createAppWithProvider(provider);
    await app.launchApp();
    await pressControl('Search');
    await fillField('Search', query);
    await pressControl(categoryName);
  }

  it('offers support and the rest of the group for a skill without providers', async () => {
    await openFromSearch('gas piping', /^Gas piping/);

    await screen.findByText('Others in Plumbing');

    expect(screen.getByText('No specialists here yet')).toBeOnTheScreen();
    expect(getListedNames()).toEqual(['Reza Ahmadi']);
  });

  it('lists a provider who is away for an urgent query', async () => {
    await openFromSearch('plumber urgent', /^Plumbing,/, {isAway: true});

    expect(await screen.findByRole('heading', {name: 'Away for now'})).toBeOnTheScreen();
  });

  it('removes the gender that the query stated', async () => {
    await openFromSearch('لوله کش خانم', /^Plumbing,/, {gender: 'male'});
    await screen.findByText('Others in Plumbing');

    await pressControl('Remove “Female specialist”');

    expect(screen.getByText('1 specialist in Tehran')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows a visited list after a restart', async () => {
    const app = await openPlumbingList();
    await app.restartApp({isOnline: false});

    await pressControl('Plumbing');

    expect(await screen.findByText(/^Offline\. Last updated/)).toBeOnTheScreen();
    expect(getListedNames()).toHaveLength(2);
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
    await pressControl('Call Near');

    await app.restartApp({isOnline: true});

    await waitFor(async () =>
      expect(await app.backend.readCollection('contactEvents')).toHaveLength(1),
    );
  });
});
