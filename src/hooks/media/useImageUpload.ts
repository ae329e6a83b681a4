import type {MediaKind} from '@havali/domain';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import type {LocalImage} from '../../services/device';
import {useServices} from '../useServices';

export interface ImageUpload {
  /** The most recently chosen image. */
  image: LocalImage | undefined;
  /** The key of `image`, once it is uploaded. */
  fileKey: string | undefined;
  isUploading: boolean;
  /** True while `image` is uploading, and after its upload has failed. */
  isUnsent: boolean;
  /** The sent fraction, from 0 to 1. */
  progress: number;
  error: Error | null;
  startUpload: (image: LocalImage) => void;
}

export function useImageUpload(
  kind: MediaKind,
  onUploaded?: (fileKey: string) => void,
): ImageUpload {
  const {mediaStore} = useServices();
  const [progress, setProgress] = useState(0);
  const {variables, data, isPending, error, mutate} = useMutation({
    mutationFn: (image: LocalImage) => mediaStore.upload(image, kind, {onProgress: setProgress}),
    onSuccess: fileKey => onUploaded?.(fileKey),
  });
  return {
    image: variables,
    fileKey: data,
    isUploading: isPending,
    isUnsent: isPending || error !== null,
    progress,
    error,
    startUpload: mutate,
  };
}
