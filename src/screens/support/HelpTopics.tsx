import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {PlainList} from '../../components/layout/Card';
import {ExpandableRow} from '../../components/layout/ExpandableRow';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {SPACE} from '../../theme';

const TOPIC_NAMES = [
  'cost',
  'verification',
  'followUps',
  'reminders',
  'complaints',
  'registration',
] as const;

export function HelpTopics(): ReactElement {
  const {t} = useLocale();
  return (
    <PlainList>
      {TOPIC_NAMES.map(name => (
        <ExpandableRow key={name} title={t(`support.topics.${name}.question`)}>
          <Text color="textSecondary" style={styles.answer}>
            {t(`support.topics.${name}.answer`)}
          </Text>
        </ExpandableRow>
      ))}
    </PlainList>
  );
}

const styles = StyleSheet.create({answer: {paddingBottom: SPACE.md}});
