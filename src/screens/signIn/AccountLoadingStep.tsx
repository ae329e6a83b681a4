import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {useTheme} from '../../theme';
import {StepCard} from './StepCard';

/** Shown between authentication and the first snapshot of the user document. */
export function AccountLoadingStep(): ReactElement {
  const {t} = useLocale();
  const {colors} = useTheme();
  const message = t(useIsOnline() ? 'signIn.loadingMessage' : 'signIn.loadingOffline');
  return (
    <StepCard step="code" title={t('signIn.loadingTitle')} message={message}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
    </StepCard>
  );
}
