import Geolocation from '@react-native-community/geolocation';
import {check, requestMultiple} from 'react-native-permissions';
import {createLocationService} from './location';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

describe('location permission', () => {
  it.each([
    ['granted', true],
    ['denied', false],
    ['blocked', false],
  ])('answers hasPermission for the status %s with %s', async (status, expected) => {
    check.mockResolvedValue(status);

    expect(await createLocationService().hasPermission()).toBe(expected);
  });

  it.each([
    ['precise access', 'granted', 'granted', 'granted'],
    ['approximate access', 'granted', 'granted', 'denied'],
    ['a denial', 'denied', 'denied', 'denied'],
    ['a permanent denial', 'blocked', 'blocked', 'blocked'],
    ['missing location services', 'blocked', 'unavailable', 'unavailable'],
  ])('reports %s as %s', async (_label, expected, approximateStatus, preciseStatus) => {
    requestMultiple.mockResolvedValue({
      'android.permission.ACCESS_COARSE_LOCATION': approximateStatus,
      'android.permission.ACCESS_FINE_LOCATION': preciseStatus,
      'ios.permission.LOCATION_WHEN_IN_USE': approximateStatus,
    });

    expect(await createLocationService().requestPermission()).toBe(expected);
  });

  it("turns off the geolocation library's own prompts", () => {
    createLocationService();

    expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith({skipPermissionRequests: true});
  });
});

describe('getPosition', () => {
  it('returns the coordinates', async () => {
    Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
      onSuccess({coords: {latitude: 35.7, longitude: 51.4}}),
    );

    expect(await createLocationService().getPosition()).toEqual({lat: 35.7, lng: 51.4});
  });

  it('uses GPS after network positioning times out', async () => {
    Geolocation.getCurrentPosition
      .mockImplementationOnce((_onSuccess, onError) => onError({code: 3, message: 'Timed out'}))
      .mockImplementationOnce(onSuccess => onSuccess({coords: {latitude: 35.8, longitude: 51}}));

    expect(await createLocationService().getPosition()).toEqual({lat: 35.8, lng: 51});
    expect(Geolocation.getCurrentPosition.mock.lastCall[2].enableHighAccuracy).toBe(true);
  });

  it('rejects with the error code of the library', async () => {
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
      onError({code: 3, message: 'Location request timed out'}),
    );

    await expect(createLocationService().getPosition()).rejects.toThrow(
      'getCurrentPosition failed with code 3: Location request timed out',
    );
  });
});
