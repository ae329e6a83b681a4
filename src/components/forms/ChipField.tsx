import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Chip} from '../controls/Chip';
import {RadioGroupField} from './RadioGroupField';

interface ChipFieldProps<Value> {
  label: string;
  options: {value: Value; label: string}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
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
          style={styles.chip}
        />
      ))}
    </RadioGroupField>
  );
}

const styles = StyleSheet.create({chip: {flexGrow: 1}});
