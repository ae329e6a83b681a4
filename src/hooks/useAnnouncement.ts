import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Announces `message` to the screen reader when it changes. `aria-live` works on Android only. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
