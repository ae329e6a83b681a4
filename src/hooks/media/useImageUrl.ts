import {useServices} from '../useServices';

/** The public URL of a profile or portfolio image. */
export function useImageUrl(fileKey: string): string {
  return useServices().mediaStore.urlFor(fileKey);
}
