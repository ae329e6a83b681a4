import {screen} from '@testing-library/react-native';
import {launchWithRegisteredPhone, signInBySms} from '../../../test/app/account';
import {
  createTestApp,
  expectStoredDocuments,
  fillField,
  pressControl,
} from '../../../test/app/testApp';

async function launchWithTypedCity(cityName: string) {
  await createTestApp({}, {cityId: null, language: 'en'}).launchApp();
  await pressControl('Request my city');
  await fillField('Your city', cityName);
}

it('refuses a request without a city', async () => {
  await launchWithTypedCity(' ');

  await pressControl('Send request');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
});

it('offers a city that is already served', async () => {
  await launchWithTypedCity('كرج');

  await pressControl(/^Choose .?Karaj/);

  expect(await screen.findByRole('button', {name: /Karaj.*change city/i})).toBeOnTheScreen();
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
