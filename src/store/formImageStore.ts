import type {MediaKind} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

export const imageFieldNameSchema = z.enum([
  'wizardPhoto',
  'wizardIdentity',
  'profilePhoto',
  'identity',
  'license',
]);

/** A form field that holds one image. */
export type ImageFieldName = z.output<typeof imageFieldNameSchema>;

export const MEDIA_KINDS_BY_FIELD_NAME: Record<ImageFieldName, MediaKind> = {
  wizardPhoto: 'profile',
  wizardIdentity: 'identity',
  profilePhoto: 'profile',
  identity: 'identity',
  license: 'license',
};

const uploadedImageSchema = z.object({
  fieldName: imageFieldNameSchema,
  fileName: z.string(),
  fileKey: z.string(),
});

type UploadedImage = z.output<typeof uploadedImageSchema>;

/** The images that are uploaded, and whose form is neither sent nor discarded. */
export const useFormImageStore = createPersistedStore(
  'formImages',
  z.object({images: z.array(uploadedImageSchema)}),
  {images: []},
);

function listOtherImages(fieldName: ImageFieldName): UploadedImage[] {
  return useFormImageStore.getState().images.filter(image => image.fieldName !== fieldName);
}

export function saveUploadedImage(image: UploadedImage): void {
  useFormImageStore.setState({images: [...listOtherImages(image.fieldName), image]});
}

export function removeUploadedImage(fieldName: ImageFieldName): void {
  useFormImageStore.setState({images: listOtherImages(fieldName)});
}

/** The phone's copy of an upload, which the server does not publish until its form is sent. */
export function useUploadedFileName(fileKey: string): string | undefined {
  return useFormImageStore(({images}) => images.find(image => image.fileKey === fileKey)?.fileName);
}
