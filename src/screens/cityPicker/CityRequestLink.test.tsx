import {screen} from '@testing-library/react-native';
import {launchWithRegisteredPhone, signInBySms} from '../../../test/app/account';
import {renderComponent} from '../../../test/app/renderComponent';
import {expectStoredDocuments, fillField, pressControl} from '../../../test/app/testApp';
import {useSettingsStore} from '../../store/settingsStore';
import {CityPickerScreen} from './CityPickerScreen';

async function renderWithTypedCity(cityName: string) {
  renderComponent(<CityPickerScreen />);
  await pressControl('Request my city');
  await fillField('Your city', cityName);
}

it('refuses a request without a city', async () => {
  await renderWithTypedCity(' ');

  await pressControl('Send request');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
});

it('selects a typed city that is already served', async () => {
  await renderWithTypedCity('كرج');

  await pressControl(/^Choose .?Karaj/);

  expect(useSettingsStore.getState().cityId).toBe('karaj');
});

it("stores a guest's request after sign-in", async () => {
  const app = await launchWithRegisteredPhone();
  await pressControl('Profile', 'tab');
  await pressControl('City, Tehran');
  await pressControl('Request my city');
  await fillField('Your city', 'Shiraz');
  await pressControl('Send request');

  await signInBySms(app);

  await screen.findByText(/^Sent ·/);
  await expectStoredDocuments(app, 'supportThreads', [
    {lastText: 'Hello, please bring Havali to my city: Shiraz', requestedCities: ['Shiraz']},
  ]);
});
