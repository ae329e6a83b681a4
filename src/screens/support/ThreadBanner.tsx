import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/feedback/Banner';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {useUserId} from '../../store/sessionStore';
import {useSupportStore} from '../../store/supportStore';
import {SPACE} from '../../theme';

interface ThreadBannerProps {
  hasRefreshFailed: boolean;
  onRetry: () => void;
}

/** Explains why messages are not being sent or received. */
export function ThreadBanner({hasRefreshFailed, onRetry}: ThreadBannerProps): ReactElement | null {
  const {t} = useLocale();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isGuest = useUserId() === null;
  const hasQueuedMessages = useSupportStore(state => state.outbox.length > 0);

  if (isGuest && hasQueuedMessages) {
    return (
      <Banner
        tone="info"
        icon="account-circle-outline"
        message={t('support.signInRequired')}
        action={{label: t('common.signIn'), onPress: () => navigation.navigate('SignIn')}}
        style={styles.banner}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner tone="warning" icon="wifi-off" message={t('support.offline')} style={styles.banner} />
    );
  }
  return hasRefreshFailed ? (
    <Banner
      tone="warning"
      icon="cloud-alert-outline"
      message={t('support.refreshFailed')}
      action={{label: t('common.retry'), onPress: onRetry}}
      style={styles.banner}
    />
  ) : null;
}

const styles = StyleSheet.create({banner: {paddingHorizontal: SPACE.lg, borderRadius: 0}});
