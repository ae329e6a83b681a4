import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import {callFunction} from '../../services/api/callFunction';
import {signInWithToken} from '../../services/api/sessionApi';
import {useServices} from '../useServices';
import {useCreateId} from '../useSystem';

/** Returns a mutation that signs in with the code that `phone` received. */
export function useCodeSignIn(phone: string): UseMutationResult<void, Error, string> {
  const {firebase} = useServices();
  const createId = useCreateId();
  // A used code works again only with the same `attemptId`, as after a lost response.
  const [attemptId] = useState(() => createId());
  return useMutation({
    async mutationFn(code: string) {
      const {token} = await callFunction(firebase, 'verifyCode', {phone, code, attemptId});
      await signInWithToken(firebase, token);
    },
  });
}
