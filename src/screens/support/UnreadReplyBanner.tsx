import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '../../components/feedback/Banner';
import {useLocale} from '../../hooks/useLocale';
import {useUser} from '../../store/sessionStore';

/** Replaces the Support tab's badge on a screen without the tab bar. */
export function UnreadReplyBanner(): ReactElement | null {
  const {t} = useLocale();
  const navigation = useNavigation();
  if (!useUser()?.unreadSupportCount) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="message-reply-text-outline"
      message={t('support.unreadReply')}
      action={{label: t('support.readReply'), onPress: () => navigation.navigate('SupportChat')}}
    />
  );
}
