import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type DefaultValues, type FieldValues, type UseFormReturn} from 'react-hook-form';
import type {z} from 'zod';
import {describeIssue} from '../i18n/describeIssue';
import {useLocale} from './useLocale';

/**
 * Creates a form that validates with a domain schema and reports translated field errors. When
 * `storedValues` changes, the unedited fields follow it, so that a save cannot revert them.
 */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  storedValues?: NoInfer<Input>,
): UseFormReturn<Input, unknown, Output> {
  const {t} = useLocale();
  return useForm<Input, unknown, Output>({
    defaultValues,
    values: storedValues,
    resetOptions: storedValues && {keepDirtyValues: true, keepErrors: true},
    resolver: zodResolver(schema, {error: issue => describeIssue(t, issue)}),
  });
}
