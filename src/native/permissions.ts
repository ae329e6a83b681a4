import type {PermissionStatus as SystemPermissionStatus} from 'react-native-permissions';
import type {PermissionStatus} from '../services/deviceTypes';

const PERMISSION_STATUSES: Record<SystemPermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export function convertPermissionStatus(status: SystemPermissionStatus): PermissionStatus {
  return PERMISSION_STATUSES[status];
}
