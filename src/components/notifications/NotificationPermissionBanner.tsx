import type {ReactElement} from 'react';
import {useNotificationIssue} from '../../hooks/notifications/useNotificationIssue';
import {useLocale} from '../../hooks/useLocale';
import {Banner} from '../Banner';

const APPEARANCES = {
  denied: {tone: 'info', icon: 'bell-ring-outline'},
  blocked: {tone: 'warning', icon: 'bell-off-outline'},
  exactAlarms: {tone: 'warning', icon: 'alarm'},
  batteryOptimization: {tone: 'info', icon: 'battery-alert-variant-outline'},
} as const;

/** Offers to fix whatever stops notifications on this phone, and renders nothing otherwise. */
export function NotificationPermissionBanner(): ReactElement | null {
  const {t} = useLocale();
  const issue = useNotificationIssue();
  return (
    issue && (
      <Banner
        {...APPEARANCES[issue.kind]}
        message={t(`notifications.issues.${issue.kind}.message`)}
        action={{
          label: t(`notifications.issues.${issue.kind}.action`),
          onPress: issue.resolveIssue,
        }}
      />
    )
  );
}
