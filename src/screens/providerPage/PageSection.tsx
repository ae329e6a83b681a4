import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {DividedList} from '../../components/layout/Card';
import {Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {SPACE} from '../../theme';

interface PageSectionProps {
  title: string;
  note?: string;
  /** A divider is inserted between each two children. */
  children: ReactNode;
}

export function PageSection({title, note, children}: PageSectionProps): ReactElement {
  return (
    <View>
      <Row wrap style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {note ? (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        ) : null}
      </Row>
      <DividedList>{children}</DividedList>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {justifyContent: 'space-between', columnGap: SPACE.md, marginTop: SPACE.sm},
});
