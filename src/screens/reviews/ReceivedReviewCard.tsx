import type {Review} from '@havali/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {Row} from '../../components/layout/Layout';
import {ReviewActionButton} from '../../components/reviews/ReviewActionButton';
import {ReviewCard} from '../../components/reviews/ReviewCard';
import {useHasDraft} from '../../hooks/reviews/useFormWithDraft';
import {useLocale} from '../../hooks/useLocale';
import {getReplyDraftOptions} from './replyDraft';

interface ReceivedReviewCardProps {
  review: Review;
  onReply: () => void;
  onDeleteReply: () => void;
}

export function ReceivedReviewCard({
  review,
  onReply,
  onDeleteReply,
}: ReceivedReviewCardProps): ReactElement {
  const {t} = useLocale();
  const hasDraft = useHasDraft(getReplyDraftOptions(review));
  const hasReply = review.reply !== null;
  const replyLabel = t(hasReply ? 'providerReviews.editReply' : 'providerReviews.reply');
  return (
    <ReviewCard review={review} trailing={<ReviewActionButton review={review} />}>
      <Row gap="sm">
        <Button
          fill
          isCompact
          variant={hasReply ? 'outline' : 'secondary'}
          icon={hasReply || hasDraft ? 'pencil-outline' : 'reply'}
          label={hasDraft ? t('providerReviews.continueDraft') : replyLabel}
          onPress={onReply}
        />
        {hasReply && (
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t('providerReviews.deleteReply')}
            onPress={onDeleteReply}
          />
        )}
      </Row>
    </ReviewCard>
  );
}
