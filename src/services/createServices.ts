import {callFunction} from './api/callFunction';
import type {DeviceServices} from './device';
import type {FirebaseClients} from './firebaseClients';
import {createHttpMediaStore} from './httpMediaStore';
import type {MediaStore} from './mediaStore';
import {createPushService, type PushService} from './pushService';
import {readLocalFile, type UploadFileReader} from './uploadFile';

/** Everything outside the JavaScript process that the app uses. An entry point hands it to `App`. */
export interface Services extends DeviceServices {
  firebase: FirebaseClients;
  mediaStore: MediaStore;
  pushService: PushService;
  pagesUrl: string;
}

interface ServiceOptions {
  firebase: FirebaseClients;
  device: DeviceServices;
  /** The public URL of the storage bucket, without a trailing slash. */
  mediaBaseUrl: string;
  /** The URL of the `pages` function, without a trailing slash. */
  pagesUrl: string;
  /** Reads what `device.imagePicker` returns; the default reads a file URI. */
  readUploadFile?: UploadFileReader;
}

export function createServices({
  firebase,
  device,
  mediaBaseUrl,
  pagesUrl,
  readUploadFile = readLocalFile,
}: ServiceOptions): Services {
  return {
    ...device,
    firebase,
    pagesUrl,
    mediaStore: createHttpMediaStore({
      createUpload: (kind, signal) => callFunction(firebase, 'createUpload', {kind}, signal),
      completeUpload: (fileKey, signal) =>
        callFunction(firebase, 'completeUpload', {fileKey}, signal),
      readUploadFile,
      mediaBaseUrl,
    }),
    pushService: createPushService(firebase, device),
  };
}
