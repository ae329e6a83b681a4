import type {DeviceServices} from './device';
import type {FirebaseClients} from './firebaseClients';

export type PushService = object;

export function createPushService(
  _firebase: FirebaseClients,
  _device: DeviceServices,
): PushService {
  return {};
}
