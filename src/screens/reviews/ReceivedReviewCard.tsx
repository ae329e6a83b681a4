import type {Review} from '@havali/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {ReviewActionButton} from '../../components/reviews/ReviewActionButton';
import {ReviewCard} from '../../components/reviews/ReviewCard';
import {useLocale} from '../../hooks/useLocale';

interface ReceivedReviewCardProps {
  review: Review;
  hasDraft: boolean;
  onReply: () => void;
}

export function ReceivedReviewCard({
  review,
  hasDraft,
  onReply,
}: ReceivedReviewCardProps): ReactElement {
  const {t} = useLocale();
  const hasReply = review.reply !== null;
  const replyLabel = t(hasReply ? 'providerReviews.editReply' : 'providerReviews.reply');
  return (
    <ReviewCard review={review} trailing={<ReviewActionButton review={review} />}>
      <Button
        isCompact
        variant={hasReply ? 'outline' : 'secondary'}
        icon={hasReply || hasDraft ? 'pencil-outline' : 'reply'}
        label={hasDraft ? t('providerReviews.continueDraft') : replyLabel}
        onPress={onReply}
      />
    </ReviewCard>
  );
}
