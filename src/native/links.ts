import {Linking} from 'react-native';
import type {LinkService} from '../services/device';
import {createLinkDispatcher} from './linkDispatcher';

export function createLinkService(): LinkService {
  const {dispatchLink, addListener} = createLinkDispatcher();
  let hasReceivedEvent = false;
  Linking.addEventListener('url', ({url}) => {
    hasReceivedEvent = true;
    dispatchLink(url);
  });
  Linking.getInitialURL().then(url => {
    // A link that restores an Android activity can arrive as an event first.
    if (url && !hasReceivedEvent) {
      dispatchLink(url);
    }
  });
  return {onOpen: addListener};
}
