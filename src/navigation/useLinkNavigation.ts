import {convertToAppLink} from '@havali/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useServices} from '../hooks/useServices';
import {parseLink, type LinkedRoute} from './parseLink';

/** Opens links and tapped notifications above the current screen, so that Back works. */
export function useLinkNavigation(): void {
  const navigation = useNavigation();
  const {links, notifier, pagesUrl} = useServices();
  const [route, setRoute] = useState<LinkedRoute | null>(null);

  useEffect(
    () => links.onOpen(url => setRoute(parseLink(convertToAppLink(url, pagesUrl)))),
    [links, pagesUrl],
  );
  useEffect(() => notifier.onPress(url => setRoute(parseLink(url))), [notifier]);

  // A link that launched the app can arrive before the navigator has mounted.
  useEffect(() => {
    if (route) {
      navigation.dispatch(StackActions.push(route.name, route.params));
    }
  }, [navigation, route]);
}
