import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Closes the screen in an effect, so that `DiscardChangesDialog` has stopped guarding it by then. */
export function useCloseOnSuccess({isSuccess}: {isSuccess: boolean}): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);
}
