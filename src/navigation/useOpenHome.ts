import {StackActions, useNavigation} from '@react-navigation/native';
import {useIsProviderMode} from '../store/sessionStore';
import type {RootStackParams} from './routes';

/**
 * Returns a function that opens the first tab of the current mode: Home or the dashboard. With
 * `keepsHomeStack`, the Home tab keeps its current route.
 */
export function useOpenHome({keepsHomeStack = false} = {}): () => void {
  const navigation = useNavigation();
  const params: RootStackParams['Main'] = useIsProviderMode()
    ? {screen: 'DashboardTab'}
    : {screen: 'HomeTab', params: keepsHomeStack ? undefined : {screen: 'Home', pop: true}};
  return () => navigation.dispatch(StackActions.popTo('Main', params));
}
