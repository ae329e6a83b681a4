import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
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
  const {t, language} = useLocale();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    values: storedValues,
    resetOptions: storedValues && {keepDirtyValues: true, keepErrors: true},
    resolver: zodResolver(schema, {error: issue => describeIssue(t, issue)}),
  });

  // An error holds its translated text, so a change of language must validate again.
  const {getValues, getFieldState, trigger} = form;
  useEffect(() => {
    const fieldNames = Object.keys(getValues()) as Path<Input>[];
    fieldNames.filter(name => getFieldState(name).invalid).forEach(name => trigger(name));
  }, [language, getValues, getFieldState, trigger]);

  return form;
}
