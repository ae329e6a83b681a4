import {useMutation} from '@tanstack/react-query';

export interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns list props that show the spinner for a pull only, not for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefreshProps {
  const {isPending, mutate} = useMutation({mutationFn: () => refetch()});
  return {refreshing: isPending, onRefresh: () => mutate()};
}
