import type {Coordinates} from '@havali/domain';
import {useMutation} from '@tanstack/react-query';
import {useServices} from '../useServices';

/** About the distance between two alleys. A larger error can lead directions to another street. */
const MAX_POSITION_ERROR_METERS = 50;

export interface AddressPositionRequest {
  isPending: boolean;
  /** Whether the last request found a position. */
  isLocated: boolean;
  /** Why the last request found no position. */
  failure: 'positionRefused' | 'positionUnavailable' | null;
  requestPosition(onLocated: (position: Coordinates) => void): void;
  /** Discards the result of a pending request, and clears `failure`. */
  cancelRequest(): void;
}

/** Reads a position that is precise enough for directions, after asking for permission. */
export function useAddressPosition(): AddressPositionRequest {
  const {location} = useServices();
  const {data, isPending, isError, mutate, reset} = useMutation({
    mutationFn: async () =>
      (await location.requestPermission()) === 'granted'
        ? location.getPrecisePosition(MAX_POSITION_ERROR_METERS)
        : null,
  });
  const refusal = data === null ? 'positionRefused' : null;
  return {
    isPending,
    isLocated: Boolean(data),
    failure: isError ? 'positionUnavailable' : refusal,
    // A callback that is passed to `mutate` does not run after `reset`.
    requestPosition: onLocated =>
      mutate(undefined, {onSuccess: position => position && onLocated(position)}),
    cancelRequest: reset,
  };
}
