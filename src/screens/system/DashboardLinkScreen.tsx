import {useEffect} from 'react';
import type {RootScreenProps} from '../../navigation/routes';
import {updateSession, useIsProviderMode, useOwnProviderId} from '../../store/sessionStore';

/** A redirect that enters provider mode, and opens the dashboard once that mode's tabs exist. */
export function DashboardLinkScreen({navigation}: RootScreenProps<'DashboardLink'>): null {
  const isProvider = useOwnProviderId() !== null;
  const isProviderMode = useIsProviderMode();
  useEffect(() => {
    if (isProviderMode) {
      // An edited form below may refuse popTo, and this empty screen must not remain above it.
      navigation.goBack();
      navigation.popTo('Main', {screen: 'DashboardTab'});
    } else if (isProvider) {
      updateSession({isProviderMode: true});
    } else {
      navigation.goBack();
    }
  }, [isProvider, isProviderMode, navigation]);
  return null;
}
