import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

/**
 * Closes the screen, by default with `goBack`. It does so in an effect, so that
 * `DiscardChangesDialog` has stopped guarding the screen, and only while the screen is focused,
 * because `goBack` would otherwise close whatever a link has opened above it.
 */
export function useCloseOnSuccess({isSuccess}: {isSuccess: boolean}, onClose?: () => void): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const closeScreen = useEffectEvent(onClose ?? navigation.goBack);
  useEffect(() => {
    if (isSuccess && isFocused) {
      closeScreen();
    }
  }, [isSuccess, isFocused]);
}
