import {isPositionPlausible, roundCoordinates, type City, type Coordinates} from '@havali/domain';
import {useMutation} from '@tanstack/react-query';
import type {PermissionStatus} from '../../services/deviceTypes';
import {useServices} from '../useServices';

interface PositionResult {
  status: PermissionStatus | 'tooFar';
  position?: Coordinates;
}

interface PositionRequest {
  /** The outcome of the last request; `unavailable` means that the phone found no position. */
  status: PositionResult['status'] | 'unavailable' | undefined;
  isPending: boolean;
  requestPosition: () => void;
}

/** Reads the phone's position on request. It is rounded here, so the exact one is never stored. */
export function usePositionRequest(
  city: City,
  baseDistrictId: string,
  onLocated: (position: Coordinates) => void,
): PositionRequest {
  const {location} = useServices();
  const {data, isError, isPending, mutate} = useMutation({
    async mutationFn(): Promise<PositionResult> {
      const status = await location.requestPermission();
      if (status !== 'granted') {
        return {status};
      }
      const position = roundCoordinates(await location.getPosition());
      return isPositionPlausible(city, baseDistrictId, position)
        ? {status, position}
        : {status: 'tooFar'};
    },
  });
  return {
    status: isError ? 'unavailable' : data?.status,
    isPending,
    // A callback of `mutate` does not run after an unmount, when the district may have changed.
    requestPosition: () =>
      mutate(undefined, {onSuccess: ({position}) => position && onLocated(position)}),
  };
}
