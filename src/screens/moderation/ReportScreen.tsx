import {REPORT_REASONS, REPORT_TEXT_LENGTH, reportFormSchema} from '@havali/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {FormLock} from '../../components/forms/FormLock';
import {ListCard} from '../../components/layout/Card';
import {ChoiceRow} from '../../components/controls/ChoiceRow';
import {DiscardChangesDialog} from '../../components/forms/DiscardChangesDialog';
import {FieldError} from '../../components/forms/FieldError';
import {FormTextField} from '../../components/forms/FormTextField';
import {Header} from '../../components/layout/Header';
import {OnlineSubmitButton} from '../../components/forms/OnlineSubmitButton';
import {ScrollScreen} from '../../components/layout/Screen';
import {LeadCallout} from '../../components/feedback/LeadCallout';
import {RestoredDraftBanner} from '../../components/reviews/RestoredDraftBanner';
import {ReviewQuote} from '../../components/reviews/ReviewQuote';
import {useSubmitReport} from '../../hooks/moderation/useSubmitReport';
import {useFormWithDraft} from '../../hooks/reviews/useFormWithDraft';
import {useCloseOnSuccess} from '../../hooks/useCloseOnSuccess';
import {useLocale} from '../../hooks/useLocale';
import type {RootScreenProps} from '../../navigation/routes';
import {useProviderRecord} from '../../store/providerRecordStore';

/** Reports `params.review` or, if that is undefined, the provider. */
export function ReportScreen({route}: RootScreenProps<'Report'>): ReactElement {
  const {t} = useLocale();
  const {providerId, review} = route.params;
  const providerName = useProviderRecord(providerId)?.entry?.displayName;
  const targetId = review?.id ?? providerId;
  const {form, draft} = useFormWithDraft({
    kind: 'report',
    targetId,
    schema: reportFormSchema,
    savedValues: {reason: undefined, text: ''},
  });
  const {control, handleSubmit} = form;
  const reasonInput = useController({control, name: 'reason'});
  const submission = useSubmitReport();
  useCloseOnSuccess(submission);

  const submitReport = handleSubmit(fields =>
    submission.mutate({...fields, targetKind: review ? 'review' : 'provider', targetId}),
  );

  return (
    <ScrollScreen
      header={
        <Header
          backButton="close"
          title={t(review ? 'providerPage.reportReview' : 'providerPage.reportProvider')}
          subtitle={review ? (review.authorName ?? t('providerPage.formerUser')) : providerName}
        />
      }
      footer={
        <>
          {/* Below the reasons, the error would be out of view on a small screen. */}
          {reasonInput.fieldState.invalid && <FieldError message={t('report.reasonRequired')} />}
          <OnlineSubmitButton
            label={t('report.submit')}
            offlineMessage={t('report.offline')}
            mutation={submission}
            onPress={submitReport}
          />
        </>
      }>
      <FormLock isLocked={submission.isPending}>
        <RestoredDraftBanner draft={draft} />
        <LeadCallout
          tone="info"
          icon="shield-lock"
          title={t('report.reasonQuestion')}
          message={t('report.privateHint')}>
          {review && <ReviewQuote review={review} />}
        </LeadCallout>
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
        <FormTextField
          control={control}
          name="text"
          multiline
          label={t('report.textLabel')}
          lengthLimit={REPORT_TEXT_LENGTH.max}
        />
      </FormLock>
      <DiscardChangesDialog
        hasChanges={draft.hasDraft && !submission.isSuccess}
        onDiscard={draft.discardDraft}
      />
    </ScrollScreen>
  );
}
