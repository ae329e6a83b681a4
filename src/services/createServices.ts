import type {DeviceServices} from './device';
import type {FirebaseClients} from './firebaseClients';
import {createHttpMediaStore} from './httpMediaStore';
import type {MediaStore} from './mediaStore';
import {createPushService, type PushService} from './pushService';

/** Everything outside the JavaScript process that the app uses. An entry point hands it to `App`. */
export interface Services extends DeviceServices {
  firebase: FirebaseClients;
  mediaStore: MediaStore;
  pushService: PushService;
}

export interface ServiceOptions {
  firebase: FirebaseClients;
  device: DeviceServices;
  /** The public URL of the storage bucket, without a trailing slash. */
  mediaBaseUrl: string;
}

export function createServices({firebase, device, mediaBaseUrl}: ServiceOptions): Services {
  return {
    ...device,
    firebase,
    mediaStore: createHttpMediaStore(firebase, mediaBaseUrl),
    pushService: createPushService(firebase, device),
  };
}
