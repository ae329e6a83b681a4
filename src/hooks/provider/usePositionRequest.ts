import {roundCoordinates, type Coordinates} from '@havali/domain';
import {useMutation} from '@tanstack/react-query';
import type {PermissionStatus} from '../../services/deviceTypes';
import {useServices} from '../useServices';

interface PositionRequest {
  /** The outcome of the last request; `unavailable` means that the phone found no position. */
  status: PermissionStatus | 'unavailable' | undefined;
  isPending: boolean;
  requestPosition: () => void;
}

/** Reads the phone's position on request. It is rounded here, so the exact one is never stored. */
export function usePositionRequest(onLocated: (position: Coordinates) => void): PositionRequest {
  const {location} = useServices();
  const {data, isError, isPending, mutate} = useMutation({
    async mutationFn() {
      const permission = await location.requestPermission();
      if (permission === 'granted') {
        onLocated(roundCoordinates(await location.getPosition()));
      }
      return permission;
    },
  });
  return {status: isError ? 'unavailable' : data, isPending, requestPosition: () => mutate()};
}
