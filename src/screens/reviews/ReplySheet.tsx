import {REVIEW_REPLY_LENGTH, replyFormSchema, type Review} from '@havali/domain';
import {useEffect, type ReactElement} from 'react';
import {FormTextField} from '../../components/forms/FormTextField';
import {OnlineSubmitButton} from '../../components/forms/OnlineSubmitButton';
import {ReviewCard} from '../../components/reviews/ReviewCard';
import {Sheet} from '../../components/overlays/Sheet';
import {useReplyToReview} from '../../hooks/reviews/useReviewMutations';
import {useLocale} from '../../hooks/useLocale';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface ReplySheetProps {
  review: Review;
  draft: string | undefined;
  /** Reports whether the field differs from its initial text. */
  onDirtyChange: (isDirty: boolean) => void;
  /** Receives the field's text, if any, because a swipe dismisses a sheet without confirmation. */
  onClose: (draft?: string) => void;
}

export function ReplySheet({review, draft, onDirtyChange, onClose}: ReplySheetProps): ReactElement {
  const {t} = useLocale();
  const {control, formState, getValues, handleSubmit} = useSchemaForm(replyFormSchema, {
    reply: draft ?? review.reply ?? '',
  });
  const submission = useReplyToReview();

  const {isDirty} = formState;
  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);

  return (
    <Sheet
      isOpen
      isFullHeight
      title={t('providerReviews.replyTo', {
        name: review.authorName ?? t('providerPage.formerUser'),
      })}
      onClose={() => onClose(getValues('reply').trim() || undefined)}>
      <FormTextField
        control={control}
        name="reply"
        multiline
        label={t('providerReviews.replyLabel')}
        placeholder={t('providerReviews.replyPlaceholder')}
        lengthLimit={REVIEW_REPLY_LENGTH.max}
      />
      <OnlineSubmitButton
        label={t('providerReviews.submit')}
        offlineMessage={t('providerReviews.offline')}
        mutation={submission}
        onPress={handleSubmit(({reply}) =>
          submission.mutate(
            {reviewId: review.id, reply, seenEditedAt: review.editedAt ?? null},
            {onSuccess: () => onClose()},
          ),
        )}
      />
      <ReviewCard review={{...review, reply: null}} />
    </Sheet>
  );
}
