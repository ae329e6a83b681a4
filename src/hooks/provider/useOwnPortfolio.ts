import type {PortfolioItem} from '@havali/domain';
import {useQueryClient, type QueryKey, type UseQueryResult} from '@tanstack/react-query';
import {watchOwnPortfolio} from '../../services/api/ownProviderApi';
import {useOwnProviderId, useUserId} from '../../store/sessionStore';
import {useCallable} from '../useCallable';
import {useLiveQuery} from '../useLiveQuery';
import {useServices} from '../useServices';
import {useToast} from '../useToast';
import {useOwnPageRefresh} from './useOwnPageRefresh';

export interface PortfolioOrder {
  /** Shows a move at once, and reverts it if the server rejects it. */
  orderedItems: PortfolioItem[];
  moveItem: (fromIndex: number, toIndex: number) => void;
}

function usePortfolioQueryKey(): QueryKey {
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

/** Items that `ids` omits go last, as on the server. */
function sortByIds(items: PortfolioItem[], ids: string[]): PortfolioItem[] {
  return [
    ...ids.flatMap(id => items.filter(item => item.id === id)),
    ...items.filter(item => !ids.includes(item.id)),
  ];
}

export function usePortfolioOrder(items: PortfolioItem[]): PortfolioOrder {
  const queryClient = useQueryClient();
  const queryKey = usePortfolioQueryKey();
  const reorder = useCallable('reorderPortfolio', {
    // Mutations that share a scope run in sequence, so the last move is the one that persists.
    scope: {id: 'reorderPortfolio'},
    onSuccess: (_result, {ids}) =>
      queryClient.setQueryData<PortfolioItem[]>(queryKey, data => data && sortByIds(data, ids)),
    onError: useToast().showError,
  });
  const orderedItems = reorder.isPending ? sortByIds(items, reorder.variables.ids) : items;

  function moveItem(fromIndex: number, toIndex: number): void {
    const ids = orderedItems.map(item => item.id);
    const [movedId] = ids.splice(fromIndex, 1);
    ids.splice(toIndex, 0, movedId);
    reorder.mutate({ids});
  }

  return {orderedItems, moveItem};
}
