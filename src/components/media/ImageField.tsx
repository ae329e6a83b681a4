import {isPublicFileKey} from '@havali/domain';
import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ImageUpload} from '../../hooks/media/useImageUpload';
import {useLocale} from '../../hooks/useLocale';
import {Badge} from '../feedback/Badge';
import {FieldError} from '../forms/FieldError';
import {Icon} from '../art/Icon';
import {Column, Row} from '../layout/Layout';
import {Photo} from './Photo';
import {ImageFrame} from './ImageFrame';
import {ImageSourceButtons} from './ImageSourceButtons';
import {PrivateImage} from './PrivateImage';
import {UploadStatus} from './UploadStatus';

interface ImageFieldProps {
  /** The accessible name of the image. */
  label: string;
  shape: keyof typeof PLACEHOLDER_ICONS;
  upload: ImageUpload;
  /** The field's value; an empty string until an image is uploaded. */
  fileKey: string;
  errorMessage?: string;
}

const PLACEHOLDER_ICONS = {
  portrait: 'account-outline',
  document: 'card-account-details-outline',
} as const;

/** Chooses one image, uploads it at once, and shows its preview, progress and failure. */
export function ImageField({
  label,
  shape,
  upload,
  fileKey,
  errorMessage,
}: ImageFieldProps): ReactElement {
  const {t} = useLocale();
  const {image, isUploading, isUnsent, startUpload} = upload;

  function renderPreview(): ReactElement {
    if (image && (isUnsent || upload.fileKey === fileKey)) {
      return (
        <Image
          accessibilityLabel={label}
          source={image}
          cachePolicy="none"
          contentFit={shape === 'portrait' ? 'cover' : 'contain'}
          style={[StyleSheet.absoluteFill, isUnsent && styles.unsent]}
        />
      );
    }
    if (fileKey === '') {
      return <Icon name={PLACEHOLDER_ICONS[shape]} size={64} color="info" />;
    }
    return isPublicFileKey(fileKey) ? (
      <Photo accessibilityLabel={label} fileKey={fileKey} style={StyleSheet.absoluteFill} />
    ) : (
      <PrivateImage fileKey={fileKey} label={label} />
    );
  }

  return (
    <Column gap="md">
      <ImageFrame shape={shape} isEmpty={fileKey === '' && !isUnsent}>
        {renderPreview()}
      </ImageFrame>
      <UploadStatus upload={upload} />
      {!isUnsent && fileKey !== '' && (
        <Row aria-live="polite" collapsable={false} style={styles.status}>
          <Badge tone="primary" icon="check" label={t('media.uploaded')} />
        </Row>
      )}
      {!isUnsent && <FieldError message={errorMessage} />}
      <ImageSourceButtons
        maxCount={1}
        disabled={isUploading}
        onPicked={([pickedImage]) => startUpload(pickedImage)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({unsent: {opacity: 0.5}, status: {justifyContent: 'center'}});
