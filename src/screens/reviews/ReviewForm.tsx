import {
  REVIEW_TEXT_LENGTH,
  reviewFormSchema,
  type ListingEntry,
  type ReviewEligibility,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {FormLock} from '../../components/forms/FormLock';
import {Avatar} from '../../components/media/Avatar';
import {Banner} from '../../components/feedback/Banner';
import {Divider} from '../../components/layout/Card';
import {DiscardChangesDialog} from '../../components/forms/DiscardChangesDialog';
import {FormTextField} from '../../components/forms/FormTextField';
import {Header} from '../../components/layout/Header';
import {Column, Row} from '../../components/layout/Layout';
import {DarkLeadBlock} from '../../components/layout/LeadBlock';
import {OnlineSubmitButton} from '../../components/forms/OnlineSubmitButton';
import {ScrollScreen} from '../../components/layout/Screen';
import {RestoredDraftBanner} from '../../components/reviews/RestoredDraftBanner';
import {Text} from '../../components/text/Text';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useFormWithDraft} from '../../hooks/reviews/useFormWithDraft';
import {useSubmitReview} from '../../hooks/reviews/useReviewMutations';
import {useCloseOnSuccess} from '../../hooks/useCloseOnSuccess';
import {useLocale} from '../../hooks/useLocale';
import {useTheme} from '../../theme';
import {RatingInput} from './RatingInput';
import {RefusalCallout} from './RefusalCallout';

interface ReviewFormProps {
  providerId: string;
  /** Undefined while it loads, and when the provider is no longer listed. */
  provider: ListingEntry | undefined;
  eligibility: ReviewEligibility;
}

export function ReviewForm({providerId, provider, eligibility}: ReviewFormProps): ReactElement {
  const {t} = useLocale();
  const {colors} = useTheme();
  const {getSkillNames} = useCatalogNames();
  const {refusalReason, existingReview} = eligibility;
  const isDisabled = refusalReason !== null;
  const {form, draft} = useFormWithDraft({
    kind: 'review',
    targetId: providerId,
    schema: reviewFormSchema,
    savedValues: {rating: existingReview?.rating ?? 0, text: existingReview?.text ?? ''},
  });
  const {control, handleSubmit} = form;
  const rating = useController({control, name: 'rating'});
  const submission = useSubmitReview();
  useCloseOnSuccess(submission);

  const submitReview = handleSubmit(
    fields => submission.mutate({...fields, providerId}),
    // While the keyboard is open, the rating and its error are scrolled out of view.
    errors => errors.rating && !errors.text && Keyboard.dismiss(),
  );

  return (
    <ScrollScreen
      header={
        <Header
          backButton="close"
          title={t(existingReview ? 'providerPage.editReview' : 'providerPage.writeReview')}
        />
      }
      footer={
        <OnlineSubmitButton
          label={t(existingReview ? 'writeReview.submitEdit' : 'writeReview.submit')}
          offlineMessage={t('writeReview.offline')}
          mutation={submission}
          disabled={isDisabled}
          onPress={submitReview}
        />
      }>
      {refusalReason && (
        <RefusalCallout reason={refusalReason} providerId={providerId} provider={provider} />
      )}
      {existingReview?.hidden && (
        <Banner tone="warning" icon="eye-off-outline" message={t('writeReview.hidden')} />
      )}
      <FormLock isLocked={submission.isPending}>
        <RestoredDraftBanner draft={draft} />
        <DarkLeadBlock>
          {provider && (
            <>
              <Row gap="md">
                <Avatar name={provider.displayName} photoKey={provider.photoKey} size={56} />
                <Column fill>
                  <Text variant="heading">{provider.displayName}</Text>
                  <Text variant="label" color="textSecondary">
                    {getSkillNames(provider.categoryIds.slice(0, 1))}
                  </Text>
                </Column>
              </Row>
              <Divider />
            </>
          )}
          <RatingInput
            rating={rating.field.value}
            onChange={rating.field.onChange}
            isInvalid={rating.fieldState.invalid}
            isDisabled={isDisabled}
          />
        </DarkLeadBlock>
        <FormTextField
          control={control}
          name="text"
          multiline
          readOnly={isDisabled}
          frameStyle={isDisabled && {backgroundColor: colors.surfaceMuted}}
          label={t('writeReview.textLabel')}
          placeholder={t('writeReview.textPlaceholder')}
          lengthLimit={REVIEW_TEXT_LENGTH.max}
        />
      </FormLock>
      {!existingReview?.hidden && (
        <Text variant="caption" color="textSecondary">
          {t('writeReview.publicHint')}
        </Text>
      )}
      <DiscardChangesDialog
        hasChanges={draft.hasDraft && !submission.isSuccess}
        onDiscard={draft.discardDraft}
      />
    </ScrollScreen>
  );
}
