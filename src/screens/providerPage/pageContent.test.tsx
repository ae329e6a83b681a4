import {DAY_MS, getZoneAreaId} from '@havali/domain';
import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {cacheProviderPage} from '../../../test/app/cachedProviderPage';
import {renderComponent} from '../../../test/app/renderComponent';
import {createProviderFixture, createUserFixture} from '../../../test/support/fixtures';
import {updateSession} from '../../store/sessionStore';
import {recordProviderAnswer} from '../../sync/providers/providerRecords';
import {ProviderPageScreen} from './ProviderPageScreen';

const PROVIDER_ID = 'provider-1';
const PRICE = {skillId: 'faucet-installation', amountToman: 300_000, unit: 'visit'};

async function renderCachedPage(overrides = {}, user = undefined) {
  const app = renderComponent(<ProviderPageScreen route={{params: {providerId: PROVIDER_ID}}} />, {
    user,
  });
  await cacheProviderPage(app.sync, createProviderFixture({id: PROVIDER_ID, ...overrides}));
  await screen.findByRole('heading', {name: 'Reviews'});
  return app;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', {name}));
}

it('has no empty section for a profile without optional fields', async () => {
  await renderCachedPage();

  expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
    'Reza Ahmadi',
    'Contact and service area',
    'Reviews',
  ]);
});

it.each([
  [{experienceYearCount: 15}, '15 yrs'],
  [{warrantyMonthCount: 12}, '12 mos'],
  [{gender: 'female'}, 'Female specialist'],
])("shows %j as the provider's own statement", async (fields, expectedText) => {
  await renderCachedPage(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText(/Stated by the specialist$/)).toBeOnTheScreen();
});

it("shows prices as the provider's own statement, and their shared month once", async () => {
  const price = {...PRICE, statedAt: Date.now()};
  await renderCachedPage({
    prices: [price, {...price, skillId: 'cabinet-repair', amountToman: 400_000}],
  });

  expect(screen.getByText('From 300,000 toman per visit')).toBeOnTheScreen();
  expect(screen.getByText(/Stated by the specialist.*, \w+ \d{4}$/)).toBeOnTheScreen();
  expect(screen.queryByText(/^As of/)).toBeNull();
});

it("states the month of a price that differs from the heading's", async () => {
  const olderPrice = {...PRICE, skillId: 'cabinet-repair', statedAt: Date.now() - 60 * DAY_MS};
  await renderCachedPage({prices: [{...PRICE, statedAt: Date.now()}, olderPrice]});

  expect(screen.getByText(/^As of \w+ \d{4}$/)).toBeOnTheScreen();
});

it('warns about a price that is more than six months old', async () => {
  await renderCachedPage({prices: [{...PRICE, statedAt: Date.now() - 200 * DAY_MS}]});

  expect(screen.getByText(/it has probably changed$/)).toBeOnTheScreen();
});

describe('a license badge', () => {
  const license = {id: 'license-1', type: 'criminalRecord', title: 'Clearance of 1405'};

  it('explains what its document proves', async () => {
    await renderCachedPage({licenses: [{...license, status: 'Approved'}]});

    await pressButton('Police clearance');

    expect(await screen.findByText(/only the day on which it was issued/)).toBeOnTheScreen();
  });

  it('is absent while the license is Pending', async () => {
    await renderCachedPage({licenses: [{...license, status: 'Pending'}]});

    expect(screen.queryByText('Police clearance')).toBeNull();
  });
});

it.each([
  ['Approved', 'Confirmed'],
  ['Pending', 'Not checked yet'],
])('labels a license with status %s as "%s"', async (status, expectedLabel) => {
  await renderCachedPage({licenses: [{id: 'license-1', type: 'trade', title: 'Union', status}]});

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('shows "New" instead of a rating when there are no reviews', async () => {
  await renderCachedPage();

  expect(screen.getByText('New')).toBeOnTheScreen();
});

it('shows that a provider is away', async () => {
  await renderCachedPage({isAway: true});

  expect(screen.getByText('Away for now')).toBeOnTheScreen();
});

it.each([
  [false, 1],
  [true, 0],
])('with isAway %s has %i rows about night calls', async (isAway, expectedRowCount) => {
  await renderCachedPage({isAway, acceptsNightCalls: true});

  expect(screen.queryAllByText('Takes urgent calls at night')).toHaveLength(expectedRowCount);
});

it('explains the identity badge', async () => {
  await renderCachedPage();

  await pressButton('Identity verified');

  expect(await screen.findByText(/has seen this person’s identity document/)).toBeOnTheScreen();
});

it('lists more than 8 service areas only after their row is expanded', async () => {
  const districts = Array.from({length: 9}, (_, index) => getZoneAreaId(index + 1));
  await renderCachedPage({districts});

  await pressButton(/Works in 9 areas$/);

  expect(screen.getByText(/^Zone 1, .*, Zone 9$/)).toBeOnTheScreen();
});

it('warns about a provider in another city', async () => {
  await renderCachedPage({cityId: 'karaj'});

  expect(screen.getByText('This specialist works in Karaj, not in Tehran.')).toBeOnTheScreen();
});

it('has no city warning for a provider in the selected city', async () => {
  await renderCachedPage({cityId: 'tehran'});

  expect(screen.queryByText(/^This specialist works in/)).toBeNull();
});

it.each(['Call', /Direct number/])('dials the provider from the button %s', async buttonName => {
  const {device} = await renderCachedPage();

  await pressButton(buttonName);

  expect(device.getState().dialedNumbers).toEqual(['09123456789']);
});

it('shares the name, skill, number and link', async () => {
  const {device} = await renderCachedPage();

  await pressButton('Share');

  expect(device.getState().sharedTexts).toEqual([
    'Reza Ahmadi\nFaucet installation\n09123456789\nMore on Havali:\nhttp://127.0.0.1:5001/demo-havali/europe-west3/pages/provider/provider-1',
  ]);
});

it('rejects a 101st saved provider', async () => {
  const savedProviderIds = Array.from({length: 100}, (_, index) => `saved-${index}`);
  await renderCachedPage({}, createUserFixture({savedProviderIds}));

  await pressButton('Save specialist');

  expect(await screen.findByText(/^You can save up to 100 specialists/)).toBeOnTheScreen();
});

it.each([
  [false, 'Find someone else'],
  [true, 'Dashboard'],
])('for an unlisted provider and isProviderMode %s offers "%s"', async (isProviderMode, name) => {
  const {sync} = await renderCachedPage({}, createUserFixture({providerId: 'provider-2'}));
  updateSession({isProviderMode});

  recordProviderAnswer(sync, PROVIDER_ID, null);

  expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
});

it('adds the name to the header once the cover has scrolled away', async () => {
  await renderCachedPage();
  const size = {width: 390, height: 800};

  fireEvent.scroll(screen.getByText('Reza Ahmadi'), {
    nativeEvent: {contentOffset: {x: 0, y: 200}, contentSize: size, layoutMeasurement: size},
  });

  expect(screen.getAllByText('Reza Ahmadi')).toHaveLength(2);
});
