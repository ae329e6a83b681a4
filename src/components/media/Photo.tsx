import {Image, type ImageProps} from 'expo-image';
import type {ReactElement} from 'react';
import {useImageUrl} from '../../hooks/media/useImageUrl';

/** A public image from the media store, cached on the phone. Decorative unless it has a label. */
export function Photo({
  fileKey,
  ...props
}: Omit<ImageProps, 'source'> & {fileKey: string}): ReactElement {
  const uri = useImageUrl(fileKey);
  return (
    <Image
      accessibilityLabel=""
      cachePolicy="memory-disk"
      recyclingKey={fileKey}
      {...props}
      source={{uri}}
    />
  );
}
