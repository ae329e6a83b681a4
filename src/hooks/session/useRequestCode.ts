import type {CodeWarning, EpochMs} from '@havali/domain';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {callFunction} from '../../services/api/callFunction';
import {useLocale} from '../useLocale';
import {useServices} from '../useServices';

export interface CodeRequest {
  phone: string;
  /** In device time, not server time. */
  resendAt: EpochMs;
  warning?: CodeWarning;
}

/** Returns a mutation that sends a sign-in code to a phone number. */
export function useRequestCode(
  onSuccess: (request: CodeRequest) => void,
): UseMutationResult<CodeRequest, Error, string> {
  const {firebase} = useServices();
  const {language} = useLocale();
  return useMutation({
    async mutationFn(phone: string) {
      const {resendAfterMs, warning} = await callFunction(firebase, 'requestCode', {
        phone,
        language,
      });
      return {phone, resendAt: Date.now() + resendAfterMs, warning};
    },
    onSuccess: request => onSuccess(request),
  });
}
