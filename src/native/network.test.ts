import NetInfo from '@react-native-community/netinfo';
import {AppState, DeviceEventEmitter, NativeModules} from 'react-native';
import {createNetworkMonitor} from './network';

// Replaces only the native module, so that the library's own probing logic runs.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const WIFI = {type: 'wifi', isConnected: true};
const CELLULAR = {type: 'cellular', isConnected: true};
const NO_NETWORK = {type: 'none', isConnected: false};

function flushPromises() {
  return new Promise(setImmediate);
}

async function collectChanges(systemState) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(systemState);
  const changes = [];
  createNetworkMonitor().subscribe(isOnline => changes.push(isOnline));
  await NetInfo.fetch();
  await flushPromises();
  return changes;
}

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockReset().mockRejectedValue(new TypeError('Request failed'));
});

it.each([
  ['a network on which a probe would fail', true, WIFI],
  ["a network that fails Android's validation", true, {...WIFI, isInternetReachable: false}],
  ['a network of an unknown type', true, {type: 'unknown', isConnected: false}],
  ['the absence of a network', false, NO_NETWORK],
])('reports %s as isOnline %s', async (_label, expected, systemState) => {
  expect(await collectChanges(systemState)).toEqual([expected]);
});

it('sends no probe request', async () => {
  await collectChanges(WIFI);

  expect(fetch).not.toHaveBeenCalled();
});

it('reports the loss of the network, but not a change of its type', async () => {
  const changes = await collectChanges(WIFI);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', CELLULAR);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', NO_NETWORK);

  expect(changes).toEqual([true, false]);
});

it('reports a network that connected while the app was suspended', async () => {
  const changes = await collectChanges(NO_NETWORK);
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(WIFI);

  AppState.addEventListener.mock.calls.forEach(([, handleChange]) => handleChange('active'));
  await flushPromises();

  expect(changes).toEqual([false, true]);
});
