import {getErrorCode, type AppError} from '@havali/domain';
import {
  useMutation,
  useMutationState,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {sendSubmission} from '../sync/submissions/sendSubmission';

const SUBMISSION_KEY = ['submission'];

/** Returns the mutation of a form or command; see `sendSubmission`. */
export function useSubmission<Result, Input>(
  sendRequest: (input: Input) => Promise<Result>,
  options?: UseMutationOptions<Result, AppError, Input>,
): UseMutationResult<Result, AppError, Input> {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return useMutation({
    ...options,
    mutationKey: SUBMISSION_KEY,
    mutationFn: input =>
      sendSubmission(
        () => sendRequest(input),
        () => isMountedRef.current,
      ),
  });
}

/**
 * Whether a submission made since the caller mounted is pending or had no response. A later success
 * resolves that, and a later refusal does not.
 */
export function useHasUnknownOutcome(): boolean {
  const [mountedAt] = useState(() => Date.now());
  const lastSubmission = useMutationState({filters: {mutationKey: SUBMISSION_KEY}})
    .filter(({submittedAt}) => submittedAt >= mountedAt)
    .filter(({error}) => error === null || getErrorCode(error) === 'outcomeUnknown')
    .at(-1);
  return lastSubmission !== undefined && lastSubmission.status !== 'success';
}
