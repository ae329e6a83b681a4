import {NO_LISTING_FILTERS, createListingEntry} from '@havali/domain';
import {fireEvent, screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createProviderFixture} from '../../../test/support/fixtures';
import {FilterSheet} from './FilterSheet';

const TRADE_LICENSES = [{id: 'l1', type: 'trade', title: 'Plumbing', status: 'Approved'}];
const VOCATIONAL_LICENSE = {id: 'l2', type: 'vocational', title: 'Welding', status: 'Approved'};
const ENTRIES = [
  {gender: 'female', licenses: TRADE_LICENSES},
  {gender: 'female'},
  {gender: 'male', licenses: [...TRADE_LICENSES, VOCATIONAL_LICENSE], districts: ['vanak']},
].map(fields => createListingEntry(createProviderFixture(fields)));

function renderSheet(overrides) {
  const filters = {...NO_LISTING_FILTERS, ...overrides};
  const onChangeFilters = jest.fn();
  renderComponent(
    <FilterSheet
      groupId="plumbing"
      entries={ENTRIES}
      filters={filters}
      onChangeFilters={onChangeFilters}
      onClose={jest.fn()}
    />,
  );
  return onChangeFilters;
}

it('counts a license type within the other filters', async () => {
  renderSheet({gender: 'female'});

  expect(await screen.findByRole('checkbox', {name: 'Trade license (1)'})).toBeOnTheScreen();
});

it('counts a skill within the other filters', async () => {
  renderSheet({gender: 'female'});

  fireEvent.press(await screen.findByRole('button', {name: /^Service/}));

  expect(await screen.findByRole('radio', {name: 'Faucet installation, 2'})).toBeOnTheScreen();
});

it('states the length of the list on its button', async () => {
  renderSheet({licenseTypes: ['trade']});

  expect(await screen.findByRole('button', {name: 'Show 2 specialists'})).toBeOnTheScreen();
});

it('adds a license type to those already chosen', async () => {
  const onChangeFilters = renderSheet({licenseTypes: ['trade']});

  fireEvent.press(await screen.findByRole('checkbox', {name: 'Vocational certificate (1)'}));

  expect(onChangeFilters.mock.calls).toMatchObject([[{licenseTypes: ['trade', 'vocational']}]]);
});

it('disables a choice that matches nobody', async () => {
  renderSheet({gender: 'female'});

  expect(await screen.findByRole('checkbox', {name: 'Vocational certificate'})).toBeDisabled();
});

it('keeps a selected choice that matches nobody enabled', async () => {
  renderSheet({gender: 'female', licenseTypes: ['vocational']});

  expect(await screen.findByRole('checkbox', {name: 'Vocational certificate'})).toBeEnabled();
});

describe('the district picker', () => {
  it.each([
    ['button', 'Zone 1, 1'],
    ['button', 'Zone 3, 2'],
    ['radio', 'All of Tehran, 2'],
  ])('has the %s "%s", counted within the other filters', async (role, name) => {
    renderSheet({licenseTypes: ['trade']});

    fireEvent.press(await screen.findByRole('button', {name: /^District/}));

    expect(await screen.findByRole(role, {name})).toBeOnTheScreen();
  });

  it('counts a district that a search finds', async () => {
    renderSheet({});
    fireEvent.press(await screen.findByRole('button', {name: /^District/}));

    fireEvent.changeText(await screen.findByLabelText('Search districts'), 'tajrish');

    expect(await screen.findByRole('radio', {name: 'Tajrish, Zone 1, 2'})).toBeOnTheScreen();
  });
});
