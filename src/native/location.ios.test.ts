import {stubFixes} from '../../test/native/geolocation';
import {stubPermissionPrompt} from '../../test/native/permissions';
import {createLocationService} from './location';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';

it('has permission after the user grants access while the app is in use', async () => {
  stubPermissionPrompt({[WHEN_IN_USE]: 'granted'});
  const location = createLocationService();

  await location.requestPermission();

  expect(await location.hasPermission()).toBe(true);
});

it('reports unavailable location services as blocked', async () => {
  stubPermissionPrompt({[WHEN_IN_USE]: 'unavailable'});

  expect(await createLocationService().requestPermission()).toBe('blocked');
});

it("skips the system's cached fix when it is an hour old", async () => {
  stubFixes([
    {latitude: 35.8, longitude: 51, accuracy: 5, ageMs: 3_600_000},
    {latitude: 35.7, longitude: 51.4, accuracy: 20},
  ]);

  expect(await createLocationService().getPrecisePosition(50)).toEqual({lat: 35.7, lng: 51.4});
});
