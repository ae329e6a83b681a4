import type {Review} from '@havali/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {Row} from '../../components/layout/Layout';
import {ReviewActionButton} from '../../components/reviews/ReviewActionButton';
import {ReviewCard} from '../../components/reviews/ReviewCard';
import {useLocale} from '../../hooks/useLocale';

interface ReceivedReviewCardProps {
  review: Review;
  hasDraft: boolean;
  onReply: () => void;
  onDeleteReply: () => void;
}

export function ReceivedReviewCard({
  review,
  hasDraft,
  onReply,
  onDeleteReply,
}: ReceivedReviewCardProps): ReactElement {
  const {t} = useLocale();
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
