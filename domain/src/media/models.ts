import {z} from 'zod';
import {MINUTE_MS} from '../time/durations';

export const MEDIA_KINDS = ['profile', 'portfolio', 'identity', 'license'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** Every other kind is readable only through a signed URL. */
export const PUBLIC_MEDIA_KINDS: readonly MediaKind[] = ['profile', 'portfolio'];

/** The portfolio photos that a provider's page loads. */
export const PREVIEW_PHOTO_COUNT = 3;

export const MAX_IMAGE_EDGE_PX = 1600;
export const IMAGE_JPEG_QUALITY = 0.8;
export const IMAGE_CONTENT_TYPE = 'image/jpeg';
export const MAX_IMAGE_BYTE_COUNT = 5 * 1024 * 1024;
export const MAX_UPLOAD_RETRY_COUNT = 3;
export const UPLOAD_FORM_TTL_MS = 5 * MINUTE_MS;
export const SIGNED_URL_TTL_MS = 5 * MINUTE_MS;

/** A file key is `<kind>/<random id>`. */
export const fileKeySchema = z.string().regex(/^[a-z]{1,16}\/[\w-]{1,64}$/);

/** A presigned POST: the client sends `fields`, then the file, as multipart form data to `url`. */
export interface UploadForm {
  url: string;
  fields: Record<string, string>;
}

export function isFileKeyOfKind(fileKey: string, kind: MediaKind): boolean {
  return fileKey.startsWith(`${kind}/`);
}

/** Ends the key of the silhouette that replaces a profile photo which an admin has removed. */
export const NEUTRAL_PHOTO_KEY_SUFFIX = '-neutral';

export function isNeutralPhotoKey(fileKey: string): boolean {
  return fileKey.endsWith(NEUTRAL_PHOTO_KEY_SUFFIX);
}

export function isPublicFileKey(fileKey: string): boolean {
  return PUBLIC_MEDIA_KINDS.some(kind => isFileKeyOfKind(fileKey, kind));
}
