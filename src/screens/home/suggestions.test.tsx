import {screen, userEvent} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {renderHome} from '../../../test/app/renderHome';
import {createUserFixture} from '../../../test/support/fixtures';
import {setClockOffset} from '../../store/clockStore';
import {HomeScreen} from './HomeScreen';
import {SeasonalSuggestion} from './SeasonalSuggestion';

function setServerTime(time: string) {
  setClockOffset(Date.parse(time) - Date.now());
}

it.each([
  ['Pipes', 'plumbing'],
  ['Power', 'electrical'],
  ['Locks', 'locksmith'],
  ['Heating', 'heating'],
])('opens an urgent list from %s', async (label, categoryId) => {
  const {navigation} = renderHome([]);

  await userEvent.press(screen.getByRole('button', {name: `Urgent: ${label}`}));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ProviderList',
    params: {categoryId, isUrgent: true},
  });
});

it.each([
  ['2027-03-20T23:58+03:30', 'spring cleaning'],
  ['2027-03-21T00:01+03:30', 'garden planting'],
  ['2027-05-01', 'cooler service'],
  ['2027-06-01', 'split AC service'],
  ['2027-07-01', 'pest control'],
  ['2027-08-01', 'cooler repair'],
  ['2027-09-01', 'roof waterproofing'],
  ['2027-10-01', 'boiler service'],
  ['2027-11-01', 'heater installation'],
  ['2027-12-01', 'draught sealing'],
  ['2028-01-01', 'flue check'],
  ['2028-02-01', 'carpet cleaning'],
])('at %s suggests %s', async (time, expectedService) => {
  renderComponent(<SeasonalSuggestion />);

  setServerTime(time);

  expect(await screen.findByText(`This season: ${expectedService}`)).toBeOnTheScreen();
});

describe('the invitation for providers', () => {
  it('takes a guest through Sign-in to the wizard', async () => {
    const {navigation} = renderComponent(<HomeScreen />, {screens: {SignIn: () => null}});

    await userEvent.press(screen.getByText('Are you a specialist?'));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'SignIn',
      params: {nextRoute: {name: 'ProviderWizard'}},
    });
  });

  it('is absent for a provider', () => {
    renderComponent(<HomeScreen />, {user: createUserFixture({providerId: 'provider-1'})});

    expect(screen.queryByText('Are you a specialist?')).toBeNull();
  });
});
