import type {FirebaseClients} from './firebaseClients';
import type {MediaStore} from './mediaStore';

export function createHttpMediaStore(_firebase: FirebaseClients, mediaBaseUrl: string): MediaStore {
  return {
    upload: () => Promise.reject(new Error('upload is not implemented')),
    urlFor: fileKey => `${mediaBaseUrl}/${fileKey}`,
  };
}
