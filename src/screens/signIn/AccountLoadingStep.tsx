import type {ReactElement} from 'react';
import {Spinner} from '../../components/feedback/Spinner';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {StepCard} from './StepCard';

/** Shown between authentication and the first snapshot of the user document. */
export function AccountLoadingStep(): ReactElement {
  const {t} = useLocale();
  const message = t(useIsOnline() ? 'signIn.loadingMessage' : 'signIn.loadingOffline');
  return (
    <StepCard step="code" title={t('signIn.loadingTitle')} message={message}>
      <Spinner size="large" />
    </StepCard>
  );
}
