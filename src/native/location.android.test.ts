import {check} from 'react-native-permissions';
import {stubPermissionPrompt} from '../../test/native/permissions';
import {createLocationService} from './location';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({setRNConfiguration: jest.fn()}));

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
