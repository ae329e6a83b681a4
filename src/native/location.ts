import {type Coordinates, MINUTE_MS, SECOND_MS} from '@havali/domain';
import Geolocation, {
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import pRetry from 'p-retry';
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
const GPS_RETRY_OPTIONS = {
  retries: 8,
  factor: 1,
  minTimeout: SECOND_MS,
  maxRetryTime: POSITION_TIMEOUT_MS,
};

interface FixLimits {
  maxAgeMs: number;
  maxErrorMeters: number;
}

class InvalidFixError extends Error {}

async function hasPermission(): Promise<boolean> {
  return convertPermissionStatus(await check(REQUIRED_PERMISSION)) === 'granted';
}

async function requestPermission(): Promise<PermissionStatus> {
  const statuses = await requestMultiple([REQUIRED_PERMISSION, ...OPTIONAL_PERMISSIONS]);
  return convertPermissionStatus(statuses[REQUIRED_PERMISSION]);
}

function requestFix(options: GeolocationOptions): Promise<GeolocationResponse> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      resolve,
      ({code, message}) =>
        reject(new Error(`getCurrentPosition failed with code ${code}: ${message}`)),
      {timeout: POSITION_TIMEOUT_MS, ...options},
    );
  });
}

function validateFix(
  {coords, timestamp}: GeolocationResponse,
  {maxAgeMs, maxErrorMeters}: FixLimits,
): Coordinates {
  if (coords.accuracy > maxErrorMeters) {
    throw new InvalidFixError(
      `accuracy must be at most ${maxErrorMeters} m; received ${coords.accuracy}`,
    );
  }
  // On iOS the library returns the system's cached fix at any age. On Android it applies
  // `maximumAge` itself, and `timestamp` can be satellite time, which a wrong clock would reject.
  const ageMs = Date.now() - timestamp;
  if (Platform.OS === 'ios' && ageMs > maxAgeMs) {
    throw new InvalidFixError(`The fix must be at most ${maxAgeMs} ms old; its age is ${ageMs} ms`);
  }
  return {lat: coords.latitude, lng: coords.longitude};
}

/** A request ends with its first fix, whatever its accuracy, so this repeats it while GPS converges. */
function readGpsPosition(limits: FixLimits): Promise<Coordinates> {
  return pRetry(
    async attemptNumber => {
      const maximumAge = attemptNumber === 1 ? limits.maxAgeMs : 0;
      return validateFix(await requestFix({maximumAge, enableHighAccuracy: true}), limits);
    },
    {...GPS_RETRY_OPTIONS, shouldRetry: error => error instanceof InvalidFixError},
  );
}

/** Network positioning needs a connection. GPS does not, but is slow and needs precise access. */
function readPosition(limits: FixLimits): Promise<Coordinates> {
  return requestFix({maximumAge: limits.maxAgeMs, enableHighAccuracy: false})
    .then(fix => validateFix(fix, limits))
    .catch(() => readGpsPosition(limits));
}

export function createLocationService(): LocationService {
  // The library would otherwise ask for precise access again on every call.
  Geolocation.setRNConfiguration({skipPermissionRequests: true});
  return {
    hasPermission,
    requestPermission,
    getPosition: () => readPosition({maxAgeMs: MAX_POSITION_AGE_MS, maxErrorMeters: Infinity}),
    getPrecisePosition: maxErrorMeters =>
      readPosition({maxAgeMs: MAX_PRECISE_POSITION_AGE_MS, maxErrorMeters}),
  };
}
