import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACE} from '../../theme';
import {PlainList} from '../layout/Card';
import {ExpandableRow} from '../layout/ExpandableRow';
import {Column} from '../layout/Layout';
import {Text} from './Text';

interface Topic {
  title: string;
  paragraphs: readonly string[];
}

/** A list of titles, each of which expands to its paragraphs. */
export function TopicList({topics}: {topics: readonly Topic[]}): ReactElement {
  return (
    <PlainList>
      {topics.map(({title, paragraphs}, index) => (
        // An index key keeps a topic expanded when the language changes.
        <ExpandableRow key={index} title={title} isIndented={false}>
          <Column gap="md" style={styles.paragraphs}>
            {paragraphs.map(paragraph => (
              <Text key={paragraph} selectable color="textSecondary">
                {paragraph}
              </Text>
            ))}
          </Column>
        </ExpandableRow>
      ))}
    </PlainList>
  );
}

const styles = StyleSheet.create({paragraphs: {paddingBottom: SPACE.md}});
