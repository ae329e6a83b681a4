import {MAX_PORTFOLIO_ITEM_COUNT, type PortfolioItem} from '@havali/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {fetchPortfolio} from '../../services/api/providerPageApi';
import {MEMORY_ONLY} from '../../services/queryCache';
import {useServices} from '../useServices';
import {useProviderPage} from './useProviderPage';

interface Portfolio {
  query: UseQueryResult<PortfolioItem[]>;
  /** The items of the provider's page, until `query` has loaded all of them. */
  loadedItems: PortfolioItem[];
  totalCount: number;
}

export function usePortfolio(providerId: string): Portfolio {
  const {firebase} = useServices();
  const {provider, portfolio: pageItems = []} = useProviderPage(providerId);
  const expectedCount = Math.max(provider?.portfolioCount ?? 0, pageItems.length);
  const query = useQuery({
    ...MEMORY_ONLY,
    queryKey: ['portfolio', providerId, provider?.version],
    queryFn: () => fetchPortfolio(firebase, providerId, MAX_PORTFOLIO_ITEM_COUNT),
    enabled: expectedCount > pageItems.length,
    // The portfolio of one version never changes.
    staleTime: Infinity,
  });
  return {
    query,
    loadedItems: query.data ?? pageItems,
    totalCount: query.data?.length ?? expectedCount,
  };
}
