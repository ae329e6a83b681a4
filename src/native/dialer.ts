import {Linking, Platform} from 'react-native';
import type {Dialer} from '../services/device';

export const dialer: Dialer = {
  async dialNumber(phone) {
    const url = `tel:${phone}`;
    if (Platform.OS === 'ios' && !(await Linking.canOpenURL(url))) {
      return 'unavailable';
    }
    try {
      await Linking.openURL(url);
      return 'opened';
    } catch {
      // iOS rejects when the user dismisses its call prompt; Android, when no app handles tel: URLs.
      return Platform.OS === 'ios' ? 'cancelled' : 'unavailable';
    }
  },
};
