import type {ReactElement} from 'react';
import {useNotificationIssue} from '../../hooks/notifications/useNotificationIssue';
import {useLocale} from '../../hooks/useLocale';
import {Banner} from '../feedback/Banner';

const APPEARANCES = {
  denied: {tone: 'info', icon: 'bell-ring-outline'},
  blocked: {tone: 'warning', icon: 'bell-off-outline'},
  exactAlarms: {tone: 'warning', icon: 'alarm'},
  batteryOptimization: {tone: 'info', icon: 'battery-alert-variant-outline'},
} as const;

interface NotificationPermissionBannerProps {
  /** Battery optimization is Android's default, so the advice would otherwise be on every screen. */
  showsBatteryAdvice?: boolean;
}

/** Offers to fix whatever stops notifications on this phone, and renders nothing otherwise. */
export function NotificationPermissionBanner({
  showsBatteryAdvice,
}: NotificationPermissionBannerProps): ReactElement | null {
  const {t} = useLocale();
  const issue = useNotificationIssue();
  if (!issue || (issue.kind === 'batteryOptimization' && !showsBatteryAdvice)) {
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
