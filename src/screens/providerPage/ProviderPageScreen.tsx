import {EMPTY_REVIEW_FILTER, isReviewFilterActive} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {FailedWrites} from '../../components/feedback/FailedWrites';
import {ErrorState, QueryBoundary} from '../../components/feedback/QueryBoundary';
import {StaleDataBanner} from '../../components/feedback/StaleDataBanner';
import {CardList} from '../../components/layout/CardList';
import {FallbackScreen} from '../../components/layout/FallbackScreen';
import {PageFooter} from '../../components/layout/PageFooter';
import {Screen} from '../../components/layout/Screen';
import {NoMatchingReviews} from '../../components/reviews/NoMatchingReviews';
import {ReviewActionButton} from '../../components/reviews/ReviewActionButton';
import {ReviewCard} from '../../components/reviews/ReviewCard';
import {useProviderPage} from '../../hooks/directory/useProviderPage';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import type {RootScreenProps} from '../../navigation/routes';
import {createThemedStyles} from '../../theme';
import {OtherCityBanner} from './OtherCityBanner';
import {ProviderActions} from './ProviderActions';
import {COVER_HEIGHT, ProviderCover} from './ProviderCover';
import {ProviderDetails, ProviderDetailsSkeleton} from './ProviderDetails';
import {PAGE_HEADER_HEIGHT, ProviderPageHeader} from './ProviderPageHeader';
import {ProviderStatistics} from './ProviderStatistics';
import {ProviderSummary} from './ProviderSummary';
import {ReviewOverview} from './ReviewOverview';
import {StatusBanner} from './StatusBanner';
import {UnlistedProviderState} from './UnlistedProviderState';

const COLLAPSE_SCROLL_OFFSET = COVER_HEIGHT - PAGE_HEADER_HEIGHT;

function ProviderPage({route}: RootScreenProps<'ProviderPage'>): ReactElement {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const {providerId} = route.params;
  const [reviewFilter, setReviewFilter] = useState(EMPTY_REVIEW_FILTER);
  const [isHeaderCollapsed, setIsHeaderCollapsed] = useState(false);
  const {query, provider, entry, portfolio, reviews} = useProviderPage(providerId, reviewFilter);
  const pullToRefresh = usePullToRefresh(query.refetch);

  if (provider === null) {
    return (
      <FallbackScreen>
        <UnlistedProviderState />
      </FallbackScreen>
    );
  }
  if (!entry && query.isError && !query.isFetching) {
    return (
      <FallbackScreen>
        <ErrorState error={query.error} onRetry={() => query.refetch()} />
      </FallbackScreen>
    );
  }

  const isListed = !provider || provider.status === 'Verified';
  const coverImageKey = portfolio ? portfolio.at(0)?.imageKey : provider?.previewImageKeys.at(0);
  const isFiltered = isReviewFilterActive(reviewFilter);
  const isFilterLoading = reviews?.query.isFetching && reviews.loadedItems.length === 0;
  return (
    <Screen
      header={
        <ProviderPageHeader
          entry={entry}
          isListed={isListed}
          isCollapsed={isHeaderCollapsed}
          hasCoverPhoto={coverImageKey !== undefined}
        />
      }
      footer={entry && <ProviderActions entry={entry} />}>
      <View style={styles.page}>
        <CardList
          {...pullToRefresh}
          progressViewOffset={PAGE_HEADER_HEIGHT}
          data={provider && reviews?.loadedItems}
          keyExtractor={review => review.id}
          renderItem={({item}) => (
            <ReviewCard review={item} trailing={<ReviewActionButton review={item} />} />
          )}
          onEndReached={reviews?.loadNextPage}
          onScroll={({nativeEvent}) =>
            setIsHeaderCollapsed(nativeEvent.contentOffset.y > COLLAPSE_SCROLL_OFFSET)
          }
          header={
            <>
              <ProviderCover
                providerId={providerId}
                imageKey={coverImageKey}
                photoCount={provider?.portfolioCount ?? 0}
              />
              {entry && <ProviderSummary entry={entry} isVerified={isListed} />}
              {provider && <StatusBanner status={provider.status} />}
              {entry && <OtherCityBanner cityId={entry.cityId} />}
              <StaleDataBanner query={query} />
              <FailedWrites kind="savedProvider" />
              <FailedWrites kind="contactEvent" />
              <FailedWrites kind="contactClaim" />
              {entry && <ProviderStatistics entry={entry} provider={provider} />}
              <QueryBoundary
                query={{...query, data: provider}}
                skeleton={<ProviderDetailsSkeleton hasSummary={!entry} />}>
                {loadedProvider => (
                  <>
                    <ProviderDetails provider={loadedProvider} portfolio={portfolio} />
                    <ReviewOverview
                      provider={loadedProvider}
                      filter={reviewFilter}
                      onFilterChange={setReviewFilter}
                    />
                  </>
                )}
              </QueryBoundary>
              {isFiltered && reviews?.query.data?.length === 0 && (
                <NoMatchingReviews onClear={() => setReviewFilter(EMPTY_REVIEW_FILTER)} />
              )}
            </>
          }
          ListFooterComponent={
            provider && provider.reviewCount > 0 ? (
              // Without `minHeight`, the emptied list would shrink and change the scroll offset.
              <View style={isFilterLoading && {minHeight: windowHeight}}>
                <PageFooter query={reviews?.query ?? {...query, data: undefined}} />
              </View>
            ) : null
          }
        />
      </View>
    </Screen>
  );
}

/** A link to another provider reuses the route, so the key resets the filter and scroll offset. */
export function ProviderPageScreen(props: RootScreenProps<'ProviderPage'>): ReactElement {
  return <ProviderPage key={props.route.params.providerId} {...props} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.surface},
}));
