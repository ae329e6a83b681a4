import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from '../../components/art/Icon';
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';

interface ConsequenceListProps {
  color: 'text' | 'onLead';
  title: string;
  items: {icon: IconName; text: string}[];
}

export function ConsequenceList({color, title, items}: ConsequenceListProps): ReactElement {
  return (
    <Column gap="md">
      <Text role="heading" variant="heading" color={color}>
        {title}
      </Text>
      {items.map(({icon, text}) => (
        <Row key={text} gap="md" style={styles.item}>
          <Icon name={icon} color={color} />
          <Text color={color}>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({item: {alignItems: 'flex-start'}});
