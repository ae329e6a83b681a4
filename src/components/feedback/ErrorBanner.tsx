import type {ReactElement} from 'react';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLocale} from '../../hooks/useLocale';
import {describeError} from '../../i18n/describeError';
import {Banner} from './Banner';

interface ErrorBannerProps {
  /** Nothing is rendered while this is null. */
  error: Error | null;
  onRetry?: () => void;
}

export function ErrorBanner({error, onRetry}: ErrorBannerProps): ReactElement | null {
  const {t} = useLocale();
  const message = error && describeError(t, error);
  useAnnouncement(message);
  return message === null ? null : (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={message}
      action={onRetry && {label: t('common.retry'), onPress: onRetry}}
    />
  );
}
