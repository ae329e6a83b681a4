import {amountTextSchema, spellAmount} from '@havali/domain';
import type {ReactElement} from 'react';
import {useWatch, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {useLocale} from '../../hooks/useLocale';
import {Column} from '../layout/Layout';
import {Text} from '../text/Text';
import {FormTextField} from './FormTextField';
import type {TextFieldProps} from './TextField';

interface FormAmountFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

/** The field for an `amountTextSchema` value. It spells the amount, so that a mistyped digit count is visible. */
export function FormAmountField<Input extends FieldValues, Output>(
  props: FormAmountFieldProps<Input, Output>,
): ReactElement {
  const {t, language} = useLocale();
  const text = useWatch({control: props.control, name: props.name});
  const amount = amountTextSchema.safeParse(text).data ?? null;
  return (
    <Column gap="xs">
      <FormTextField
        hasLocalizedDigits
        placeholder={t('prices.placeholder')}
        autoCorrect={false}
        {...props}
      />
      {amount !== null && (
        <Text variant="label" color="primary" aria-live="polite">
          {t('prices.toman', {amount: spellAmount(amount, language)})}
        </Text>
      )}
    </Column>
  );
}
