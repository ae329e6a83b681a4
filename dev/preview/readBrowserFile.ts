import type {LocalImage} from '../../src/services/device';
import type {UploadFile} from '../../src/services/uploadFile';

/** A browser's `FormData` accepts a file only as a Blob. */
export async function readBrowserFile({uri}: LocalImage): Promise<UploadFile> {
  const blob = await (await fetch(uri)).blob();
  return {byteCount: blob.size, formValue: blob};
}
