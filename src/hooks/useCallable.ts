import type {AppError, CallableInput, CallableName, CallableResult} from '@havali/domain';
import {useMutation, type UseMutationOptions, type UseMutationResult} from '@tanstack/react-query';
import {callFunction} from '../services/api/callFunction';
import {useServices} from './useServices';

export type CallableMutation<Name extends CallableName> = UseMutationResult<
  CallableResult<Name>,
  AppError,
  CallableInput<Name>
>;

/** Returns a mutation that calls the Cloud Function `name`. */
export function useCallable<Name extends CallableName>(
  name: Name,
  options?: UseMutationOptions<CallableResult<Name>, AppError, CallableInput<Name>>,
): CallableMutation<Name> {
  const {firebase} = useServices();
  return useMutation({...options, mutationFn: input => callFunction(firebase, name, input)});
}
