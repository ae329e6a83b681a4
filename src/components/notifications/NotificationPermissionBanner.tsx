import type {ReactElement} from 'react';
import {useNotificationIssue} from '../../hooks/notifications/useNotificationIssue';
import {useLocale} from '../../hooks/useLocale';
import {Banner} from '../feedback/Banner';

const APPEARANCES = {
  disabled: {tone: 'warning', icon: 'bell-off-outline'},
  denied: {tone: 'info', icon: 'bell-ring-outline'},
  blocked: {tone: 'warning', icon: 'bell-off-outline'},
  exactAlarms: {tone: 'warning', icon: 'alarm'},
  batteryOptimization: {tone: 'info', icon: 'battery-alert-variant-outline'},
} as const;

interface NotificationPermissionBannerProps {
  /** Adds the advice on battery optimization, which is Android's default, and omits the toggle's state. */
  isInSettings?: boolean;
}

/** Offers to fix whatever stops notifications on this phone, and renders nothing otherwise. */
export function NotificationPermissionBanner({
  isInSettings,
}: NotificationPermissionBannerProps): ReactElement | null {
  const {t} = useLocale();
  const issue = useNotificationIssue();
  if (!issue || issue.kind === (isInSettings ? 'disabled' : 'batteryOptimization')) {
    return null;
  }
  return (
    <Banner
      {...APPEARANCES[issue.kind]}
      message={t(`notifications.issues.${issue.kind}.message`)}
      action={{
        label: t(`notifications.issues.${issue.kind}.action`),
        onPress: issue.resolveIssue,
      }}
    />
  );
}
