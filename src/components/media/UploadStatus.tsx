import {getErrorCode} from '@havali/domain';
import type {ReactElement} from 'react';
import type {ImageUpload} from '../../hooks/media/useImageUpload';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {describeError} from '../../i18n/describeError';
import {Banner} from '../feedback/Banner';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {Column} from '../layout/Layout';
import {ProgressBar} from '../feedback/ProgressBar';
import {Text} from '../text/Text';
import {Touchable} from '../controls/Touchable';

/** `progress` is the sent fraction, from 0 to 1. */
export function UploadProgress({progress}: {progress: number}): ReactElement {
  const {t} = useLocale();
  const percent = Math.round(100 * progress);
  const label = t('media.uploading', {percent});
  return (
    <Column accessible gap="xs" role="progressbar" aria-label={label}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <ProgressBar fraction={progress} trackColor="border" />
    </Column>
  );
}

export function UploadFailure({error, onRetry}: {error: Error; onRetry: () => void}): ReactElement {
  const {t} = useLocale();
  const isOnline = useIsOnline();
  if (getErrorCode(error) === 'fileTooLarge') {
    return <ErrorBanner error={error} />;
  }
  const message = describeError(t, error);
  return (
    <Touchable aria-label={message} disabled={!isOnline} onPress={onRetry}>
      <Banner tone="danger" icon="refresh" message={message} />
    </Touchable>
  );
}

/** Nothing is rendered before the upload starts or after it succeeds. */
export function UploadStatus({upload}: {upload: ImageUpload}): ReactElement | null {
  const {image, isUploading, progress, error, startUpload} = upload;
  if (error && image) {
    return <UploadFailure error={error} onRetry={() => startUpload(image)} />;
  }
  return isUploading ? <UploadProgress progress={progress} /> : null;
}
