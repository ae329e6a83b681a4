import {
  EMPTY_REVIEW_FILTER,
  createListingEntry,
  isReviewFilterActive,
  type ListingEntry,
  type PortfolioItem,
  type ProviderProfile,
  type Review,
  type ReviewFilter,
} from '@havali/domain';
import {hashKey, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {FIRST_REVIEW_COUNT, fetchReviews} from '../../services/api/providerPageApi';
import {MEMORY_ONLY} from '../../services/queryCache';
import {useProviderRecord} from '../../store/providerRecordStore';
import {useOwnProviderId} from '../../store/sessionStore';
import {
  applyRecordToPage,
  getProviderPageQueryKey,
  loadProviderPage,
} from '../../sync/providers/providerPages';
import {useOwnPortfolio} from '../provider/useOwnPortfolio';
import {useOwnProvider, useOwnReviews} from '../provider/useOwnProvider';
import {usePagination, type Pages} from '../usePagination';
import {useRefetchOnFocus} from '../useRefetchOnFocus';
import {useSync} from '../useSync';

/** Each part is undefined until it has loaded. */
interface ProviderPageState {
  query: UseQueryResult;
  /** Null when the provider is not listed. */
  provider: ProviderProfile | null | undefined;
  /** Available before `provider` if the phone has the provider's card. */
  entry: ListingEntry | undefined;
  /** Only the first items, except for the owner; `usePortfolio` loads the rest. */
  portfolio: PortfolioItem[] | undefined;
  reviews: Pages<Review> | undefined;
}

function usePublicPage(
  providerId: string,
  filter: ReviewFilter,
  isEnabled: boolean,
): ProviderPageState {
  const sync = useSync();
  const query = useQuery({
    queryKey: getProviderPageQueryKey(providerId),
    queryFn: () => loadProviderPage(sync, providerId),
    enabled: isEnabled,
  });
  useRefetchOnFocus(options => isEnabled && query.refetch(options));
  const record = useProviderRecord(providerId);
  const page = applyRecordToPage(query.data, record);
  const content = page?.content ?? undefined;
  const version = content && page?.provider.version;

  const {maxCount, getPages} = usePagination<Review>(
    FIRST_REVIEW_COUNT,
    hashKey([version, filter]),
  );
  const isPageContent = maxCount === FIRST_REVIEW_COUNT && !isReviewFilterActive(filter);
  const reviewsQuery = useQuery({
    ...MEMORY_ONLY,
    queryKey: ['reviews', providerId, version, maxCount, filter],
    queryFn: () => fetchReviews(sync.services.firebase, providerId, maxCount, filter),
    enabled: content !== undefined,
    initialData: isPageContent ? content?.reviews : undefined,
    // The reviews of one version never change.
    staleTime: Infinity,
  });
  return {
    query,
    provider: page && page.provider,
    entry: page ? createListingEntry(page.provider) : (record?.entry ?? undefined),
    portfolio: content?.portfolio,
    reviews: content && getPages(reviewsQuery),
  };
}

/** The owner's page is live, and is readable in any status. */
function useOwnPage(filter: ReviewFilter, isEnabled: boolean): ProviderPageState {
  const query = useOwnProvider(isEnabled);
  return {
    query,
    provider: query.data,
    entry: query.data ? createListingEntry(query.data) : undefined,
    portfolio: useOwnPortfolio(isEnabled).data,
    reviews: useOwnReviews(filter, isEnabled),
  };
}

export function useProviderPage(
  providerId: string,
  reviewFilter = EMPTY_REVIEW_FILTER,
): ProviderPageState {
  const isOwner = useOwnProviderId() === providerId;
  const ownPage = useOwnPage(reviewFilter, isOwner);
  const publicPage = usePublicPage(providerId, reviewFilter, !isOwner);
  return isOwner ? ownPage : publicPage;
}
