import {AppError} from '@havali/domain';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {fillField, pressControl} from '../../../test/app/testApp';
import {createUserFixture} from '../../../test/support/fixtures';
import {updateProviderDraft, useProviderDraftStore} from '../../store/providerDraftStore';
import {ProviderWizardScreen} from './ProviderWizardScreen';

const COMPLETE_VALUES = {
  categoryIds: ['faucet-installation'],
  baseDistrictId: 'vanak',
  districts: ['all'],
  description: 'I have installed faucets for 18 years.',
  photoKey: 'profile/photo',
  identityFileKey: 'identity/card',
};

/** Opens the wizard on a draft at `step`. Fields that `values` omits have their defaults. */
async function renderWizard(step, values = {}, deviceState = {}, callables = {}) {
  const {device, navigation} = renderComponent(<></>, {
    user: createUserFixture({phone: '09351112233'}),
    screens: {ProviderWizard: ProviderWizardScreen},
    deviceState,
    callables,
  });
  updateProviderDraft({step, values});
  await act(async () => navigation.navigate('ProviderWizard'));
  return device;
}

afterEach(() => jest.useRealTimers());

describe('steps', () => {
  it('requires a skill', async () => {
    await renderWizard('skills');

    await pressControl('Continue');

    expect(await screen.findByText('Choose at least 1')).toBeOnTheScreen();
  });

  it('selects a skill from a misspelled search', async () => {
    await renderWizard('skills');
    await fillField('Search skills', 'water heter');

    await pressControl('Wall water heater repair', 'checkbox');

    expect(await screen.findByText('1 of 5 skills')).toBeOnTheScreen();
  });

  it('selects the five skills of a preset', async () => {
    await renderWizard('skills');

    await pressControl('General plumber');

    expect(screen.getAllByRole('button', {name: /^Remove/})).toHaveLength(5);
  });

  it('keeps the presets above the list when its first skill is checked', async () => {
    await renderWizard('skills');
    await pressControl('Plumbing');

    await pressControl('Faucet installation', 'checkbox');

    expect(screen.getByRole('button', {name: 'General plumber'})).toBeOnTheScreen();
  });

  it('offers the presets again when the last skill is removed', async () => {
    await renderWizard('skills', {categoryIds: ['faucet-installation']});

    await pressControl(/^Remove/);

    expect(screen.getByRole('button', {name: 'General plumber'})).toBeOnTheScreen();
  });

  it('rejects a sixth skill', async () => {
    await renderWizard('skills', {categoryIds: ['s1', 's2', 's3', 's4', 's5']});
    await fillField('Search skills', 'faucet');

    await pressControl('Faucet installation', 'checkbox');

    expect(
      await screen.findByText('You can choose up to 5 skills. Remove one first.'),
    ).toBeOnTheScreen();
  });

  it('clears the districts when the city changes', async () => {
    await renderWizard('city', {baseDistrictId: 'vanak', districts: ['zone-3']});

    await pressControl('Karaj', 'radio');

    expect(useProviderDraftStore.getState().values).toMatchObject({
      cityId: 'karaj',
      baseDistrictId: '',
      districts: [],
    });
  });

  it('removes an error once the field is valid', async () => {
    await renderWizard('about', {description: 'Too short'});
    await pressControl('Continue');
    await screen.findByText('Write at least 30 characters');

    await fillField('About your work', 'I have installed faucets for 18 years.');

    await waitFor(() =>
      expect(screen.queryByText('Write at least 30 characters')).not.toBeOnTheScreen(),
    );
  });

  it('defaults the contact number to the sign-in number', async () => {
    await renderWizard('contact');

    expect(await screen.findByLabelText('Contact number')).toHaveDisplayValue('09351112233');
  });

  it.each(['contact', 'summary'])('says on the %s step that the number is public', async step => {
    await renderWizard(step);

    expect(screen.getByText(/^Your contact number will be public/)).toBeOnTheScreen();
  });

  it("opens the previous step with Android's back button", async () => {
    await renderWizard('contact');
    await screen.findByText('Step 6 of 7');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByText('Step 5 of 7')).toBeOnTheScreen();
  });
});

describe('position in Karaj', () => {
  const KARAJ_VALUES = {cityId: 'karaj', baseDistrictId: 'azimiyeh'};

  it('explains that a provider without a position sorts last', async () => {
    await renderWizard('districts', KARAJ_VALUES);

    expect(await screen.findByText(/^Without a location, you come last/)).toBeOnTheScreen();
  });

  it('stores only the rounded position', async () => {
    await renderWizard('districts', KARAJ_VALUES, {position: {lat: 35.83123, lng: 51.00399}});

    await pressControl(/^Where I am now/, 'radio');

    await screen.findByText('My saved location');
    expect(useProviderDraftStore.getState().values.position).toEqual({lat: 35.83, lng: 51.005});
  });

  it('offers the settings when location is blocked', async () => {
    await renderWizard('districts', KARAJ_VALUES, {locationPermission: 'blocked'});

    await pressControl(/^Where I am now/, 'radio');

    expect(await screen.findByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
  });
});

describe('photo', () => {
  it('opens the settings when the camera is blocked', async () => {
    const device = await renderWizard('photo', {}, {imagePickStatus: 'blocked'});
    await pressControl('Camera');

    await pressControl('Open settings');

    expect(device.getState().settingsOpenCount).toBe(1);
  });

  it('disables uploads offline, with a message', async () => {
    await renderWizard('photo', {}, {isOnline: false});

    expect(
      screen.getByText(/^You are offline. Connect to the internet to upload/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Camera'})).toBeDisabled();
  });
});

describe('summary', () => {
  it('returns to the summary after a correction', async () => {
    await renderWizard('summary', COMPLETE_VALUES);
    await pressControl(/^Skills/);

    await pressControl('Continue');

    expect(await screen.findByText('Is everything right?')).toBeOnTheScreen();
  });

  it('disables sending for the second tap of a double tap on Continue', async () => {
    await renderWizard('contact', COMPLETE_VALUES);
    jest.useFakeTimers();

    await act(async () => fireEvent.press(screen.getByRole('button', {name: 'Continue'})));

    expect(screen.getByRole('button', {name: 'Send for review'})).toBeDisabled();
  });

  it('disables sending when the phone goes offline', async () => {
    const device = await renderWizard('summary', COMPLETE_VALUES);
    await screen.findByRole('button', {name: 'Send for review', disabled: false});

    await act(async () => device.setState({isOnline: false}));

    expect(screen.getByText(/^You are offline. Your answers are saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Send for review'})).toBeDisabled();
  });

  it('says that a correction was not stored after an admin has decided', async () => {
    const registerProvider = () => Promise.reject(new AppError('providerExists', 'Refused'));
    await renderWizard('summary', COMPLETE_VALUES, {}, {registerProvider});

    await pressControl('Send for review');

    expect(await screen.findByText(/so these changes were not saved/)).toBeOnTheScreen();
  });
});
