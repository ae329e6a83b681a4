import {File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';
import type {LocalImage} from '../services/device';

function getImageFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

/** Moves an image out of the cache directory, which the system may empty, and returns its file name. */
export async function persistImage({uri}: LocalImage): Promise<string> {
  const file = new File(uri);
  await file.move(getImageFile(file.name));
  return file.name;
}

export function getImageUri(fileName: string): string {
  return getImageFile(fileName).uri;
}

/** Other libraries also write to the document directory, but no JPEG. */
export async function listImages(): Promise<string[]> {
  return Paths.document
    .list()
    .map(({name}) => name)
    .filter(name => name.endsWith('.jpg'));
}

export async function deleteImage(fileName: string): Promise<void> {
  const file = getImageFile(fileName);
  if (file.exists) {
    file.delete();
  }
}

/**
 * Deletes the full-size copy, with its GPS metadata, that the picker writes to a temporary directory.
 * On Android, a gallery app that answers with a file:// URI yields the user's original, which stays.
 */
export async function deletePickerCopy(uri: string): Promise<void> {
  if (Platform.OS === 'ios' || uri.startsWith(Paths.cache.uri)) {
    new File(uri).delete();
  }
}
