import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** Replaces Android's back action while `isEnabled`. The most recently mounted caller has priority. */
export function useBackPress(onBackPress: () => void, isEnabled = true): void {
  const handleBackPress = useEffectEvent(() => {
    if (isEnabled) {
      onBackPress();
    }
    return isEnabled;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
