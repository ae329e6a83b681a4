import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SIZE, SPACE} from '../../theme';
import {Row} from './Layout';
import {Text} from '../text/Text';
import {TextLink, type LabelledAction} from '../controls/TextLink';

export function SectionHeader({
  title,
  action,
}: {
  title: string;
  action?: LabelledAction;
}): ReactElement {
  return (
    <Row wrap style={styles.header}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    minHeight: SIZE.touchTarget,
    marginBottom: -SPACE.xs,
  },
});
