import {STEP_FIELD_NAMES, type ProviderRegistration} from '@havali/domain';
import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {FieldError} from '../../components/forms/FieldError';
import {useLocale} from '../../hooks/useLocale';
import type {WizardStep} from '../../store/providerDraftStore';

/** Repeats the first error in the footer of a step whose long list can scroll its field out of view. */
export function StepErrorHint({step}: {step: WizardStep}): ReactElement | null {
  const {t} = useLocale();
  const {errors} = useFormState<ProviderRegistration>();
  if (step !== 'skills' && step !== 'districts') {
    return null;
  }
  const fieldName = STEP_FIELD_NAMES[step].find(name => errors[name]);
  return fieldName ? (
    <FieldError
      message={`${t(`providerForm.fields.${fieldName}`)}: ${errors[fieldName]?.message}`}
    />
  ) : null;
}
