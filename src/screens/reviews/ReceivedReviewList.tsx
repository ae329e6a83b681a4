import type {ProviderProfile, Review} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {CardList} from '../../components/layout/CardList';
import {DiscardChangesDialog} from '../../components/forms/DiscardChangesDialog';
import {EmptyState} from '../../components/feedback/EmptyState';
import {PageFooter} from '../../components/layout/PageFooter';
import {RatingSummaryCard} from '../../components/reviews/RatingSummaryCard';
import {StaleDataBanner} from '../../components/feedback/StaleDataBanner';
import {useShareProvider} from '../../hooks/directory/useShareProvider';
import {useOwnReviews} from '../../hooks/provider/useOwnProvider';
import {useLocale} from '../../hooks/useLocale';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {ReceivedReviewCard} from './ReceivedReviewCard';
import {ReplySheet} from './ReplySheet';

function EmptyReviewList({provider}: {provider: ProviderProfile}): ReactElement {
  const {t} = useLocale();
  const shareProvider = useShareProvider();
  const shareAction = {
    label: t('dashboard.share.action'),
    icon: 'share-variant-outline',
    onPress: () => shareProvider(provider),
  } as const;
  return (
    <EmptyState
      icon="star-outline"
      hue="amber"
      title={t('providerPage.noReviewsTitle')}
      message={t('providerReviews.emptyMessage')}
      action={provider.status === 'Verified' ? shareAction : undefined}
    />
  );
}

export function ReceivedReviewList({provider}: {provider: ProviderProfile}): ReactElement {
  const {query, loadedItems, loadNextPage} = useOwnReviews();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const [selectedReview, setSelectedReview] = useState<Review | null>(null);
  const [draftsByReviewId, setDraftsByReviewId] = useState<Partial<Record<string, string>>>({});
  const [isReplyDirty, setIsReplyDirty] = useState(false);

  function hasDraft({id, reply}: Review): boolean {
    const draft = draftsByReviewId[id];
    return draft !== undefined && draft !== reply;
  }

  return (
    <>
      <CardList
        {...pullToRefresh}
        data={loadedItems}
        keyExtractor={review => review.id}
        renderItem={({item}) => (
          <ReceivedReviewCard
            review={item}
            hasDraft={hasDraft(item)}
            onReply={() => setSelectedReview(item)}
          />
        )}
        onEndReached={loadNextPage}
        header={
          <>
            <StaleDataBanner query={query} />
            {provider.reviewCount > 0 && <RatingSummaryCard summary={provider} />}
          </>
        }
        ListEmptyComponent={query.data && <EmptyReviewList provider={provider} />}
        ListFooterComponent={<PageFooter query={query} />}
      />
      {selectedReview && (
        <ReplySheet
          review={selectedReview}
          draft={draftsByReviewId[selectedReview.id]}
          onDirtyChange={setIsReplyDirty}
          onClose={draft => {
            setDraftsByReviewId({...draftsByReviewId, [selectedReview.id]: draft});
            setSelectedReview(null);
          }}
        />
      )}
      <DiscardChangesDialog hasChanges={isReplyDirty || loadedItems.some(hasDraft)} />
    </>
  );
}
