import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Chip} from '../controls/Chip';
import {Column, Row} from '../layout/Layout';
import {Text} from '../text/Text';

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
    <Column gap="sm">
      <Text variant="label" weight="bold">
        {label}
      </Text>
      <Row wrap gap="sm" role="radiogroup" aria-label={label}>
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
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({chip: {flexGrow: 1}});
