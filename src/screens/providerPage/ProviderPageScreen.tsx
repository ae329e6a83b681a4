import type {ReactElement} from 'react';
import {FailedWrites} from '../../components/feedback/FailedWrites';
import {CardList} from '../../components/layout/CardList';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {ReviewActionButton} from '../../components/reviews/ReviewActionButton';
import {ReviewCard} from '../../components/reviews/ReviewCard';
import {PageFooter} from '../../components/layout/PageFooter';
import {Screen, ScrollScreen} from '../../components/layout/Screen';
import {StaleDataBanner} from '../../components/feedback/StaleDataBanner';
import {useProviderPage} from '../../hooks/directory/useProviderPage';
import {useLocale} from '../../hooks/useLocale';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import type {RootScreenProps} from '../../navigation/routes';
import {useOpenHome} from '../../navigation/useOpenHome';
import {ProviderActions} from './ProviderActions';
import {ProviderDetails, ProviderDetailsSkeleton} from './ProviderDetails';
import {ProviderPageHeader} from './ProviderPageHeader';
import {ProviderSummaryCard} from './ProviderSummaryCard';
import {StatusBanner} from './StatusBanner';

export function ProviderPageScreen({route}: RootScreenProps<'ProviderPage'>): ReactElement {
  const {t} = useLocale();
  const {providerId} = route.params;
  const {query, provider, entry, portfolio, reviews} = useProviderPage(providerId);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const openHome = useOpenHome({keepsHomeStack: true});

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
            onPress: openHome,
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
        data={provider && reviews?.loadedItems}
        keyExtractor={review => review.id}
        renderItem={({item}) => (
          <ReviewCard review={item} trailing={<ReviewActionButton review={item} />} />
        )}
        onEndReached={reviews?.loadNextPage}
        header={
          <>
            <StaleDataBanner query={query} />
            <FailedWrites kind="savedProvider" />
            <FailedWrites kind="contactEvent" />
            <FailedWrites kind="contactClaim" />
            {provider && <StatusBanner status={provider.status} />}
            {entry && (
              <ProviderSummaryCard
                entry={entry}
                isVerified={isListed}
                doneFollowUpCount={provider?.doneFollowUpCount}
              />
            )}
            <QueryBoundary
              query={{...query, data: provider}}
              skeleton={<ProviderDetailsSkeleton hasSummary={!entry} />}>
              {loadedProvider => (
                <ProviderDetails provider={loadedProvider} portfolio={portfolio} />
              )}
            </QueryBoundary>
          </>
        }
        ListFooterComponent={
          provider && provider.reviewCount > 0 ? (
            <PageFooter query={reviews?.query ?? {...query, data: undefined}} />
          ) : null
        }
      />
    </Screen>
  );
}
