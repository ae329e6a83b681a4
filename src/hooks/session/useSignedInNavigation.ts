import {StackActions, useNavigation} from '@react-navigation/native';
import type {SignedInRoute} from '../../navigation/routes';
import {useSessionStore} from '../../store/sessionStore';

/** Returns a function that opens `route`, by way of Sign-in for a guest or a user without a name. */
export function useSignedInNavigation(): (route: SignedInRoute) => void {
  const navigation = useNavigation();
  const hasName = useSessionStore(session => Boolean(session.user?.displayName));
  return route => {
    // The second press of a double tap arrives after the first has opened a screen.
    if (!navigation.isFocused()) {
      return;
    }
    if (hasName) {
      navigation.dispatch(StackActions.push(route.name, route.params));
    } else {
      navigation.navigate('SignIn', {nextRoute: route});
    }
  };
}
