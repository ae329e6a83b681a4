import {act, screen} from '@testing-library/react-native';
import {getListedNames} from '../../../test/app/directory';
import {renderHome} from '../../../test/app/renderHome';
import {fillField, pressControl} from '../../../test/app/testApp';
import {useLastCallStore} from '../../store/lastCallStore';
import {updateSettings} from '../../store/settingsStore';

// The stand-in phone is at latitude 35.73, and 0.009 degree is 1 km.
const NEAR_PROVIDER = {
  id: 'near',
  displayName: 'Near',
  lat: 35.748,
  lng: 51.41,
  ratingAvg: 4,
  reviewCount: 30,
  districts: ['vanak'],
};
const FAR_PROVIDER = {
  id: 'far',
  displayName: 'Far',
  lat: 35.793,
  lng: 51.41,
  ratingAvg: 5,
  reviewCount: 2,
  categoryIds: ['drain-unblocking'],
  workingHours: Array(7).fill({opensAt: 0, closesAt: 1440}),
};
const KARAJ_PROVIDER = {
  displayName: 'Karaj plumber',
  cityId: 'karaj',
  baseDistrictId: 'azimiyeh',
  districts: ['azimiyeh'],
};

async function openPlumbingList(deviceState = {}) {
  const result = renderHome([NEAR_PROVIDER, FAR_PROVIDER, KARAJ_PROVIDER], {deviceState});
  await pressControl('Plumbing');
  await screen.findByText('2 specialists in Tehran');
  return result;
}

async function filterByTajrish() {
  await pressControl('Filters');
  await pressControl(/^District/);
  await fillField('Search districts', 'tajrish');
  await pressControl(/^Tajrish/, 'radio');
  await pressControl('Show 1 specialist');
}

async function openListFromSearch(query: string, categoryName: RegExp) {
  await pressControl('Search');
  await fillField('Search', query);
  await pressControl(categoryName);
  await screen.findByRole('button', {name: 'Filters'});
}

function getListOutline() {
  return screen.getAllByText(/^(Near|Far|Others in .*)$/).map(text => text.props.children);
}

describe('order', () => {
  it('lists the nearest provider first when location is granted', async () => {
    await openPlumbingList();
    await screen.findByText('2.0 km');
    // FlashList keeps the tree order of cells that it moves, so the list opens again with the position.
    await pressControl('Back');

    await pressControl('Plumbing');
    await screen.findByText('2.0 km');

    expect(getListedNames()).toEqual(['Near', 'Far']);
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

  it('selects the next candidate of a call after a second list has closed', async () => {
    await openPlumbingList();
    await openListFromSearch('drain unblocking', /^Drain unblocking/);
    await pressControl('Back');
    await pressControl('Back');

    await pressControl('Call Near');

    expect(useLastCallStore.getState().lastCall).toMatchObject({
      nextCandidate: {providerId: 'far'},
    });
  });
});

describe('location banner', () => {
  it('is absent from an empty list', async () => {
    renderHome([], {deviceState: {locationPermission: 'denied'}});

    await pressControl('Electrical');
    await screen.findByText('No specialists here yet');

    expect(screen.queryByText('Turn on')).toBeNull();
  });

  it('shows distances after the user grants permission', async () => {
    await openPlumbingList({locationPermission: 'prompt'});

    await pressControl('Turn on');

    expect(await screen.findByText('7.0 km')).toBeOnTheScreen();
  });

  it('opens the system settings when permission is blocked', async () => {
    const {device} = await openPlumbingList({locationPermission: 'blocked'});

    await pressControl('Turn on');
    await pressControl('Settings');

    expect(device.getState().settingsOpenCount).toBe(1);
  });
});

describe('filters', () => {
  it('applies Open now offline', async () => {
    const {device} = await openPlumbingList();
    await act(async () => device.setState({isOnline: false}));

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

    await filterByTajrish();

    expect(getListOutline()).toEqual(['Far', 'Others in Plumbing', 'Near']);
  });

  it('clears the district when the city changes', async () => {
    await openPlumbingList();
    await filterByTajrish();

    await act(async () => updateSettings({cityId: 'karaj'}));

    expect(await screen.findByText('1 specialist in Karaj')).toBeOnTheScreen();
  });

  it('offers to clear filters that match nobody', async () => {
    renderHome();
    await pressControl('Plumbing');
    await screen.findByText('Reza Ahmadi');
    await pressControl('Open now', 'checkbox');

    await pressControl('Clear filters');

    expect(screen.getByText('1 specialist in Tehran')).toBeOnTheScreen();
  });
});

describe('from Search', () => {
  it.each(['gas piping', 'gas piping female'])(
    'offers support and the rest of the group for "%s", a skill without providers',
    async query => {
      renderHome();

      await openListFromSearch(query, /^Gas piping/);
      await screen.findByText('Others in Plumbing');

      expect(screen.getByText('No specialists here yet')).toBeOnTheScreen();
      expect(getListedNames()).toEqual(['Reza Ahmadi']);
    },
  );

  it('lists a provider who is away for an urgent query', async () => {
    renderHome([{isAway: true}]);

    await openListFromSearch('plumber urgent', /^Plumbing,/);

    expect(await screen.findByRole('heading', {name: 'Away for now'})).toBeOnTheScreen();
  });

  it('removes the gender that the query stated', async () => {
    renderHome([{gender: 'male'}]);
    await openListFromSearch('لوله کش خانم', /^Plumbing,/);
    await screen.findByText('Others in Plumbing');

    await pressControl('Remove “Female specialist”');

    expect(screen.getByText('1 specialist in Tehran')).toBeOnTheScreen();
  });
});
