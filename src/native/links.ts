import {Linking} from 'react-native';
import type {LinkService} from '../services/device';

export function createLinkService(): LinkService {
  // getInitialURL returns the same link for the life of the process.
  let hasReadInitialUrl = false;
  return {
    onOpen(listener) {
      if (!hasReadInitialUrl) {
        hasReadInitialUrl = true;
        Linking.getInitialURL().then(url => url && listener(url));
      }
      const subscription = Linking.addEventListener('url', ({url}) => listener(url));
      return () => subscription.remove();
    },
  };
}
