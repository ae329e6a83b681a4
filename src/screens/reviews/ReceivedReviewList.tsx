import {
  EMPTY_REVIEW_FILTER,
  isReviewFilterActive,
  type ProviderProfile,
  type Review,
} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {CardList} from '../../components/layout/CardList';
import {EmptyState} from '../../components/feedback/EmptyState';
import {DarkLeadBlock} from '../../components/layout/LeadBlock';
import {PageFooter} from '../../components/layout/PageFooter';
import {RatingBreakdown} from '../../components/reviews/RatingBreakdown';
import {NoMatchingReviews} from '../../components/reviews/NoMatchingReviews';
import {ReviewFilterBar} from '../../components/reviews/ReviewFilterBar';
import {StaleDataBanner} from '../../components/feedback/StaleDataBanner';
import {useShareProvider} from '../../hooks/directory/useShareProvider';
import {useOwnReviews} from '../../hooks/provider/useOwnProvider';
import {useLocale} from '../../hooks/useLocale';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {DeleteReplyDialog} from './DeleteReplyDialog';
import {ReceivedReviewCard} from './ReceivedReviewCard';
import {ReplySheet} from './ReplySheet';

function EmptyReviewList({provider}: {provider: ProviderProfile}): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const shareProvider = useShareProvider();
  const isListed = provider.status === 'Verified';
  const shareAction = {
    label: t('dashboard.share.action'),
    icon: 'share-variant-outline',
    onPress: () => shareProvider(provider),
  } as const;
  const portfolioAction = {
    label: t('portfolioManager.add'),
    icon: 'image-plus',
    onPress: () => navigation.navigate('PortfolioManager'),
  } as const;
  return (
    <EmptyState
      icon="star-outline"
      hue="amber"
      title={t('providerPage.noReviewsTitle')}
      message={t(isListed ? 'providerReviews.emptyMessage' : 'providerReviews.unlistedMessage')}
      action={isListed ? shareAction : portfolioAction}
    />
  );
}

export function ReceivedReviewList({provider}: {provider: ProviderProfile}): ReactElement {
  const [filter, setFilter] = useState(EMPTY_REVIEW_FILTER);
  const {query, loadedItems, loadNextPage} = useOwnReviews(filter);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const [selectedReview, setSelectedReview] = useState<Review | null>(null);
  const [deletionReviewId, setDeletionReviewId] = useState<string | null>(null);

  const emptyList = isReviewFilterActive(filter) ? (
    <NoMatchingReviews onClear={() => setFilter(EMPTY_REVIEW_FILTER)} />
  ) : (
    <EmptyReviewList provider={provider} />
  );

  return (
    <>
      <CardList
        {...pullToRefresh}
        data={loadedItems}
        keyExtractor={review => review.id}
        renderItem={({item}) => (
          <ReceivedReviewCard
            review={item}
            onReply={() => setSelectedReview(item)}
            onDeleteReply={() => setDeletionReviewId(item.id)}
          />
        )}
        onEndReached={loadNextPage}
        header={
          <>
            <StaleDataBanner query={query} />
            {provider.reviewCount > 0 && (
              <DarkLeadBlock>
                <RatingBreakdown summary={provider} />
              </DarkLeadBlock>
            )}
            {provider.reviewCount > 1 && (
              <ReviewFilterBar
                ratingCounts={provider.ratingCounts}
                filter={filter}
                onChange={setFilter}
              />
            )}
          </>
        }
        ListEmptyComponent={query.data && emptyList}
        ListFooterComponent={<PageFooter query={query} />}
      />
      {selectedReview && (
        <ReplySheet review={selectedReview} onClose={() => setSelectedReview(null)} />
      )}
      {deletionReviewId !== null && (
        <DeleteReplyDialog reviewId={deletionReviewId} onClose={() => setDeletionReviewId(null)} />
      )}
    </>
  );
}
