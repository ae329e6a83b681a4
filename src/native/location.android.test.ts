import {check} from 'react-native-permissions';
import {stubFixes} from '../../test/native/geolocation';
import {stubPermissionPrompt} from '../../test/native/permissions';
import {createLocationService} from './location';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const APPROXIMATE = 'android.permission.ACCESS_COARSE_LOCATION';
const PRECISE = 'android.permission.ACCESS_FINE_LOCATION';

it('has permission after the user grants approximate access only', async () => {
  stubPermissionPrompt({[APPROXIMATE]: 'granted', [PRECISE]: 'denied'});
  const location = createLocationService();

  expect(await location.requestPermission()).toBe('granted');
  expect(await location.hasPermission()).toBe(true);
});

it('also requests precise access, which GPS needs', async () => {
  stubPermissionPrompt({[APPROXIMATE]: 'granted', [PRECISE]: 'granted'});

  await createLocationService().requestPermission();

  expect(await check(PRECISE)).toBe('granted');
});

it('does not prompt in hasPermission', async () => {
  stubPermissionPrompt({[APPROXIMATE]: 'granted'});

  expect(await createLocationService().hasPermission()).toBe(false);
});

it("accepts a new fix when the phone's clock is an hour ahead of satellite time", async () => {
  stubFixes([{latitude: 35.7, longitude: 51.4, accuracy: 20, ageMs: 3_600_000}]);

  expect(await createLocationService().getPrecisePosition(50)).toEqual({lat: 35.7, lng: 51.4});
});
