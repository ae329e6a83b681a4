import {AppState} from 'react-native';
import type {ForegroundMonitor} from '../services/device';

export const foreground: ForegroundMonitor = {
  subscribe(onChange) {
    onChange(AppState.currentState === 'active');
    const subscription = AppState.addEventListener('change', state => onChange(state === 'active'));
    return () => subscription.remove();
  },
};
