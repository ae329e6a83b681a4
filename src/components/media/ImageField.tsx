import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ImageUpload} from '../../hooks/media/useImageUpload';
import {usePickedImageUri} from '../../hooks/media/usePickedImageUri';
import {useLocale} from '../../hooks/useLocale';
import {useUploadedFileName} from '../../store/formImageStore';
import {Badge} from '../feedback/Badge';
import {FieldError} from '../forms/FieldError';
import {Icon} from '../art/Icon';
import {Column, Row} from '../layout/Layout';
import {Photo} from './Photo';
import {ImageFrame, PORTRAIT_SIZE} from './ImageFrame';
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
  const {unsentItem, isUnsent, startUpload} = upload;
  const uploadedFileName = useUploadedFileName(fileKey);
  const localUri = usePickedImageUri(unsentItem?.payload.fileName ?? uploadedFileName);
  const contentFit = shape === 'portrait' ? 'cover' : 'contain';

  function renderPreview(): ReactElement {
    if (localUri) {
      return (
        <Image
          accessibilityLabel={label}
          source={{uri: localUri}}
          cachePolicy="none"
          contentFit={contentFit}
          style={[StyleSheet.absoluteFill, isUnsent && styles.unsent]}
        />
      );
    }
    if (fileKey === '') {
      return <Icon name={PLACEHOLDER_ICONS[shape]} size={64} color="info" />;
    }
    // Only Edit profile starts from a published image.
    return upload.fieldName === 'profilePhoto' ? (
      <Photo
        accessibilityLabel={label}
        fileKey={fileKey}
        size={PORTRAIT_SIZE}
        style={StyleSheet.absoluteFill}
      />
    ) : (
      <PrivateImage fileKey={fileKey} label={label} contentFit={contentFit} />
    );
  }

  return (
    <Column gap="md">
      <ImageFrame shape={shape} isEmpty={fileKey === '' && !isUnsent}>
        {renderPreview()}
      </ImageFrame>
      {unsentItem && <UploadStatus item={unsentItem} />}
      {!isUnsent && fileKey !== '' && (
        <Row aria-live="polite" collapsable={false} style={styles.status}>
          <Badge tone="primary" icon="check" label={t('media.uploaded')} />
        </Row>
      )}
      {!isUnsent && <FieldError message={errorMessage} />}
      <ImageSourceButtons maxCount={1} onPicked={([pickedImage]) => startUpload(pickedImage)} />
    </Column>
  );
}

const styles = StyleSheet.create({unsent: {opacity: 0.5}, status: {justifyContent: 'center'}});
