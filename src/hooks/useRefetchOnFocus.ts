import {useNavigation} from '@react-navigation/native';
import {onlineManager, type RefetchOptions} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';

/**
 * Revalidates when the user returns to the screen online. A query already does so on mount, on
 * reconnection and when the app enters the foreground.
 */
export function useRefetchOnFocus(refetch: (options: RefetchOptions) => unknown): void {
  const navigation = useNavigation();
  const refetchIfOnline = useEffectEvent(
    () => onlineManager.isOnline() && refetch({cancelRefetch: false}),
  );
  useEffect(() => {
    let wasBlurred = false;
    const subscriptions = [
      navigation.addListener('blur', () => (wasBlurred = true)),
      navigation.addListener('focus', () => wasBlurred && refetchIfOnline()),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [navigation]);
}
