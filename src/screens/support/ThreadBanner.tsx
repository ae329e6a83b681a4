import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/feedback/Banner';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {useUserId} from '../../store/sessionStore';
import {SPACE} from '../../theme';

interface ThreadBannerProps {
  hasRefreshFailed: boolean;
  onRetry: () => void;
}

/** Explains why messages are not being sent or received. */
export function ThreadBanner({hasRefreshFailed, onRetry}: ThreadBannerProps): ReactElement | null {
  const {t} = useLocale();
  const isOnline = useIsOnline();
  const isGuest = useUserId() === null;
  if (!isOnline) {
    // A guest's text stays a draft, which reconnecting does not send.
    const message = t(isGuest ? 'support.offlineGuest' : 'support.offline');
    return <Banner tone="warning" icon="wifi-off" message={message} style={styles.banner} />;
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
