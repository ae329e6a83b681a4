import {useEffect} from 'react';
import type {RootScreenProps} from '../../navigation/routes';
import {updateSession, useIsProviderMode, useOwnProviderId} from '../../store/sessionStore';

/** A redirect that enters provider mode, and opens the dashboard once that mode's tabs exist. */
export function DashboardLinkScreen({navigation}: RootScreenProps<'DashboardLink'>): null {
  const isProvider = useOwnProviderId() !== null;
  const isProviderMode = useIsProviderMode();
  useEffect(() => {
    if (isProviderMode) {
      navigation.popTo('Main', {screen: 'DashboardTab'});
    } else if (isProvider) {
      updateSession({isProviderMode: true});
    } else {
      navigation.popToTop();
    }
  }, [isProvider, isProviderMode, navigation]);
  return null;
}
