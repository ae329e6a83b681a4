import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {MOTION_DURATION_MS, SPACE} from '../../theme';
import {Icon} from '../art/Icon';
import {ListRow, type ListRowProps} from './ListRow';

interface ExpandableRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'value' | 'icon' | 'leading'
> {
  isIndented?: boolean;
  children: ReactNode;
}

export function ExpandableRow({
  isIndented = true,
  children,
  ...props
}: ExpandableRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        {...props}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
      />
      {isExpanded && (
        <Animated.View
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          style={[styles.content, isIndented && styles.indented]}>
          {children}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: SPACE.xs},
  indented: {paddingStart: SPACE.md},
});
