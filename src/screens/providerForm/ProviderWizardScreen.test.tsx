import {act, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {launchCompletedWizard, launchWizardAt, openWizard} from '../../../test/app/providerWizard';
import {fillField, pressControl} from '../../../test/app/testApp';
import {useProviderDraftStore} from '../../store/providerDraftStore';

describe('steps', () => {
  it('requires a skill', async () => {
    await launchWizardAt('skills');

    await pressControl('Continue');

    expect(await screen.findByText('Choose at least 1')).toBeOnTheScreen();
  });

  it('selects a skill from a misspelled search', async () => {
    await launchWizardAt('skills');
    await fillField('Search skills', 'water heter');

    await pressControl('Wall water heater repair', 'checkbox');

    expect(await screen.findByText('1 of 5 skills')).toBeOnTheScreen();
  });

  it('rejects a sixth skill', async () => {
    await launchWizardAt('skills', {categoryIds: ['s1', 's2', 's3', 's4', 's5']});
    await fillField('Search skills', 'faucet');

    await pressControl('Faucet installation', 'checkbox');

    expect(
      await screen.findByText('You can choose up to 5 skills. Remove one first.'),
    ).toBeOnTheScreen();
  });

  it('clears the districts when the city changes', async () => {
    await launchWizardAt('city', {baseDistrictId: 'vanak', districts: ['zone-3']});

    await pressControl('Karaj', 'radio');

    expect(useProviderDraftStore.getState().values).toMatchObject({
      cityId: 'karaj',
      baseDistrictId: '',
      districts: [],
    });
  });

  it('removes an error once the field is valid', async () => {
    await launchWizardAt('about', {description: 'Too short'});
    await pressControl('Continue');
    await screen.findByText('Write at least 30 characters');

    await fillField('About your work', 'I have installed faucets for 18 years.');

    await waitFor(() =>
      expect(screen.queryByText('Write at least 30 characters')).not.toBeOnTheScreen(),
    );
  });

  it('defaults the contact number to the sign-in number', async () => {
    await launchWizardAt('contact');

    expect(await screen.findByLabelText('Contact number')).toHaveDisplayValue('09351112233');
  });

  it("opens the previous step with Android's back button", async () => {
    await launchWizardAt('contact');
    await screen.findByText('Step 6 of 7');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByText('Step 5 of 7')).toBeOnTheScreen();
  });
});

describe('position in Karaj', () => {
  const KARAJ_VALUES = {cityId: 'karaj', baseDistrictId: 'azimiyeh'};

  it('explains that a provider without a position sorts last', async () => {
    await launchWizardAt('districts', KARAJ_VALUES);

    expect(await screen.findByText(/^Without a location, you come last/)).toBeOnTheScreen();
  });

  it('stores only the rounded position', async () => {
    await launchWizardAt('districts', KARAJ_VALUES, {position: {lat: 35.83123, lng: 51.00399}});

    await pressControl(/^Where I am now/, 'radio');

    await screen.findByText('My saved location');
    expect(useProviderDraftStore.getState().values.position).toEqual({lat: 35.83, lng: 51.005});
  });

  it('offers the settings when location is blocked', async () => {
    await launchWizardAt('districts', KARAJ_VALUES, {locationPermission: 'blocked'});

    await pressControl(/^Where I am now/, 'radio');

    expect(await screen.findByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
  });
});

describe('draft', () => {
  it('restores the step and unconfirmed text after a restart', async () => {
    const app = await launchWizardAt('about');
    await fillField('About your work', 'Half a sent');

    await app.restartApp();
    await openWizard();

    expect(await screen.findByLabelText('About your work')).toHaveDisplayValue('Half a sent');
  });

  it('restores an uploaded photo after a restart', async () => {
    const app = await launchWizardAt('photo');
    await pressControl('Camera');
    await screen.findByText('Uploaded');

    await app.restartApp();
    await openWizard();

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });

  it('asks again for only the upload that has expired', async () => {
    const {backend, values} = await launchCompletedWizard();
    await backend.mergeDocument(`uploads/${values.photoKey.replace('/', ':')}`, {deleteAt: 1});
    await backend.runScheduledTasks();

    await pressControl('Send for review');

    expect(await screen.findByText(/Add this one again/)).toBeOnTheScreen();
    expect(useProviderDraftStore.getState()).toMatchObject({
      step: 'photo',
      values: {photoKey: '', identityFileKey: values.identityFileKey},
    });
  });
});

describe('summary', () => {
  it('returns to the summary after a correction', async () => {
    await launchCompletedWizard();
    await pressControl(/^Skills/);

    await pressControl('Continue');

    expect(await screen.findByText('Is everything right?')).toBeOnTheScreen();
  });

  it('disables sending offline', async () => {
    const app = await launchCompletedWizard();

    await app.updateDevice({isOnline: false});

    expect(await screen.findByText(/^You are offline. Your answers are saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Send for review'})).toBeDisabled();
  });

  it('opens the dashboard and erases the draft after registration', async () => {
    await launchCompletedWizard();

    await pressControl('Send for review');

    expect(await screen.findByText('We are checking your document')).toBeOnTheScreen();
    expect(useProviderDraftStore.getState()).toEqual({
      step: 'skills',
      values: null,
      valuesByCityId: {},
    });
  });
});

it('leaves the wizard when the account registers on another phone', async () => {
  const {backend, userId} = await launchWizardAt('skills');

  await backend.insertProvider({userId});

  expect(await screen.findByText('Your page is live in Tehran')).toBeOnTheScreen();
});
