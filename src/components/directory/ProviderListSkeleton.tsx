import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, SIZE, SPACE} from '../../theme';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {Card} from '../layout/Card';
import {Column, Row} from '../layout/Layout';
import {CARD_AVATAR_SIZE} from './CallableCard';

/** The shape of `count` provider cards. */
export function ProviderListSkeleton({count = 5}: {count?: number}): ReactElement {
  return (
    <Skeleton>
      {Array.from({length: count}, (_, index) => (
        <Card key={index} style={styles.card}>
          <Row gap="md">
            <SkeletonBlock
              width={CARD_AVATAR_SIZE}
              height={CARD_AVATAR_SIZE}
              borderRadius={RADIUS.full}
            />
            <Column fill gap="md">
              <SkeletonBlock width="65%" height={16} />
              <SkeletonBlock width="85%" />
            </Column>
            <SkeletonBlock width={SIZE.control} height={SIZE.control} borderRadius={RADIUS.full} />
          </Row>
          <SkeletonBlock width="70%" />
          <Row style={styles.footer}>
            <SkeletonBlock width="25%" />
            <SkeletonBlock width="45%" />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACE.lg, padding: SPACE.md, paddingBottom: SPACE.lg},
  footer: {justifyContent: 'space-between'},
});
