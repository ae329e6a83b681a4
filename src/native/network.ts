import NetInfo, {NetInfoStateType} from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../services/device';
import {foreground} from './foreground';

/**
 * Offline means that the system has no network. A probe of another host does not show whether the
 * backend is reachable, so on any network each request reports its own outcome.
 */
export function createNetworkMonitor(): NetworkMonitor {
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe(onChange) {
      let wasOnline: boolean | undefined;
      const unsubscribeFromNetwork = NetInfo.addEventListener(({type}) => {
        // isConnected is also false for a network whose type NetInfo does not recognize.
        const isOnline = type !== NetInfoStateType.none;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          onChange(isOnline);
        }
      });
      // iOS sends no network event to a suspended app.
      const unsubscribeFromForeground = foreground.subscribe(isInForeground => {
        if (isInForeground) {
          NetInfo.refresh();
        }
      });
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromForeground();
      };
    },
  };
}
