import {MEDIA_KINDS, isFileKeyOfKind, type MediaKind} from './models';

export interface ImageSize {
  width: number;
  height: number;
}

/**
 * The centre crops that the server stores beside each full image, in pixels, smallest first.
 * A size is part of an object key, so a new one needs a migration.
 */
const VARIANT_SIZES: Record<MediaKind, ImageSize[]> = {
  profile: [
    {width: 180, height: 180},
    {width: 360, height: 360},
  ],
  portfolio: [
    {width: 360, height: 270},
    {width: 880, height: 520},
  ],
  identity: [],
  license: [],
};

/** Pixels per dp. A ratio of 3 would nearly double a photo's bytes without a visible gain. */
const MAX_PIXEL_RATIO = 2;

export function listVariantSizes(fileKey: string): ImageSize[] {
  const kind = MEDIA_KINDS.find(candidate => isFileKeyOfKind(fileKey, candidate));
  return kind ? VARIANT_SIZES[kind] : [];
}

export function getVariantKey(fileKey: string, {width, height}: ImageSize): string {
  return `${fileKey}.${width}x${height}.webp`;
}

/** Returns the keys of the variants, smallest first, and then `fileKey`, which is the full image. */
export function listImageKeys(fileKey: string): string[] {
  return [...listVariantSizes(fileKey).map(size => getVariantKey(fileKey, size)), fileKey];
}

/** Returns the key of the smallest stored image that is sharp at `displaySize`, which is in dp. */
export function selectImageKey(
  fileKey: string,
  displaySize: ImageSize,
  pixelRatio: number,
): string {
  const scale = Math.min(pixelRatio, MAX_PIXEL_RATIO);
  const variantSize = listVariantSizes(fileKey).find(
    ({width, height}) => width >= displaySize.width * scale && height >= displaySize.height * scale,
  );
  return variantSize ? getVariantKey(fileKey, variantSize) : fileKey;
}
