import Geolocation from '@react-native-community/geolocation';
import {stubFixes} from '../../test/native/geolocation';
import {createLocationService} from './location';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const TEHRAN = {latitude: 35.7, longitude: 51.4, accuracy: 20};
const KARAJ = {latitude: 35.8, longitude: 51, accuracy: 20};

/** Selects a source and applies the default options as the library's Android module does. */
function stubPositionSources({cached, network, gps}) {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError, options) => {
    if (!Geolocation.setRNConfiguration.mock.lastCall?.[0].skipPermissionRequests) {
      return onError({code: 1, message: "The library's own prompt was denied"});
    }
    const {enableHighAccuracy, maximumAge = Infinity, timeout = 600_000} = options;
    const currentCoords = enableHighAccuracy ? gps : network;
    const coords = cached?.ageMs < maximumAge ? cached : currentCoords;
    return coords
      ? onSuccess({coords, timestamp: Date.now()})
      : onError({code: 3, message: `No fix in ${timeout} ms`});
  });
}

it.each([
  ['network positioning before GPS', {network: TEHRAN, gps: KARAJ}],
  ['GPS when network positioning fails', {gps: TEHRAN}],
  ['a position that is 4 minutes old', {cached: {...TEHRAN, ageMs: 240_000}, network: KARAJ}],
  ['a new position after 6 minutes', {cached: {...KARAJ, ageMs: 360_000}, network: TEHRAN}],
])('uses %s', async (_label, sources) => {
  stubPositionSources(sources);

  expect(await createLocationService().getPosition()).toEqual({lat: 35.7, lng: 51.4});
});

it('rejects when no source has a position within its 15 s timeout', async () => {
  stubPositionSources({});

  await expect(createLocationService().getPosition()).rejects.toThrow(
    'getCurrentPosition failed with code 3: No fix in 15000 ms',
  );
});

describe('getPrecisePosition', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    ['network positioning within the limit', {network: {...TEHRAN, accuracy: 50}, gps: KARAJ}],
    ['GPS when network positioning is coarse', {network: {...KARAJ, accuracy: 51}, gps: TEHRAN}],
    ['a new position after a minute', {cached: {...KARAJ, ageMs: 60_000}, network: TEHRAN}],
  ])('uses %s', async (_label, sources) => {
    stubPositionSources(sources);

    expect(await createLocationService().getPrecisePosition(50)).toEqual({lat: 35.7, lng: 51.4});
  });

  it('waits for GPS to converge', async () => {
    stubFixes([
      {...KARAJ, accuracy: 2000},
      {...KARAJ, accuracy: 300},
      {...KARAJ, accuracy: 80},
      TEHRAN,
    ]);

    const position = createLocationService().getPrecisePosition(50);
    jest.runAllTimersAsync();

    expect(await position).toEqual({lat: 35.7, lng: 51.4});
  });

  it('rejects when every source is coarse', async () => {
    stubPositionSources({network: {...TEHRAN, accuracy: 2000}, gps: {...TEHRAN, accuracy: 80}});

    const position = createLocationService().getPrecisePosition(50);
    jest.runAllTimersAsync();

    await expect(position).rejects.toThrow('accuracy must be at most 50 m; received 80');
  });
});
