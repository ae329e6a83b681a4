import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {Column, Row} from '../../components/layout/Layout';
import {UploadFailure, UploadProgress} from '../../components/media/UploadStatus';
import {useLocale} from '../../hooks/useLocale';
import {removePortfolioUpload, type PortfolioUpload} from '../../store/portfolioUploadStore';
import {RADIUS, SPACE} from '../../theme';

export function UploadRow({
  upload,
  onRetry,
}: {
  upload: PortfolioUpload;
  onRetry: () => void;
}): ReactElement {
  const {t} = useLocale();
  const {id, image, progress, error} = upload;
  return (
    <Row gap="md" style={styles.row}>
      <Image accessibilityLabel="" source={image} style={styles.thumbnail} />
      <Column fill>
        {error ? (
          <UploadFailure error={error} onRetry={onRetry} />
        ) : (
          <UploadProgress progress={progress} />
        )}
      </Column>
      {error && (
        <IconButton
          icon="close"
          label={t('common.remove')}
          onPress={() => removePortfolioUpload(id)}
          style={styles.removeButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: SPACE.md},
  thumbnail: {width: 56, height: 56, borderRadius: RADIUS.control},
  removeButton: {marginHorizontal: -SPACE.md},
});
