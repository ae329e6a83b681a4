import {useEffect} from 'react';
import {usePreferenceActions} from '../../hooks/session/usePreferenceActions';
import type {RootScreenProps} from '../../navigation/routes';
import {useIsProviderMode, useOwnProviderId} from '../../store/sessionStore';

/** A redirect that enters provider mode, and opens the dashboard once that mode's tabs exist. */
export function DashboardLinkScreen({navigation}: RootScreenProps<'DashboardLink'>): null {
  const isProvider = useOwnProviderId() !== null;
  const isProviderMode = useIsProviderMode();
  const {setProviderMode} = usePreferenceActions();
  useEffect(() => {
    if (isProviderMode) {
      // An edited form below may refuse popTo, and this empty screen must not remain above it.
      navigation.goBack();
      navigation.popTo('Main', {screen: 'DashboardTab'});
    } else if (isProvider) {
      setProviderMode(true);
    } else {
      navigation.goBack();
    }
  }, [isProvider, isProviderMode, navigation, setProviderMode]);
  return null;
}
