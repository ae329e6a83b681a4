import {REVIEW_REPLY_LENGTH, type Review} from '@havali/domain';
import type {ReactElement} from 'react';
import {FormLock} from '../../components/forms/FormLock';
import {FormTextField} from '../../components/forms/FormTextField';
import {OnlineSubmitButton} from '../../components/forms/OnlineSubmitButton';
import {RestoredDraftBanner} from '../../components/reviews/RestoredDraftBanner';
import {ReviewQuote} from '../../components/reviews/ReviewQuote';
import {Sheet} from '../../components/overlays/Sheet';
import {useFormWithDraft} from '../../hooks/reviews/useFormWithDraft';
import {useReplyToReview} from '../../hooks/reviews/useReviewMutations';
import {useLocale} from '../../hooks/useLocale';
import {getReplyDraftOptions} from './replyDraft';

interface ReplySheetProps {
  review: Review;
  onClose: () => void;
}

/** It closes without confirmation, because its text is stored as a draft. */
export function ReplySheet({review, onClose}: ReplySheetProps): ReactElement {
  const {t} = useLocale();
  const {form, draft} = useFormWithDraft(getReplyDraftOptions(review));
  const submission = useReplyToReview();
  const submitReply = form.handleSubmit(({reply}) =>
    submission.mutate(
      {reviewId: review.id, reply, seenEditedAt: review.editedAt ?? null},
      {onSuccess: onClose},
    ),
  );

  return (
    <Sheet
      isOpen
      isFullHeight
      title={t('providerReviews.replyTo', {
        name: review.authorName ?? t('providerPage.formerUser'),
      })}
      onClose={onClose}>
      <ReviewQuote review={review} />
      <FormLock isLocked={submission.isPending}>
        <FormTextField
          control={form.control}
          name="reply"
          multiline
          label={t('providerReviews.replyLabel')}
          placeholder={t('providerReviews.replyPlaceholder')}
          lengthLimit={REVIEW_REPLY_LENGTH.max}
        />
      </FormLock>
      <OnlineSubmitButton
        label={t('providerReviews.submit')}
        offlineMessage={t('providerReviews.offline')}
        mutation={submission}
        onPress={submitReply}
      />
      <RestoredDraftBanner draft={draft} />
    </Sheet>
  );
}
