import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import {ChipField} from './ChipField';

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
    <ChipField
      label={label}
      options={options}
      selectedValue={field.value}
      onSelect={field.onChange}
    />
  );
}
