import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Row} from '../../components/layout/Layout';
import {UploadStatus} from '../../components/media/UploadStatus';
import {usePickedImageUri} from '../../hooks/media/usePickedImageUri';
import type {OutboxItem} from '../../sync/outbox/outboxItems';
import {RADIUS, SPACE} from '../../theme';

export function UploadRow({upload}: {upload: OutboxItem<'portfolioItem'>}): ReactElement {
  const uri = usePickedImageUri(upload.payload.fileName);
  return (
    <Row gap="md" style={styles.row}>
      <Image accessibilityLabel="" source={{uri}} style={styles.thumbnail} />
      <Column fill>
        <UploadStatus item={upload} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: SPACE.md},
  thumbnail: {width: 56, height: 56, borderRadius: RADIUS.control},
});
