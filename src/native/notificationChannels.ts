import notifee, {AndroidImportance, type NotificationAndroid} from '@notifee/react-native';
import {I18nManager} from 'react-native';

/** By id. Android fixes a channel's importance and sound when it is first created. */
const CHANNELS = {
  updates: {
    names: {fa: 'یادآوری‌ها و پیام‌ها', en: 'Reminders and messages'},
    alert: {importance: AndroidImportance.HIGH, sound: 'default'},
  },
  status: {
    names: {fa: 'مشکل اتصال', en: 'Connection problems'},
    alert: {importance: AndroidImportance.LOW},
  },
  checks: {
    names: {fa: 'بررسی قرارها', en: 'Checking your jobs'},
    alert: {importance: AndroidImportance.MIN},
  },
};

export type ChannelId = keyof typeof CHANNELS;

/** Idempotent. Returns the options that assign a notification to the channel. */
export async function createChannel(channelId: ChannelId): Promise<NotificationAndroid> {
  const {names, alert} = CHANNELS[channelId];
  // The name appears in the system settings, so it follows the system language.
  const isPersian = I18nManager.getConstants().localeIdentifier?.startsWith('fa');
  await notifee.createChannel({...alert, id: channelId, name: isPersian ? names.fa : names.en});
  // Android 7 has no channels and reads `alert` from the notification instead.
  return {...alert, channelId};
}
