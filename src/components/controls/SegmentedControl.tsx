import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, SIZE, SPACE, createThemedStyles} from '../../theme';
import {Text} from '../text/Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  options: {value: Value; label: string}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Tabs for the bottom of a `Header`. */
export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({value, label}) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <Text
              variant="label"
              weight="bold"
              align="center"
              color={isSelected ? 'text' : 'textSecondary'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, scheme, cardShadow}) => ({
  track: {
    flexDirection: 'row',
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.md,
    padding: 3,
    borderRadius: RADIUS.control,
    backgroundColor: scheme === 'dark' ? colors.background : colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    borderRadius: RADIUS.control - 3,
  },
  selected: {
    backgroundColor: scheme === 'dark' ? colors.border : colors.surface,
    boxShadow: cardShadow,
  },
}));
