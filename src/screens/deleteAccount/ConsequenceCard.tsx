import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/layout/Card';
import {Icon, type IconName} from '../../components/art/Icon';
import {Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';

interface ConsequenceCardProps {
  tone: 'danger' | 'info';
  title: string;
  items: {icon: IconName; text: string}[];
}

export function ConsequenceCard({tone, title, items}: ConsequenceCardProps): ReactElement {
  return (
    <Card tone={tone}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {items.map(({icon, text}) => (
        <Row key={text} gap="md" style={styles.item}>
          <Icon name={icon} color={tone} />
          <Text>{text}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({item: {alignItems: 'flex-start'}});
