import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {CardList} from '../../components/layout/CardList';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {ReviewActionButton} from '../../components/reviews/ReviewActionButton';
import {ReviewCard} from '../../components/reviews/ReviewCard';
import {PageFooter, fetchNextPage} from '../../components/layout/PageFooter';
import {Screen, ScrollScreen} from '../../components/layout/Screen';
import {StaleDataBanner} from '../../components/feedback/StaleDataBanner';
import {useProviderEntry} from '../../hooks/directory/useProviderEntry';
import {
  invalidateProviderPage,
  usePortfolio,
  useProvider,
  useReviews,
} from '../../hooks/directory/useProviderPage';
import {useLocale} from '../../hooks/useLocale';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import type {RootScreenProps} from '../../navigation/routes';
import {ProviderActions} from './ProviderActions';
import {ProviderDetails, ProviderDetailsSkeleton} from './ProviderDetails';
import {ProviderPageHeader} from './ProviderPageHeader';
import {ProviderSummaryCard} from './ProviderSummaryCard';
import {StatusBanner} from './StatusBanner';

export function ProviderPageScreen({
  navigation,
  route,
}: RootScreenProps<'ProviderPage'>): ReactElement {
  const {t} = useLocale();
  const {providerId} = route.params;
  // The three queries start together, so the page loads in one round trip.
  const providerQuery = useProvider(providerId);
  const portfolioQuery = usePortfolio(providerId);
  const reviewsQuery = useReviews(providerId);
  const provider = providerQuery.data;
  const entry = useProviderEntry(providerId, provider);
  const queryClient = useQueryClient();
  const pullToRefresh = usePullToRefresh(() => invalidateProviderPage(queryClient, providerId));

  if (provider === null) {
    return (
      <ScrollScreen header={<ProviderPageHeader />}>
        <EmptyState
          icon="account-off-outline"
          hue="brown"
          title={t('directory.noLongerListed')}
          message={t('providerPage.unlistedMessage')}
          action={{
            label: t('providerPage.findAnother'),
            icon: 'magnify',
            onPress: () => navigation.popToTop(),
          }}
        />
      </ScrollScreen>
    );
  }

  const isListed = !provider || provider.status === 'Verified';
  return (
    <Screen
      hasSky
      header={<ProviderPageHeader entry={isListed ? entry : undefined} />}
      footer={entry && <ProviderActions entry={entry} />}>
      <CardList
        {...pullToRefresh}
        data={provider && reviewsQuery.data}
        keyExtractor={review => review.id}
        renderItem={({item}) => (
          <ReviewCard review={item} trailing={<ReviewActionButton review={item} />} />
        )}
        onEndReached={() => fetchNextPage(reviewsQuery)}
        header={
          <>
            <StaleDataBanner query={providerQuery} />
            {provider && <StatusBanner status={provider.status} />}
            {entry && (
              <ProviderSummaryCard
                entry={entry}
                isVerified={isListed}
                doneJobCount={provider?.doneJobCount}
              />
            )}
            <QueryBoundary
              query={providerQuery}
              skeleton={<ProviderDetailsSkeleton hasSummary={!entry} />}>
              {loadedProvider =>
                loadedProvider && (
                  <ProviderDetails provider={loadedProvider} portfolioQuery={portfolioQuery} />
                )
              }
            </QueryBoundary>
          </>
        }
        ListFooterComponent={
          provider && provider.reviewCount > 0 ? <PageFooter query={reviewsQuery} /> : null
        }
      />
    </Screen>
  );
}
