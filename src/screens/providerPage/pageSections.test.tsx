import {DAY_MS} from '@havali/domain';
import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createProviderFixture} from '../../../test/support/fixtures';
import {createPortfolioFixtures} from '../../../test/support/portfolioFixtures';
import {setFirestoreOnline} from '../../services/api/firestoreConnection';
import {getProviderPageQueryKey} from '../../sync/providers/providerPages';
import {GalleryGridScreen} from '../gallery/GalleryGridScreen';
import {ProviderPageScreen} from './ProviderPageScreen';

const PROVIDER_ID = 'provider-1';
const PRICE = {skillId: 'faucet-installation', amountToman: 300_000, unit: 'visit'};

/** Renders a page from the cache. */
async function renderPage(overrides = {}) {
  const provider = createProviderFixture({id: PROVIDER_ID, ...overrides});
  const portfolio = createPortfolioFixtures(PROVIDER_ID, Math.min(3, provider.portfolioCount));
  const app = renderComponent(<ProviderPageScreen route={{params: {providerId: PROVIDER_ID}}} />, {
    screens: {GalleryGrid: GalleryGridScreen},
  });
  await setFirestoreOnline(app.sync.services.firebase, false);
  app.sync.queryClient.setQueryData(getProviderPageQueryKey(PROVIDER_ID), {
    provider,
    content: {portfolio, reviews: []},
  });
  await screen.findByRole('heading', {name: 'Reviews'});
  return app;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', {name}));
}

it('has no empty section for a profile without optional fields', async () => {
  await renderPage();

  expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
    'Reza Ahmadi',
    'Contact and service area',
    'Reviews',
  ]);
});

it.each([
  [{prices: [{...PRICE, statedAt: Date.now()}]}, 'From 300,000 toman per visit'],
  [{experienceYearCount: 15}, '15 years'],
  [{warrantyMonthCount: 12}, '12 months'],
  [{gender: 'female'}, 'Female specialist'],
])("shows %j as the provider's own statement", async (fields, expectedText) => {
  await renderPage(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText(/Stated by the specialist$/)).toBeOnTheScreen();
});

it('warns about a price that is more than six months old', async () => {
  await renderPage({prices: [{...PRICE, statedAt: Date.now() - 200 * DAY_MS}]});

  expect(screen.getByText(/it has probably changed$/)).toBeOnTheScreen();
});

describe('a license badge', () => {
  const license = {id: 'license-1', type: 'criminalRecord', title: 'Clearance of 1405'};

  it('explains what its document proves', async () => {
    await renderPage({licenses: [{...license, status: 'Approved'}]});

    await pressButton('Criminal-record certificate');

    expect(await screen.findByText(/only the day on which it was issued/)).toBeOnTheScreen();
  });

  it('is absent while the license is Pending', async () => {
    await renderPage({licenses: [{...license, status: 'Pending'}]});

    expect(screen.queryByText('Criminal-record certificate')).toBeNull();
  });
});

it.each([
  ['karaj', 1],
  ['tehran', 0],
])('for a provider in %s shows %i notices about the city', async (cityId, expectedCount) => {
  await renderPage({cityId});

  expect(screen.queryAllByText(/^This specialist works in \w+, not in Tehran/)).toHaveLength(
    expectedCount,
  );
});

it('dials from the number row', async () => {
  const {device} = await renderPage();

  await pressButton(/Direct number/);

  expect(device.getState().dialedNumbers).toEqual(['09123456789']);
});

it('adds the name to the header once the cover has scrolled away', async () => {
  await renderPage();
  const size = {width: 390, height: 800};

  fireEvent.scroll(screen.getByText('Reza Ahmadi'), {
    nativeEvent: {contentOffset: {x: 0, y: 200}, contentSize: size, layoutMeasurement: size},
  });

  expect(screen.getAllByText('Reza Ahmadi')).toHaveLength(2);
});

it('keeps the loaded photos in the grid, with Retry, when the others cannot load', async () => {
  await renderPage({portfolioCount: 5});

  await pressButton('5 photos');

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  expect(screen.getAllByRole('button', {name: /^Job \d/})).toHaveLength(3);
});
