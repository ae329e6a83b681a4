import type {Coordinates} from '@havali/domain';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {PermissionStatus} from '../../services/deviceTypes';
import {useServices} from '../useServices';

/** Reads the phone's exact position on request. `data` is the permission's status. */
export function useAddressPosition(
  onLocated: (position: Coordinates) => void,
): UseMutationResult<PermissionStatus, Error, void> {
  const {location} = useServices();
  return useMutation({
    async mutationFn() {
      const permission = await location.requestPermission();
      if (permission === 'granted') {
        onLocated(await location.getPosition());
      }
      return permission;
    },
  });
}
