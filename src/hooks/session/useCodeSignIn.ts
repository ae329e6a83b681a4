import type {CodeAttempt} from '@havali/domain';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {callFunction} from '../../services/api/callFunction';
import {signInWithToken} from '../../services/api/sessionApi';
import {useServices} from '../useServices';

/** Returns a mutation that signs in with the code that a phone number received. */
export function useCodeSignIn(): UseMutationResult<void, Error, CodeAttempt> {
  const {firebase} = useServices();
  return useMutation({
    async mutationFn(attempt: CodeAttempt) {
      const {token} = await callFunction(firebase, 'verifyCode', attempt);
      await signInWithToken(firebase, token);
    },
  });
}
