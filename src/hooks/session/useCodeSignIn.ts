import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useRef} from 'react';
import {callFunction} from '../../services/api/callFunction';
import {signInWithToken} from '../../services/api/sessionApi';
import {useServices} from '../useServices';

/** Returns a mutation that signs in with the code that `phone` received. */
export function useCodeSignIn(phone: string): UseMutationResult<void, Error, string> {
  const {firebase} = useServices();
  // A code works once, so a retry after a Firebase Auth failure must reuse the issued token.
  const tokenRef = useRef<string>(null);
  return useMutation({
    async mutationFn(code: string) {
      tokenRef.current ??= (await callFunction(firebase, 'verifyCode', {phone, code})).token;
      await signInWithToken(firebase, tokenRef.current);
    },
  });
}
