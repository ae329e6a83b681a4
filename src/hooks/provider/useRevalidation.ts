import {useEffect} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';

/**
 * Validates an invalid field again whenever it changes. React Hook Form does so only after a
 * submission, and a form with steps shows errors before that.
 */
export function useRevalidation<Values extends FieldValues>({
  watch,
  getFieldState,
  trigger,
}: UseFormReturn<Values>): void {
  useEffect(() => {
    const subscription = watch(
      (_values, {name}) => name && getFieldState(name).invalid && trigger(name),
    );
    return () => subscription.unsubscribe();
  }, [watch, getFieldState, trigger]);
}
