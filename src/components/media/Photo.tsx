import {Image, type ImageProps} from 'expo-image';
import type {ReactElement} from 'react';
import {useImageUrl, type DisplaySize} from '../../hooks/media/useImageUrl';

interface PhotoProps extends Omit<ImageProps, 'source' | 'placeholder'> {
  fileKey: string;
  size: DisplaySize;
}

const SMALLEST_SIZE = {width: 0, height: 0};

/**
 * A public image from the media store, cached on the phone. Decorative unless it has a label.
 * With `size` "full", the smallest variant is the placeholder during the download.
 */
export function Photo({fileKey, size, ...props}: PhotoProps): ReactElement {
  const uri = useImageUrl(fileKey, size);
  const smallestUri = useImageUrl(fileKey, SMALLEST_SIZE);
  return (
    <Image
      accessibilityLabel=""
      cachePolicy="memory-disk"
      recyclingKey={fileKey}
      {...props}
      source={{uri}}
      placeholder={size === 'full' ? {uri: smallestUri} : undefined}
      placeholderContentFit={props.contentFit}
    />
  );
}
