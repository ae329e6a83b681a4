import {IMAGE_JPEG_QUALITY, MAX_IMAGE_EDGE_PX} from '@havali/domain';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import type {LocalImage} from '../services/device';

/**
 * Writes a JPEG of at most MAX_IMAGE_EDGE_PX. Decoding applies the EXIF orientation and encoding
 * writes pixels only, so a small image is re-encoded too: that removes its GPS metadata.
 */
export async function encodeImage(sourceUri: string): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const {width, height} = original;
  if (Math.max(width, height) > MAX_IMAGE_EDGE_PX) {
    context.resize(width >= height ? {width: MAX_IMAGE_EDGE_PX} : {height: MAX_IMAGE_EDGE_PX});
  }
  const resized = await context.renderAsync();
  const {uri} = await resized.saveAsync({format: SaveFormat.JPEG, compress: IMAGE_JPEG_QUALITY});

  // Frees the native bitmaps without waiting for garbage collection.
  [original, resized, context].forEach(sharedObject => sharedObject.release());
  return {uri};
}
