import {useMutation} from '@tanstack/react-query';
import type {ImagePickResult, ImageSource} from '../../services/device';
import {useServices} from '../useServices';

interface ImagePickerState {
  /** The outcome of the last attempt; `unreadable` means that a chosen file could not be decoded. */
  status: ImagePickResult['status'] | 'unreadable' | undefined;
  /** Set while the picker is open and while its images are being encoded. */
  activeSource: ImageSource | undefined;
  pickImages: (source: ImageSource) => void;
}

export function useImagePicker(
  maxCount: number,
  onPicked: (fileNames: string[]) => void,
): ImagePickerState {
  const {imagePicker} = useServices();
  const {data, variables, isError, isPending, mutate} = useMutation({
    mutationFn: (source: ImageSource) => imagePicker.pickImages(source, maxCount),
    onSuccess: result => result.status === 'picked' && onPicked(result.fileNames),
  });
  return {
    status: isError ? 'unreadable' : data?.status,
    activeSource: isPending ? variables : undefined,
    pickImages: mutate,
  };
}
