import {REPORT_REASONS, REPORT_TEXT_LENGTH, reportFormSchema} from '@havali/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {ListCard} from '../../components/layout/Card';
import {ChoiceRow} from '../../components/controls/ChoiceRow';
import {DiscardChangesDialog} from '../../components/forms/DiscardChangesDialog';
import {FieldError} from '../../components/forms/FieldError';
import {FormTextField} from '../../components/forms/FormTextField';
import {Header} from '../../components/layout/Header';
import {OnlineSubmitButton} from '../../components/forms/OnlineSubmitButton';
import {ScrollScreen} from '../../components/layout/Screen';
import {LeadCallout} from '../../components/feedback/LeadCallout';
import {useCallable} from '../../hooks/useCallable';
import {useCloseOnSuccess} from '../../hooks/useCloseOnSuccess';
import {useLocale} from '../../hooks/useLocale';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useToast} from '../../hooks/useToast';
import type {RootScreenProps} from '../../navigation/routes';
import {useProviderRecord} from '../../store/providerRecordStore';

/** Reports the review `reviewId`, or without it the provider. */
export function ReportScreen({route}: RootScreenProps<'Report'>): ReactElement {
  const {t} = useLocale();
  const {showSuccess} = useToast();
  const {providerId, reviewId} = route.params;
  const providerName = useProviderRecord(providerId)?.entry?.displayName;
  const {control, formState, handleSubmit} = useSchemaForm(reportFormSchema, {text: ''});
  const reasonInput = useController({control, name: 'reason'});
  const submission = useCallable('submitReport', {onSuccess: () => showSuccess(t('report.sent'))});
  useCloseOnSuccess(submission);

  const submitReport = handleSubmit(fields =>
    submission.mutate({
      ...fields,
      targetKind: reviewId ? 'review' : 'provider',
      targetId: reviewId ?? providerId,
    }),
  );

  return (
    <ScrollScreen
      header={
        <Header
          backButton="close"
          title={t(reviewId ? 'providerPage.reportReview' : 'providerPage.reportProvider')}
          subtitle={reviewId ? undefined : providerName}
        />
      }
      footer={
        <OnlineSubmitButton
          label={t('report.submit')}
          offlineMessage={t('report.offline')}
          mutation={submission}
          onPress={submitReport}
        />
      }>
      <LeadCallout
        tone="info"
        icon="shield-lock"
        title={t('report.reasonQuestion')}
        message={t('report.privateHint')}
      />
      <ListCard role="radiogroup" aria-label={t('report.reasonQuestion')}>
        {REPORT_REASONS.map(reason => (
          <ChoiceRow
            key={reason}
            role="radio"
            title={t(`report.reasons.${reason}`)}
            isSelected={reason === reasonInput.field.value}
            onPress={() => reasonInput.field.onChange(reason)}
          />
        ))}
      </ListCard>
      {reasonInput.fieldState.invalid && <FieldError message={t('report.reasonRequired')} />}
      <FormTextField
        control={control}
        name="text"
        multiline
        label={t('report.textLabel')}
        lengthLimit={REPORT_TEXT_LENGTH.max}
      />
      <DiscardChangesDialog
        hasChanges={Boolean(formState.dirtyFields.text) && !submission.isSuccess}
      />
    </ScrollScreen>
  );
}
