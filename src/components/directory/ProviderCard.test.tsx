import {CATEGORIES, DAY_MS, MINUTE_MS, createListingEntry} from '@havali/domain';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createProviderFixture} from '../../../test/support/fixtures';
import {updateClock} from '../../store/clockStore';
import {addRecentCall} from '../../store/contactStore';
import {THEMES} from '../../theme';
import {ProviderCard} from './ProviderCard';

const REPAIR_PRICE = {
  skillId: 'cabinet-repair',
  amountToman: 400_000,
  unit: 'visit',
  statedAt: Date.now(),
};
const MAKING_PRICE = {
  skillId: 'cabinet-making',
  amountToman: 9_000_000,
  unit: 'metre',
  statedAt: Date.now(),
};

async function renderCard(overrides, categoryId = 'cabinet-making') {
  const provider = createProviderFixture({
    id: 'provider-1',
    categoryIds: ['cabinet-repair', 'cabinet-making', 'sink-installation'],
    groupIds: ['carpentry', 'plumbing'],
    ...overrides,
  });
  const result = renderComponent(
    <ProviderCard
      entry={createListingEntry(provider)}
      category={CATEGORIES.find(({id}) => id === categoryId)}
    />,
  );
  await screen.findByText('Reza Ahmadi');
  return result;
}

describe('price', () => {
  it('is that of the listed skill, marked as the provider’s quote', async () => {
    await renderCard({prices: [REPAIR_PRICE, MAKING_PRICE]});

    expect(screen.getByText('Quotes from 9 million toman per metre')).toBeOnTheScreen();
  });

  it('names its skill in the list of a group', async () => {
    await renderCard({prices: [REPAIR_PRICE]}, 'carpentry');

    expect(screen.getByText('Cabinet repair:')).toBeOnTheScreen();
  });

  it('does not repeat the only skill of a provider', async () => {
    await renderCard({prices: [REPAIR_PRICE], categoryIds: ['cabinet-repair']}, 'carpentry');

    expect(screen.getAllByText(/Cabinet repair/)).toHaveLength(1);
  });

  it.each([
    ['of another skill', REPAIR_PRICE],
    ['six months old', {...MAKING_PRICE, statedAt: Date.now() - 184 * DAY_MS}],
  ])('is omitted when it is %s', async (_title, price) => {
    await renderCard({prices: [price]});

    expect(screen.queryByText(/toman/)).toBeNull();
  });
});

it.each([
  ['cabinet-making', 3],
  ['sink-installation', 0],
])('under %s shows %i work photos', async (categoryId, expectedCount) => {
  await renderCard({previewImageKeys: ['portfolio/a', 'portfolio/b', 'portfolio/c']}, categoryId);

  expect(screen.queryAllByTestId('work-photo')).toHaveLength(expectedCount);
});

it.each([
  ['trade', 'Approved', ['Trade license']],
  ['trade', 'Pending', []],
  ['other', 'Approved', ['Licensed']],
  ['criminalRecord', 'Approved', ['Police clearance']],
])('gives a %s license that is %s the badges %j', async (type, status, expectedLabels) => {
  await renderCard({licenses: [{id: 'l1', title: 'Carpentry', type, status}]});

  expect(
    screen.queryAllByText(/license|certificate|clearance/i).map(badge => badge.props.children),
  ).toEqual(expectedLabels);
});

it('names only the skills of the listed group', async () => {
  await renderCard({}, 'plumbing');

  expect(screen.queryByText(/Cabinet/)).toBeNull();
  expect(screen.getByText(/^Sink/)).toBeOnTheScreen();
});

it('shows the time since the last call', async () => {
  await renderCard({});

  addRecentCall({providerId: 'provider-1', calledAt: Date.now() - 5 * MINUTE_MS});
  updateClock();

  expect(await screen.findByText('You called 5 minutes ago')).toBeOnTheScreen();
});

describe('Call', () => {
  it.each([
    [false, 'primary'],
    [true, 'surface'],
  ])('with isAway %s has the %s background', async (isAway, colorName) => {
    await renderCard({isAway});

    expect(screen.getByRole('button', {name: 'Call Reza Ahmadi'})).toHaveStyle({
      backgroundColor: THEMES.light.colors[colorName],
    });
  });

  it('dials a provider who is away', async () => {
    const {device} = await renderCard({isAway: true});

    fireEvent.press(screen.getByRole('button', {name: 'Call Reza Ahmadi'}));

    await waitFor(() => expect(device.getState().dialedNumbers).toEqual(['09123456789']));
  });
});
