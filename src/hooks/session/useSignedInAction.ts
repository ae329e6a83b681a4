import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {getUserId} from '../../store/sessionStore';

/**
 * Returns a function that runs `action`, by way of Sign-in for a guest. Closing Sign-in drops the
 * action, so that it never runs as someone else.
 */
export function useSignedInAction(): (action: () => void) => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const pendingActionRef = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (isFocused) {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = null;
      if (getUserId() !== null) {
        pendingAction?.();
      }
    }
  }, [isFocused]);

  return action => {
    if (getUserId() === null) {
      pendingActionRef.current = action;
      navigation.navigate('SignIn');
    } else {
      action();
    }
  };
}
