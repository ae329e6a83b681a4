import {
  REVIEW_TEXT_LENGTH,
  reviewFormSchema,
  type ListingEntry,
  type ReviewEligibility,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Avatar} from '../../components/Avatar';
import {Banner} from '../../components/Banner';
import {Card, ListCard} from '../../components/Card';
import {DiscardChangesDialog} from '../../components/DiscardChangesDialog';
import {FormTextField} from '../../components/FormTextField';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {OnlineSubmitButton} from '../../components/OnlineSubmitButton';
import {ScrollScreen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useSubmitReview} from '../../hooks/reviews/useReviewMutations';
import {useCloseOnSuccess} from '../../hooks/useCloseOnSuccess';
import {useLocale} from '../../hooks/useLocale';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useTheme} from '../../theme';
import {RatingInput} from './RatingInput';
import {RefusalNotice} from './RefusalNotice';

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
  const {control, formState, handleSubmit} = useSchemaForm(reviewFormSchema, {
    rating: existingReview?.rating ?? 0,
    text: existingReview?.text ?? '',
  });
  const rating = useController({control, name: 'rating'});
  const submission = useSubmitReview();
  useCloseOnSuccess(submission);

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
          label={t('writeReview.submit')}
          offlineMessage={t('writeReview.offline')}
          mutation={submission}
          disabled={isDisabled}
          onPress={handleSubmit(fields => submission.mutate({...fields, providerId}))}
        />
      }>
      {refusalReason && (
        <RefusalNotice reason={refusalReason} providerId={providerId} provider={provider} />
      )}
      {existingReview?.hidden && (
        <Banner tone="warning" icon="eye-off-outline" message={t('writeReview.hidden')} />
      )}
      {provider && (
        <ListCard>
          <ListRow
            leading={<Avatar name={provider.displayName} photoKey={provider.photoKey} size={48} />}
            title={provider.displayName}
            subtitle={getSkillNames(provider.categoryIds.slice(0, 1))}
          />
        </ListCard>
      )}
      <Card>
        <RatingInput
          rating={rating.field.value}
          onChange={rating.field.onChange}
          isInvalid={rating.fieldState.invalid}
          isDisabled={isDisabled}
        />
      </Card>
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
      <Text variant="caption" color="textSecondary">
        {t('writeReview.publicNotice')}
      </Text>
      <DiscardChangesDialog hasChanges={formState.isDirty && !submission.isSuccess} />
    </ScrollScreen>
  );
}
