import {AppError} from '@havali/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {createAppWithProvider, getListedNames} from '../../../test/app/directory';
import {renderHome} from '../../../test/app/renderHome';
import {fillField, pressControl} from '../../../test/app/testApp';
import {fetchProvidersByName} from '../../services/api/listingsApi';

const TWELVE_NAMESAKES = Array(12).fill({displayName: 'Ali Ahmadi'});

async function enterQuery(query: string) {
  await pressControl('Search');
  await fillField('Search', query);
}

async function renderSearch(query: string, providers = [{}], deviceState = {}) {
  const result = renderHome(providers, {deviceState});
  await enterQuery(query);
  return result;
}

function getSectionTitles() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

describe('categories', () => {
  it('finds one from a misspelled query offline', async () => {
    await renderSearch('water heter', [], {isOnline: false});

    expect(await screen.findByText('Wall water heater repair')).toBeOnTheScreen();
  });

  it('counts the providers again when a chip is removed', async () => {
    await renderSearch('لوله کش خانم');
    await screen.findByText('Nobody matches these filters');

    await pressControl('Remove “Female specialist”');

    expect(await screen.findByText(/^1 specialist, nearest/)).toBeOnTheScreen();
  });

  it('states the age of a cached empty list offline', async () => {
    const {device} = await renderSearch('gas piping');
    await screen.findByText('No specialists here yet');

    device.setState({isOnline: false});

    expect(await screen.findByText(/^Offline\. Last updated/)).toBeOnTheScreen();
  });

  it('offers another provider of the group when an urgent query matches nobody', async () => {
    await renderSearch('بوی گاز میاد ونک فوری');

    expect(await screen.findByRole('button', {name: 'Call Reza Ahmadi'})).toBeOnTheScreen();
  });

  it('offers the urgent services for a query that states only urgency', async () => {
    await renderSearch('شبانه روزی');

    expect(await screen.findByRole('button', {name: /^Locksmith/})).toBeOnTheScreen();
  });
});

describe('names', () => {
  it('shows the providers after the first page', async () => {
    await renderSearch('احمدی', TWELVE_NAMESAKES);

    await pressControl('Show more');

    await waitFor(() => expect(getListedNames()).toHaveLength(12));
  });

  it('does not attribute the first page to the cache when the second fails', async () => {
    await renderSearch('احمدی', TWELVE_NAMESAKES);
    await screen.findByRole('button', {name: 'Show more'});
    jest.mocked(fetchProvidersByName).mockRejectedValue(new AppError('unreachable', 'Timeout'));

    await pressControl('Show more');

    await screen.findByRole('button', {name: 'Retry'});
    expect(screen.queryByText(/Names come only from lists/)).toBeNull();
  });

  it.each([
    ['زیبا', 'زیبا کریمی', 'Specialists with this name'],
    ['نجاری', 'رضا نجاری', 'Categories'],
  ])('for %s and the provider %s, the first section is "%s"', async (query, displayName, title) => {
    await renderSearch(query, [{displayName}]);

    await screen.findByText('Specialists with this name');

    expect(getSectionTitles()[0]).toBe(title);
  });
});

describe('the query', () => {
  it('with a hazard offers the emergency number offline', async () => {
    const {device} = await renderSearch('I smell gas', [], {isOnline: false});

    await pressControl('Gas emergency 194');

    expect(device.getState().dialedNumbers).toEqual(['194']);
  });

  it('without a match leads to all categories', async () => {
    await renderSearch('zzzz');
    await screen.findByText('No match — try another word');

    await pressControl('Browse categories');

    expect(await screen.findByRole('heading', {name: 'All categories'})).toBeOnTheScreen();
  });

  it('of one character shows suggestions', async () => {
    await renderSearch('r');

    expect(screen.getByText('Say it your way')).toBeOnTheScreen();
  });

  it('of 61 characters is rejected', async () => {
    await renderSearch('a'.repeat(61));

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 60 characters');
  });

  it('joins the history after a call from its results', async () => {
    await renderSearch('plumber');
    await pressControl('Call Reza Ahmadi');

    await pressControl('Clear');

    expect(await screen.findByRole('button', {name: 'plumber'})).toBeOnTheScreen();
  });
});

describe('with the backend', () => {
  async function launchAndSearch(query: string) {
    const app = await createAppWithProvider();
    await app.launchApp();
    await enterQuery(query);
    return app;
  }

  it('opens a provider found by name', async () => {
    await launchAndSearch('ahmadi');

    await pressControl(/^(?!Call).*Reza Ahmadi/);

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

  it('says offline that names also come from opened pages', async () => {
    const app = await launchAndSearch('ahmadi');
    await pressControl(/^Reza Ahmadi/);
    await screen.findByText('Direct number, no middleman');
    await app.restartApp({isOnline: false});

    await enterQuery('reza');

    await screen.findByText('Reza Ahmadi');
    expect(await screen.findByText(/^Could not connect/)).toHaveTextContent(/lists and pages/);
  });

  it('does not report a name as unmatched when the server could not be asked', async () => {
    const app = await launchAndSearch('ahmadi');
    await app.restartApp({isOnline: false});

    await enterQuery('tahmasebi');

    expect(await screen.findByText('No match on this phone')).toBeOnTheScreen();
  });

  it('keeps a query that led to a result across a restart', async () => {
    const app = await launchAndSearch('water heter');
    await pressControl(/^Wall water heater repair/);
    await app.restartApp();

    await pressControl('Search');

    expect(await screen.findByRole('button', {name: 'water heter'})).toBeOnTheScreen();
  });
});
