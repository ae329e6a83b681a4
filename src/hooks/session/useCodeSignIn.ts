import type {EpochMs} from '@havali/domain';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useRef} from 'react';
import {callFunction} from '../../services/api/callFunction';
import {signInWithToken} from '../../services/api/sessionApi';
import {useLocale} from '../useLocale';
import {useServices} from '../useServices';

export interface CodeRequest {
  phone: string;
  /** By this phone's clock. */
  resendAt: EpochMs;
}

/** Returns a mutation that sends a sign-in code to a phone number. */
export function useRequestCode(
  onSuccess: (request: CodeRequest) => void,
): UseMutationResult<CodeRequest, Error, string> {
  const {firebase} = useServices();
  const {language} = useLocale();
  return useMutation({
    async mutationFn(phone: string) {
      const {resendAfterMs} = await callFunction(firebase, 'requestCode', {phone, language});
      return {phone, resendAt: Date.now() + resendAfterMs};
    },
    onSuccess: request => onSuccess(request),
  });
}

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
