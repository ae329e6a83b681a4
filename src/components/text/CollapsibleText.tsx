import {normalizeUserText} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import {SPACE} from '../../theme';
import {TextLink} from '../controls/TextLink';
import {UserText, type UserTextProps} from './UserText';

/** Exceeds the character count of any rendered line, so that More always reveals text. */
const MAX_LINE_LENGTH = 73;

function estimateLineCount(text: string): number {
  return normalizeUserText(text)
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / MAX_LINE_LENGTH)), 0);
}

/** A `UserText` that shows `collapsedLineCount` lines of a longer text, with More and Less. */
export function CollapsibleText({
  collapsedLineCount = 6,
  ...props
}: UserTextProps & {collapsedLineCount?: number}): ReactElement {
  const {t} = useLocale();
  // Not a boolean, because a list reuses this component for another item.
  const [expandedText, setExpandedText] = useState<string | null>(null);
  if (estimateLineCount(props.children) <= collapsedLineCount) {
    return <UserText {...props} />;
  }
  const isExpanded = expandedText === props.children;
  return (
    <View>
      <UserText {...props} numberOfLines={isExpanded ? undefined : collapsedLineCount} />
      <TextLink
        label={t(isExpanded ? 'common.less' : 'common.more')}
        onPress={() => setExpandedText(isExpanded ? null : props.children)}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {alignSelf: 'flex-start', justifyContent: 'flex-start', marginVertical: -SPACE.sm},
});
