import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../services/device';

export function createNetworkMonitor(reachabilityUrl: string): NetworkMonitor {
  NetInfo.configure({
    // Both the default URL and Android's own check depend on Google's hosts.
    reachabilityUrl,
    useNativeReachability: false,
    // A captive portal cannot answer for an HTTPS host, so any status proves the connection.
    reachabilityTest: async () => true,
  });

  return {
    subscribe(onChange) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
        // Both values are null until they have been measured.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          onChange(isOnline);
        }
      });
    },
  };
}
