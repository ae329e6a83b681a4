import {type Coordinates, MINUTE_MS, SECOND_MS} from '@havali/domain';
import Geolocation, {type GeolocationOptions} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {check, PERMISSIONS, requestMultiple} from 'react-native-permissions';
import type {LocationService} from '../services/device';
import type {PermissionStatus} from '../services/deviceTypes';
import {convertPermissionStatus} from './permissions';

const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;
const {LOCATION_WHEN_IN_USE} = PERMISSIONS.IOS;

// Android lets the user grant approximate access only, which is enough to sort by distance.
const REQUIRED_PERMISSION = Platform.OS === 'ios' ? LOCATION_WHEN_IN_USE : ACCESS_COARSE_LOCATION;
const OPTIONAL_PERMISSIONS = Platform.OS === 'ios' ? [] : [ACCESS_FINE_LOCATION];

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;
const MAX_PRECISE_POSITION_AGE_MS = 10 * SECOND_MS;

async function hasPermission(): Promise<boolean> {
  return convertPermissionStatus(await check(REQUIRED_PERMISSION)) === 'granted';
}

async function requestPermission(): Promise<PermissionStatus> {
  const statuses = await requestMultiple([REQUIRED_PERMISSION, ...OPTIONAL_PERMISSIONS]);
  return convertPermissionStatus(statuses[REQUIRED_PERMISSION]);
}

function readPosition(options: GeolocationOptions, maxErrorMeters: number): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({coords: {latitude, longitude, accuracy}}) =>
        accuracy > maxErrorMeters
          ? reject(new Error(`accuracy must be at most ${maxErrorMeters} m; received ${accuracy}`))
          : resolve({lat: latitude, lng: longitude}),
      ({code, message}) =>
        reject(new Error(`getCurrentPosition failed with code ${code}: ${message}`)),
      {timeout: POSITION_TIMEOUT_MS, ...options},
    );
  });
}

/** Network positioning needs a connection. GPS does not, but is slow and needs precise access. */
function readNetworkOrGpsPosition(
  maximumAge: number,
  maxErrorMeters = Infinity,
): Promise<Coordinates> {
  return readPosition({maximumAge, enableHighAccuracy: false}, maxErrorMeters).catch(() =>
    readPosition({maximumAge, enableHighAccuracy: true}, maxErrorMeters),
  );
}

export function createLocationService(): LocationService {
  // The library would otherwise ask for precise access again on every call.
  Geolocation.setRNConfiguration({skipPermissionRequests: true});
  return {
    hasPermission,
    requestPermission,
    getPosition: () => readNetworkOrGpsPosition(MAX_POSITION_AGE_MS),
    getPrecisePosition: maxErrorMeters =>
      readNetworkOrGpsPosition(MAX_PRECISE_POSITION_AGE_MS, maxErrorMeters),
  };
}
