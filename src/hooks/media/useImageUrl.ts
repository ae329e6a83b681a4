import {selectImageKey, type ImageSize} from '@havali/domain';
import {PixelRatio} from 'react-native';
import {useUploadedFileName} from '../../store/formImageStore';
import {useServices} from '../useServices';
import {usePickedImageUri} from './usePickedImageUri';

/** The largest size at which an image is drawn, in dp. Only `full` is uncropped. */
export type DisplaySize = ImageSize | 'full';

/** The URL of the smallest copy of a profile or portfolio image that is sharp at `size`. */
export function useImageUrl(fileKey: string, size: DisplaySize): string {
  const {mediaStore} = useServices();
  const imageKey = size === 'full' ? fileKey : selectImageKey(fileKey, size, PixelRatio.get());
  return usePickedImageUri(useUploadedFileName(fileKey)) ?? mediaStore.urlFor(imageKey);
}
