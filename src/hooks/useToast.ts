import {useMemo} from 'react';
import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {describeError} from '../i18n/describeError';
import {useLocale} from './useLocale';

interface ToastActions {
  showSuccess(message: string): void;
  showWarning(message: string): void;
  showError(error: unknown): void;
}

function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({type, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast(): ToastActions {
  const {t} = useLocale();
  return useMemo(
    () => ({
      showSuccess: message => showToast('success', message),
      showWarning: message => showToast('error', message),
      showError: error => showToast('error', describeError(t, error)),
    }),
    [t],
  );
}
