import {localizeDigits} from '@havali/domain';
import type {ReactElement} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {useLocale} from '../../hooks/useLocale';
import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  /** Shows ASCII digits as Persian ones while the app is in Persian. A phone number always does. */
  hasLocalizedDigits?: boolean;
}

/** A `TextField` bound to a form from `useSchemaForm`. Typing re-renders only this field. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  hasLocalizedDigits,
  ...props
}: FormTextFieldProps<Input, Output>): ReactElement {
  const {language} = useLocale();
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={
        hasLocalizedDigits || props.inputMode === 'tel'
          ? localizeDigits(field.value, language)
          : field.value
      }
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
