import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, request} from 'react-native-permissions';
import type {ImagePicker, LocalImage} from '../services/device';
import {encodeImage} from './imageEncoder';
import {deleteImage, deletePickerCopy, getImageUri, listImages, persistImage} from './imageFiles';

/**
 * The picker does not check camera access on iOS and would show a black viewfinder.
 * Android delegates to the camera app, which needs no permission.
 */
async function isCameraBlocked(): Promise<boolean> {
  return Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== 'granted';
}

/** Returns the file names. If one of `sourceUris` cannot be decoded, it rejects and persists none. */
async function importImages(sourceUris: string[]): Promise<string[]> {
  const images: LocalImage[] = [];
  // In sequence, because one decoded 12-megapixel photo occupies 48 MB.
  for (const uri of sourceUris) {
    images.push(await encodeImage(uri));
  }
  return Promise.all(images.map(persistImage));
}

export const imagePicker: ImagePicker = {
  async pickImages(source, maxCount) {
    if (source === 'camera' && (await isCameraBlocked())) {
      return {status: 'blocked'};
    }
    const response =
      source === 'camera'
        ? await launchCamera({mediaType: 'photo'})
        : await launchImageLibrary({mediaType: 'photo', selectionLimit: maxCount});
    if (response.errorCode) {
      return {status: response.errorCode === 'permission' ? 'blocked' : 'unavailable'};
    }
    if (!response.assets?.length) {
      return {status: 'cancelled'};
    }
    const sourceUris = response.assets.flatMap(({uri}) => uri ?? []);
    try {
      // Android's document picker, the fallback for the photo picker, ignores selectionLimit.
      return {status: 'picked', fileNames: await importImages(sourceUris.slice(0, maxCount))};
    } finally {
      await Promise.allSettled(sourceUris.map(deletePickerCopy));
    }
  },
  getImageUri,
  listImages,
  deleteImage,
};
