import {Linking} from 'react-native';
import type {LinkService} from '../services/device';
import {createLinkDispatcher} from './linkDispatcher';

export function createLinkService(): LinkService {
  const {dispatchLink, addListener} = createLinkDispatcher();
  Linking.addEventListener('url', ({url}) => dispatchLink(url));
  Linking.getInitialURL().then(url => url && dispatchLink(url));
  return {onOpen: addListener};
}
