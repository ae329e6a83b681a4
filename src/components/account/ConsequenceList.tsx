import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACE, TYPOGRAPHY, useFontScale} from '../../theme';
import {Icon, type IconName} from '../art/Icon';
import {Column, Row} from '../layout/Layout';
import {Text} from '../text/Text';

interface ConsequenceListProps {
  title: string;
  items: {icon: IconName; text: string}[];
  isOnLeadBlock?: boolean;
}

export function ConsequenceList({title, items, isOnLeadBlock}: ConsequenceListProps): ReactElement {
  const lineHeight = TYPOGRAPHY.body.lineHeight * useFontScale();
  const textColor = isOnLeadBlock ? 'onLead' : 'text';
  return (
    <Column gap="md" style={!isOnLeadBlock && styles.section}>
      <Text role="heading" variant="heading" color={textColor}>
        {title}
      </Text>
      {items.map(({icon, text}) => (
        <Row key={text} gap="md" style={styles.item}>
          <Row style={{height: lineHeight}}>
            <Icon name={icon} color={isOnLeadBlock ? 'onLead' : 'textSecondary'} />
          </Row>
          <Text color={textColor}>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: {paddingTop: SPACE.sm, paddingHorizontal: SPACE.xs},
  item: {alignItems: 'flex-start'},
});
