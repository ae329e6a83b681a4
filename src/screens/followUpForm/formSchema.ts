import {
  addressSchema,
  amountTextSchema,
  followUpFormSchema,
  recurrenceSchema,
} from '@havali/domain';
import type {Control} from 'react-hook-form';
import type {z} from 'zod';

export const formSchema = followUpFormSchema.extend({
  address: addressSchema,
  amountToman: amountTextSchema,
  recurrence: recurrenceSchema.nullable(),
});

export type FormInput = z.input<typeof formSchema>;
export type FormOutput = z.output<typeof formSchema>;

export interface FormFieldProps {
  control: Control<FormInput, unknown, FormOutput>;
}
