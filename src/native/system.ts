import Clipboard from '@react-native-clipboard/clipboard';
import {randomUUID} from 'expo-crypto';
import {Linking, Share} from 'react-native';
import type {SystemService} from '../services/device';

export const system: SystemService = {
  createId: () => randomUUID(),
  copyText: text => Clipboard.setString(text),
  async shareText(text) {
    await Share.share({message: text});
  },
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
