import {File, Paths} from 'expo-file-system';
import type {LocalImage} from '../services/device';

/** Moves an image out of the cache directory, which the system may empty while the app is closed. */
export async function persistImage({uri}: LocalImage): Promise<LocalImage> {
  const source = new File(uri);
  const destination = new File(Paths.document, source.name);
  await source.move(destination);
  return {uri: destination.uri};
}

export async function deleteImage({uri}: LocalImage): Promise<void> {
  const file = new File(uri);
  if (file.exists) {
    file.delete();
  }
}
