import {SECOND_MS} from '@havali/domain';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {setFirestoreOnline} from '../services/api/firestoreConnection';
import {updateClock} from '../store/clockStore';
import {useServices} from './useServices';

const CLOCK_INTERVAL_MS = 30 * SECOND_MS;

/** Feeds connectivity, foreground state and the time to the rest of the app. */
export function useDeviceSync(): void {
  const {network, firebase} = useServices();

  useEffect(
    () =>
      network.subscribe(isOnline => {
        setFirestoreOnline(firebase, isOnline);
        onlineManager.setOnline(isOnline);
      }),
    [network, firebase],
  );

  useEffect(() => {
    updateClock();
    const timer = setInterval(updateClock, CLOCK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', state => {
      updateClock();
      focusManager.setFocused(state === 'active');
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
}
