import type {PortfolioItem} from '@havali/domain';
import type {QueryKey, UseQueryResult} from '@tanstack/react-query';
import {watchOwnPortfolio} from '../../services/api/ownProviderApi';
import {useOwnProviderId, useUserId} from '../../store/sessionStore';
import {useLiveQuery} from '../useLiveQuery';
import {useServices} from '../useServices';
import {useOwnPageRefresh} from './useOwnPageRefresh';

export function usePortfolioQueryKey(): QueryKey {
  return ['ownPortfolio', useUserId(), useOwnProviderId()];
}

export function useOwnPortfolio(): UseQueryResult<PortfolioItem[]> {
  const {firebase} = useServices();
  const providerId = useOwnProviderId();
  const query = useLiveQuery(
    usePortfolioQueryKey(),
    providerId ? watchOwnPortfolio(firebase, providerId) : null,
  );
  useOwnPageRefresh(query.data);
  return query;
}
