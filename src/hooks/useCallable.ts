import type {AppError, CallableInput, CallableName, CallableResult} from '@havali/domain';
import type {UseMutationOptions, UseMutationResult} from '@tanstack/react-query';
import {callFunction} from '../services/api/callFunction';
import {useServices} from './useServices';
import {useSubmission} from './useSubmission';

export type CallableMutation<Name extends CallableName> = UseMutationResult<
  CallableResult<Name>,
  AppError,
  CallableInput<Name>
>;

/**
 * Returns a submission to the Cloud Function `name`, which must be idempotent. Calls of one function
 * run serially, so that a repeated request cannot overwrite a later one.
 */
export function useCallable<Name extends CallableName>(
  name: Name,
  options?: UseMutationOptions<CallableResult<Name>, AppError, CallableInput<Name>>,
): CallableMutation<Name> {
  const {firebase} = useServices();
  return useSubmission(input => callFunction(firebase, name, input), {
    scope: {id: name},
    ...options,
  });
}
