import {IMAGE_CONTENT_TYPE} from '@havali/domain';
import type {LocalImage} from './device';

export interface UploadFile {
  byteCount: number;
  /** A file part in the representation that the runtime's `FormData` accepts. */
  formValue: Blob | {uri: string; name: string; type: string};
}

export type UploadFileReader = (image: LocalImage) => Promise<UploadFile>;

/** React Native's `FormData` cannot send a Blob; its native layer streams the file at `uri`. */
export async function readLocalFile({uri}: LocalImage): Promise<UploadFile> {
  const {byteLength} = await (await fetch(uri)).arrayBuffer();
  return {byteCount: byteLength, formValue: {uri, name: 'image.jpg', type: IMAGE_CONTENT_TYPE}};
}
