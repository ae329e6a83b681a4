import NetInfo from '@react-native-community/netinfo';
import {createNetworkMonitor} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function collectChanges(states) {
  const changes = [];
  NetInfo.addEventListener.mockImplementation(listener => states.forEach(listener));
  createNetworkMonitor('https://example.test/ping').subscribe(isOnline => changes.push(isOnline));
  return changes;
}

describe('network monitor', () => {
  it('probes the configured URL instead of trusting the system', () => {
    createNetworkMonitor('https://example.test/ping');

    expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
      reachabilityUrl: 'https://example.test/ping',
      useNativeReachability: false,
    });
  });

  it.each([
    [{isConnected: true, isInternetReachable: true}, true],
    [{isConnected: true, isInternetReachable: null}, true],
    [{isConnected: true, isInternetReachable: false}, false],
    [{isConnected: false, isInternetReachable: null}, false],
  ])('reports %j as isOnline %s', (state, expected) => {
    expect(collectChanges([state])).toEqual([expected]);
  });

  it('does not repeat an unchanged value', () => {
    const states = [null, true, false].map(isInternetReachable => ({
      isConnected: true,
      isInternetReachable,
    }));

    expect(collectChanges(states)).toEqual([true, false]);
  });
});
