import type {PortfolioItem} from '@havali/domain';
import type {QueryKey, UseQueryResult} from '@tanstack/react-query';
import {watchOwnPortfolio} from '../../services/api/ownProviderApi';
import {useOwnProviderId, useUserId} from '../../store/sessionStore';
import {useLiveQuery} from '../useLiveQuery';
import {useServices} from '../useServices';

export function usePortfolioQueryKey(): QueryKey {
  return ['ownPortfolio', useUserId(), useOwnProviderId()];
}

export function useOwnPortfolio(isEnabled = true): UseQueryResult<PortfolioItem[]> {
  const {firebase} = useServices();
  const providerId = useOwnProviderId();
  return useLiveQuery(
    usePortfolioQueryKey(),
    providerId && isEnabled ? watchOwnPortfolio(firebase, providerId) : null,
  );
}
