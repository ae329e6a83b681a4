import type {ReactElement} from 'react';
import {StyleSheet, type ViewStyle} from 'react-native';
import {Chip} from '../controls/Chip';
import {RadioGroupField} from './RadioGroupField';

interface ChipFieldProps<Value> {
  label: string;
  options: {value: Value; label: string}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Options that need several rows form columns. A label that is too long for its column widens it. */
function getChipStyle(optionCount: number): ViewStyle {
  if (optionCount <= 3) {
    return styles.singleRow;
  }
  return optionCount % 3 === 0 ? styles.threeColumns : styles.twoColumns;
}

export function ChipField<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChipFieldProps<Value>): ReactElement {
  return (
    <RadioGroupField label={label}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
          style={getChipStyle(options.length)}
        />
      ))}
    </RadioGroupField>
  );
}

const styles = StyleSheet.create({
  singleRow: {flexGrow: 1},
  twoColumns: {flexGrow: 1, minWidth: '48%'},
  threeColumns: {flexGrow: 1, minWidth: '31%'},
});
