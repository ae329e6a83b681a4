import type {PortfolioItem} from '@havali/domain';
import {useQueryClient} from '@tanstack/react-query';
import {useCallable} from '../useCallable';
import {useToast} from '../useToast';
import {usePortfolioQueryKey} from './useOwnPortfolio';

interface PortfolioOrder {
  /** Shows a move at once, and reverts it if the server rejects it. */
  orderedItems: PortfolioItem[];
  moveItem: (fromIndex: number, toIndex: number) => void;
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
