import {SECOND_MS, type CallableInput, type CallableResult} from '@havali/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {callAsAdmin} from '../../devServerClient';

type AdminListName = 'listPendingApprovals' | 'listSupportThreads' | 'listReports';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

export function useAdminList<Name extends AdminListName>(
  name: Name,
): UseQueryResult<CallableResult<Name>> {
  return useQuery({
    queryKey: ['admin', name],
    queryFn: () => callAsAdmin(name, {} as CallableInput<Name>),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** The mutation stays pending until the admin lists show its result. */
export function useAdminAction<Input>(
  runAction: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: runAction,
    onSettled: () => queryClient.invalidateQueries({queryKey: ['admin']}),
  });
}
