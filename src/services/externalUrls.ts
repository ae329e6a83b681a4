// These are opened without canOpenURL, so neither platform requires their schemes to be declared.
import type {Coordinates} from '@havali/domain';
import {Platform} from 'react-native';

export interface Destination {
  text: string;
  position: Coordinates | null;
}

/** On Android, every installed navigation app handles a geo: URL. iOS has no such scheme. */
export function createDirectionsUrl({text, position}: Destination): string {
  const coordinates = position && `${position.lat},${position.lng}`;
  const target = coordinates ?? encodeURIComponent(text);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${target}`
    : `geo:${coordinates ?? '0,0'}?q=${target}`;
}

/** Opens a draft in the phone's SMS app. */
export function createSmsUrl(phone: string, body: string): string {
  return `sms:${phone}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}`;
}
