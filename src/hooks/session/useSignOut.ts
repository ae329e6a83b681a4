import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {getUserId} from '../../store/sessionStore';
import {endSession} from '../../sync/account/session';
import {useSync} from '../useSync';

/** Returns a mutation that ends the session and erases the user's data. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const sync = useSync();
  return useMutation({mutationFn: () => endSession(sync, getUserId())});
}
