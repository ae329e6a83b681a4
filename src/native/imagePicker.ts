import {Platform} from 'react-native';
import {type Asset, launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, request} from 'react-native-permissions';
import type {ImagePicker} from '../services/device';
import {encodeImage} from './imageEncoder';
import {deleteImage, getImageUri, persistImage} from './imageFiles';

/**
 * The picker does not check camera access on iOS and would show a black viewfinder.
 * Android delegates to the camera app, which needs no permission.
 */
async function isCameraBlocked(): Promise<boolean> {
  return Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== 'granted';
}

/** Returns the file names. Encodes in sequence, because one decoded 12-megapixel photo occupies 48 MB. */
async function encodeAssets(assets: Asset[]): Promise<string[]> {
  const fileNames: string[] = [];
  for (const {uri} of assets) {
    if (uri) {
      fileNames.push(await persistImage(await encodeImage(uri)));
    }
  }
  return fileNames;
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
    // Android's document picker, the fallback for the photo picker, ignores selectionLimit.
    return {status: 'picked', fileNames: await encodeAssets(response.assets.slice(0, maxCount))};
  },
  getImageUri,
  deleteImage,
};
