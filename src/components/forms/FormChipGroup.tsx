import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import {Chip} from '../controls/Chip';
import {Column, Row} from '../layout/Layout';
import {Text} from '../text/Text';

interface FormChipGroupProps<Input extends FieldValues, Output, Name extends FieldPath<Input>> {
  control: Control<Input, unknown, Output>;
  name: Name;
  label: string;
  options: {value: FieldPathValue<Input, Name>; label: string}[];
}

/** A single choice among a few short options, bound to a form from `useSchemaForm`. */
export function FormChipGroup<Input extends FieldValues, Output, Name extends FieldPath<Input>>({
  control,
  name,
  label,
  options,
}: FormChipGroupProps<Input, Output, Name>): ReactElement {
  const {field} = useController({control, name});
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
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}
