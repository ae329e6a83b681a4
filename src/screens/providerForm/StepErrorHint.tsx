import {STEP_FIELD_NAMES, type ProviderRegistration} from '@havali/domain';
import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {FieldError} from '../../components/TextField';
import {useLocale} from '../../hooks/useLocale';
import type {WizardStep} from '../../store/providerDraftStore';

/** For the footer of a step with a long list, where a field's own error may be scrolled away. */
export function StepErrorHint({step}: {step: WizardStep}): ReactElement | null {
  const {t} = useLocale();
  const {errors} = useFormState<ProviderRegistration>();
  if (step !== 'skills' && step !== 'districts') {
    return null;
  }
  const hasError = STEP_FIELD_NAMES[step].some(name => errors[name]);
  return hasError ? <FieldError message={t('providerForm.checkAbove')} /> : null;
}
