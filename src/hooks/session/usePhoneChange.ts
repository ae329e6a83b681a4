import type {CodeAttempt} from '@havali/domain';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {callFunction} from '../../services/api/callFunction';
import {applyUserChange} from '../../store/sessionStore';
import {sendSubmission} from '../../sync/submissions/sendSubmission';
import {useServices} from '../useServices';

/** Returns a mutation that moves the account to the phone number that received a code. */
export function usePhoneChange(userId: string): UseMutationResult<void, Error, CodeAttempt> {
  const {firebase} = useServices();
  return useMutation({
    // Only the user repeats the request, because each wrong code counts towards the lock.
    mutationFn: attempt =>
      sendSubmission(
        () => callFunction(firebase, 'changePhone', attempt),
        () => false,
      ),
    onSuccess: (_result, {phone}) => applyUserChange(userId, {phone}),
  });
}
