import {PROVIDER_SKILL_COUNT} from '@havali/domain';
import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {Row} from '../../components/layout/Layout';
import {UploadStatus} from '../../components/media/UploadStatus';
import {OfflineBanner} from '../../components/feedback/OfflineBanner';
import {Text} from '../../components/text/Text';
import {useIsInDoubleTapInterval} from '../../hooks/useIsInDoubleTapInterval';
import type {ProviderWizard} from '../../hooks/provider/useProviderWizard';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useBackPress} from '../../hooks/useBackPress';
import {useLocale} from '../../hooks/useLocale';
import {StepErrorHint} from './StepErrorHint';

/** While it is enabled, it also handles Android's back press. */
function PreviousStepButton({
  disabled,
  onPress,
}: {
  disabled: boolean;
  onPress: () => void;
}): ReactElement {
  const {t} = useLocale();
  useBackPress(onPress, useIsFocused() && !disabled);
  return (
    <Button
      label={t('common.back')}
      variant="outline"
      disabled={disabled}
      onPress={onPress}
      style={styles.secondary}
    />
  );
}

export function WizardFooter({wizard}: {wizard: ProviderWizard}): ReactElement {
  const {t} = useLocale();
  const isOnline = useIsOnline();
  const isInDoubleTapInterval = useIsInDoubleTapInterval();
  const {form, step, uploads, registration} = wizard;
  const skillIds = useWatch({control: form.control, name: 'categoryIds'});
  const isSummary = step === 'summary';
  const hasUnsentImage = Object.entries(uploads).some(
    ([uploadStep, upload]) => upload.isUnsent && (isSummary || uploadStep === step),
  );
  return (
    <>
      {isSummary && (
        <>
          <OfflineBanner message={t('providerWizard.offline')} />
          {uploads.photo.unsentItem && <UploadStatus item={uploads.photo.unsentItem} />}
          {uploads.identity.unsentItem && <UploadStatus item={uploads.identity.unsentItem} />}
          <ErrorBanner error={registration.error} />
        </>
      )}
      <StepErrorHint step={step} />
      <Row wrap gap="sm">
        {step === 'skills' && skillIds.length > 0 && (
          <Text variant="label" color="textSecondary" style={styles.secondary}>
            {t('providerWizard.skillCount', {
              value: skillIds.length,
              total: PROVIDER_SKILL_COUNT.max,
            })}
          </Text>
        )}
        {step !== 'skills' && (
          <PreviousStepButton disabled={registration.isPending} onPress={wizard.openPreviousStep} />
        )}
        <Button
          label={t(isSummary ? 'media.sendForReview' : 'common.continue')}
          isLoading={registration.isPending}
          disabled={hasUnsentImage || (isSummary && (!isOnline || isInDoubleTapInterval))}
          onPress={wizard.submitStep}
          style={styles.primary}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({primary: {flexGrow: 3}, secondary: {flexGrow: 1}});
