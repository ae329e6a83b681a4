import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/layout/Card';
import {ListRow, type ListRowProps} from '../../components/layout/ListRow';
import {SPACE, useHasRoomForIcon, type Tone} from '../../theme';

export function SuggestionCard({
  tone,
  leading,
  ...rowProps
}: ListRowProps & {tone: Tone}): ReactElement {
  const hasRoomForIcon = useHasRoomForIcon();
  return (
    <Card tone={tone} style={styles.card}>
      <ListRow {...rowProps} leading={hasRoomForIcon && leading} />
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: 2, paddingHorizontal: SPACE.md}});
