import type {ReactElement} from 'react';
import type {ViewStyle} from 'react-native';
import {SPACE, useFontScale, useHasRoomForIcon} from '../../theme';
import {Chip} from '../controls/Chip';
import {RadioGroupField} from './RadioGroupField';

interface ChipFieldProps<Value> {
  label: string;
  options: {value: Value; label: string}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

const MAX_SINGLE_ROW_OPTION_COUNT = 3;
// Above this, a grid has one column fewer.
const MAX_FULL_GRID_FONT_SCALE = 1.3;
const COLUMN_WIDTHS = ['100%', '47%', '30%'] as const;

/** Options that need several rows form equal columns. */
function useChipStyle(optionCount: number): ViewStyle {
  const hasLargeFont = useFontScale() > MAX_FULL_GRID_FONT_SCALE;
  const hasRoomForColumns = useHasRoomForIcon();
  if (optionCount <= MAX_SINGLE_ROW_OPTION_COUNT) {
    return {flexGrow: 1};
  }
  const gridColumnCount = (optionCount % 3 === 0 ? 3 : 2) - (hasLargeFont ? 1 : 0);
  const columnCount = hasRoomForColumns ? gridColumnCount : 1;
  return {flexGrow: 1, flexBasis: COLUMN_WIDTHS[columnCount - 1], paddingHorizontal: SPACE.xs};
}

export function ChipField<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChipFieldProps<Value>): ReactElement {
  const chipStyle = useChipStyle(options.length);
  return (
    <RadioGroupField label={label}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
          style={chipStyle}
        />
      ))}
    </RadioGroupField>
  );
}
