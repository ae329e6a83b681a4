import {MINUTE_MS, type Coordinates} from '@havali/domain';
import {useMutation, useQuery} from '@tanstack/react-query';
import {MEMORY_ONLY} from '../../services/queryCache';
import {useServices} from '../useServices';

/** `unavailable` means that permission is granted but the phone found no position. */
export type LocationStatus = 'pending' | 'denied' | 'blocked' | 'unavailable' | 'located';

export interface DevicePosition {
  status: LocationStatus;
  position: Coordinates | null;
  /** Prompts for permission if necessary, then reads the position. */
  requestPosition: () => void;
}

/** Does not prompt by itself. The position is neither stored nor sent anywhere. */
export function useDevicePosition(): DevicePosition {
  const {location} = useServices();
  const permissionQuery = useQuery({
    ...MEMORY_ONLY,
    queryKey: ['locationPermission'],
    queryFn: () => location.hasPermission(),
  });
  const positionQuery = useQuery({
    ...MEMORY_ONLY,
    queryKey: ['position'],
    queryFn: () => location.getPosition(),
    enabled: permissionQuery.data === true,
    staleTime: 2 * MINUTE_MS,
  });
  const permissionRequest = useMutation({
    mutationFn: () => location.requestPermission(),
    onSuccess: status =>
      status === 'granted' && Promise.all([permissionQuery.refetch(), positionQuery.refetch()]),
  });

  function getStatus(): LocationStatus {
    if (permissionQuery.data === false) {
      return permissionRequest.data === 'blocked' ? 'blocked' : 'denied';
    }
    if (positionQuery.data) {
      return 'located';
    }
    return positionQuery.isError ? 'unavailable' : 'pending';
  }

  return {
    status: getStatus(),
    position: permissionQuery.data ? (positionQuery.data ?? null) : null,
    requestPosition: () => permissionRequest.mutate(),
  };
}
