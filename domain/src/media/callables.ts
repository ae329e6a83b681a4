import {z} from 'zod';
import {MEDIA_KINDS, fileKeySchema, type UploadForm} from './models';

export const MEDIA_CALLABLE_SCHEMAS = {
  createUpload: z.object({kind: z.enum(MEDIA_KINDS)}),
  completeUpload: z.object({fileKey: fileKeySchema}),
  createOwnImageUrl: z.object({fileKey: fileKeySchema}),
};

export interface MediaCallableResults {
  createUpload: {fileKey: string; form: UploadForm};
  completeUpload: void;
  /** Valid for SIGNED_URL_TTL_MS. */
  createOwnImageUrl: {url: string};
}
