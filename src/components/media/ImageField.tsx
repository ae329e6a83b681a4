import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ImageUpload} from '../../hooks/media/useImageUpload';
import {usePickedImageUri} from '../../hooks/media/usePickedImageUri';
import {useLocale} from '../../hooks/useLocale';
import {useUploadedFileName, type ImageFieldName} from '../../store/formImageStore';
import {Badge} from '../feedback/Badge';
import {FieldError} from '../forms/FieldError';
import {Icon, type IconName} from '../art/Icon';
import {Column, Row} from '../layout/Layout';
import {Photo} from './Photo';
import {ImageFrame, PORTRAIT_SIZE} from './ImageFrame';
import {ImageSourceButtons} from './ImageSourceButtons';
import {PrivateImage} from './PrivateImage';
import {UploadStatus} from './UploadStatus';

interface ImageFieldProps {
  /** The accessible name of the image. */
  label: string;
  shape: 'portrait' | 'document';
  upload: ImageUpload;
  /** The field's value; an empty string until an image is uploaded. */
  fileKey: string;
  errorMessage?: string;
}

const PLACEHOLDER_ICONS: Record<ImageFieldName, IconName> = {
  wizardPhoto: 'account-outline',
  profilePhoto: 'account-outline',
  wizardIdentity: 'card-account-details-outline',
  identity: 'card-account-details-outline',
  license: 'certificate-outline',
};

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
    if (unsentItem?.failureCode === 'invalidImage') {
      return <Icon name="image-off-outline" size={56} color="textSecondary" />;
    }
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
      return <Icon name={PLACEHOLDER_ICONS[upload.fieldName]} size={56} color="info" />;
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
      <ImageSourceButtons maxCount={1} onPicked={([fileName]) => startUpload(fileName)} />
    </Column>
  );
}

const styles = StyleSheet.create({unsent: {opacity: 0.5}, status: {justifyContent: 'center'}});
