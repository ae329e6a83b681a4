import {Image} from 'expo-image';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useOwnImageUrl} from '../../hooks/media/useOwnImageUrl';
import {useLocale} from '../../hooks/useLocale';
import {Spinner} from '../feedback/Spinner';
import {Text} from '../text/Text';
import {TextLink} from '../controls/TextLink';

interface PrivateImageProps {
  fileKey: string;
  label: string;
  contentFit?: 'cover' | 'contain';
}

/** The user's own unpublished image, which fills an `ImageFrame` and is never cached. */
export function PrivateImage({
  fileKey,
  label,
  contentFit = 'contain',
}: PrivateImageProps): ReactElement {
  const {t} = useLocale();
  const urlQuery = useOwnImageUrl(fileKey);
  const [downloadStatus, setDownloadStatus] = useState<'pending' | 'loaded' | 'failed'>('pending');
  const url = urlQuery.isFetching ? undefined : urlQuery.data;

  function retryDownload(): void {
    setDownloadStatus('pending');
    urlQuery.refetch();
  }

  if (urlQuery.isError || downloadStatus === 'failed') {
    return (
      <>
        <Text color="textSecondary">{t('common.loadFailed')}</Text>
        <TextLink label={t('common.retry')} icon="refresh" onPress={retryDownload} />
      </>
    );
  }
  return (
    <>
      {downloadStatus === 'pending' && <Spinner />}
      {url !== undefined && (
        <Image
          accessibilityLabel={label}
          source={{uri: url}}
          cachePolicy="none"
          contentFit={contentFit}
          onLoad={() => setDownloadStatus('loaded')}
          onError={() => setDownloadStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
