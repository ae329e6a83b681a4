import {AppError} from '@havali/domain';
import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {Column, Row} from '../../components/layout/Layout';
import {UploadFailure, UploadProgress} from '../../components/media/UploadStatus';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {useOutboxItemControls} from '../../hooks/useOutbox';
import {describeError} from '../../i18n/describeError';
import type {OutboxItem} from '../../sync/outbox/outboxItems';
import {RADIUS, SPACE} from '../../theme';

export function UploadRow({upload}: {upload: OutboxItem<'portfolioItem'>}): ReactElement {
  const {t} = useLocale();
  const {id, payload, failureCode} = upload;
  const {progress, error, retryItem, removeItem} = useOutboxItemControls(upload);
  return (
    <Row gap="md" style={styles.row}>
      <Image accessibilityLabel="" source={{uri: payload.imageUri}} style={styles.thumbnail} />
      <Column fill>
        {failureCode && (
          <UploadFailure
            error={new AppError(failureCode, `Upload ${id} failed`)}
            onRetry={retryItem}
          />
        )}
        {!failureCode && progress !== undefined && <UploadProgress progress={progress} />}
        {!failureCode && progress === undefined && (
          <Text variant="label" color="textSecondary">
            {error ? describeError(t, error) : t('media.waiting')}
          </Text>
        )}
      </Column>
      <IconButton
        icon="close"
        label={t(failureCode ? 'common.remove' : 'media.cancelUpload')}
        onPress={removeItem}
        style={styles.removeButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: SPACE.md},
  thumbnail: {width: 56, height: 56, borderRadius: RADIUS.control},
  removeButton: {marginHorizontal: -SPACE.md},
});
