import {MINUTE_MS, type PortfolioItem, type ProviderProfile, type Review} from '@havali/domain';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  REVIEW_PAGE_SIZE,
  fetchPortfolio,
  fetchProvider,
  fetchReviewPage,
  type ProviderPageRequest,
  type ReviewCursor,
} from '../../services/api/providerPageApi';
import {useOwnProviderId} from '../../store/sessionStore';
import {useServices} from '../useServices';

// Long enough that returning from a call does not download the portfolio and reviews again.
const PAGE_STALE_TIME_MS = 10 * MINUTE_MS;

function usePageRequest(providerId: string): ProviderPageRequest {
  return {providerId, isOwner: useOwnProviderId() === providerId};
}

function getStaleTime({isOwner}: ProviderPageRequest): number {
  return isOwner ? 0 : PAGE_STALE_TIME_MS;
}

/** `data` is null when the provider is not listed. */
export function useProvider(
  providerId: string,
  staleTime = 0,
): UseQueryResult<ProviderProfile | null> {
  const {firebase} = useServices();
  const request = usePageRequest(providerId);
  return useQuery({
    queryKey: ['providerPage', providerId, 'profile', request.isOwner],
    queryFn: () => fetchProvider(firebase, request),
    staleTime,
  });
}

export function usePortfolio(providerId: string): UseQueryResult<PortfolioItem[]> {
  const {firebase} = useServices();
  const request = usePageRequest(providerId);
  return useQuery({
    queryKey: ['providerPage', providerId, 'portfolio'],
    queryFn: () => fetchPortfolio(firebase, request),
    staleTime: getStaleTime(request),
  });
}

function flattenPages({pages}: InfiniteData<Review[]>): Review[] {
  return pages.flat();
}

function getNextCursor(page: Review[]): ReviewCursor | null {
  const lastReview = page.at(REVIEW_PAGE_SIZE - 1);
  return lastReview ? {createdAt: lastReview.createdAt, id: lastReview.id} : null;
}

export function useReviews(providerId: string): UseInfiniteQueryResult<Review[]> {
  const {firebase} = useServices();
  const request = usePageRequest(providerId);
  return useInfiniteQuery({
    queryKey: ['providerPage', providerId, 'reviews'],
    queryFn: ({pageParam}) => fetchReviewPage(firebase, request, pageParam),
    initialPageParam: null as ReviewCursor | null,
    getNextPageParam: getNextCursor,
    select: flattenPages,
    staleTime: getStaleTime(request),
  });
}

export function invalidateProviderPage(
  queryClient: QueryClient,
  providerId: string,
): Promise<void> {
  return queryClient.invalidateQueries({queryKey: ['providerPage', providerId]});
}
