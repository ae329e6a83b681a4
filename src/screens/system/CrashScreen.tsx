import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {EmptyState} from '../../components/feedback/EmptyState';
import {SkyHeader} from '../../components/layout/Header';
import {ScrollScreen} from '../../components/layout/Screen';
import {useLocale} from '../../hooks/useLocale';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useLocale();
  return (
    <ScrollScreen header={<SkyHeader />}>
      <EmptyState
        icon="tools"
        hue="amber"
        title={t('system.crashTitle')}
        message={t('system.crashMessage')}
        action={{label: t('system.restart'), icon: 'restart', onPress: () => resetErrorBoundary()}}
      />
    </ScrollScreen>
  );
}
