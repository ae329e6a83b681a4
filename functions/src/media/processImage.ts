import {
  AppError,
  IMAGE_CONTENT_TYPE,
  IMAGE_JPEG_QUALITY,
  MAX_IMAGE_EDGE_PX,
  getVariantKey,
  listVariantSizes,
  type ImageSize,
} from '@havali/domain';
import pLimit from 'p-limit';
import sharp, {type Sharp} from 'sharp';
import type {StoredObject} from './objectStorage';

const MAX_PIXEL_COUNT = 4096 * 4096;
const VARIANT_WEBP_QUALITY = 70;

// A decoded image occupies up to 64 MB, and an instance serves several requests at once.
const limitConcurrency = pLimit(2);

// Disables every other decoder, such as those of SVG and TIFF, because the input is untrusted.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

/** sharp writes no metadata, so the EXIF orientation is applied to the pixels. */
function decodeImage(source: Buffer): Sharp {
  return sharp(source, {limitInputPixels: MAX_PIXEL_COUNT, autoOrient: true}).flatten({
    background: 'white',
  });
}

function encodeFullImage(source: Buffer): Promise<Buffer> {
  return decodeImage(source)
    .resize(MAX_IMAGE_EDGE_PX, MAX_IMAGE_EDGE_PX, {fit: 'inside', withoutEnlargement: true})
    .jpeg({quality: 100 * IMAGE_JPEG_QUALITY, progressive: true})
    .toBuffer();
}

export function encodeVariant(source: Buffer, {width, height}: ImageSize): Promise<Buffer> {
  return decodeImage(source)
    .resize(width, height, {fit: 'cover', withoutEnlargement: true})
    .webp({quality: VARIANT_WEBP_QUALITY})
    .toBuffer();
}

async function encodeObjects(fileKey: string, source: Buffer): Promise<StoredObject[]> {
  const fullImage = await encodeFullImage(source);
  const variants = await Promise.all(
    listVariantSizes(fileKey).map(async size => ({
      key: getVariantKey(fileKey, size),
      content: await encodeVariant(fullImage, size),
      contentType: 'image/webp',
    })),
  );
  return [...variants, {key: fileKey, content: fullImage, contentType: IMAGE_CONTENT_TYPE}];
}

/** Returns one object per key of `listImageKeys`, in that order, or throws `invalidImage`. */
export async function processImage(fileKey: string, source: Buffer): Promise<StoredObject[]> {
  try {
    return await limitConcurrency(() => encodeObjects(fileKey, source));
  } catch (error) {
    throw new AppError(
      'invalidImage',
      `${fileKey} must be a JPEG, PNG or WebP image of at most ${MAX_PIXEL_COUNT} pixels: ${error}`,
    );
  }
}
