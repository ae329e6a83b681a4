import {stubPermissionPrompt} from '../../test/native/permissions';
import {createLocationService} from './location';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({setRNConfiguration: jest.fn()}));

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
