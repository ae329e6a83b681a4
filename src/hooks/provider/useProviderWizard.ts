import {
  REGISTRATION_STEPS,
  STEP_FIELD_NAMES,
  findInvalidStep,
  type ProviderRegistration,
} from '@havali/domain';
import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {isUploadExpired} from '../../services/api/uploadsApi';
import {
  updateProviderDraft,
  useProviderDraftStore,
  type WizardStep,
} from '../../store/providerDraftStore';
import {useOwnProviderId, useSessionStore} from '../../store/sessionStore';
import {useImageUpload, type ImageUpload} from '../media/useImageUpload';
import {useCallable, type CallableMutation} from '../useCallable';
import {useLocale} from '../useLocale';
import {useServices} from '../useServices';
import {useToast} from '../useToast';
import {useDraftForm} from './useDraftForm';

export interface ProviderWizard {
  form: UseFormReturn<ProviderRegistration>;
  step: WizardStep;
  stepIndex: number;
  uploads: Record<'photo' | 'identity', ImageUpload>;
  registration: CallableMutation<'registerProvider'>;
  /** True once the account has a profile and no correction of it is unsent. */
  isFinished: boolean;
  openStep: (step: WizardStep) => void;
  openPreviousStep: () => void;
  /** Validates the step and opens the next one; on the summary, sends the registration. */
  submitStep: () => Promise<void>;
}

const WIZARD_STEPS: WizardStep[] = [...REGISTRATION_STEPS, 'summary'];

export function useProviderWizard(): ProviderWizard {
  const {t} = useLocale();
  const {firebase} = useServices();
  const toast = useToast();
  const form = useDraftForm();
  const step = useProviderDraftStore(draft => draft.step);
  const hasProfile = useOwnProviderId() !== null;
  // After a lost response, the profile can appear while the user is changing its values.
  const [isCorrecting, setIsCorrecting] = useState(false);
  const stepIndex = WIZARD_STEPS.indexOf(step);
  const uploads = {
    photo: useImageUpload('wizardPhoto', fileKey => form.setValue('photoKey', fileKey)),
    identity: useImageUpload('wizardIdentity', fileKey =>
      form.setValue('identityFileKey', fileKey),
    ),
  };
  const registration = useCallable('registerProvider', {
    onSuccess({providerId}) {
      toast.showSuccess(t('providerWizard.submitted'));
      setIsCorrecting(false);
      // On a slow connection, the user document's listener reports this much later.
      useSessionStore.setState(({user}) => ({user: user && {...user, providerId}}));
    },
    async onError({code}) {
      if (code === 'invalidFileKey') {
        await discardExpiredUploads();
      } else if (code === 'providerExists') {
        toast.showWarning(t('providerWizard.alreadyDecided'));
        setIsCorrecting(false);
      }
    },
  });

  function openStep(nextStep: WizardStep): void {
    if (registration.error?.code === 'outcomeUnknown') {
      setIsCorrecting(true);
    }
    updateProviderDraft({step: nextStep});
  }

  function openInvalidStep(): void {
    openStep(findInvalidStep(REGISTRATION_STEPS, form.getValues()) ?? 'summary');
  }

  /** The server deletes an unattached upload after some days, and a draft can be older. */
  async function discardExpiredUploads(): Promise<void> {
    for (const [name, upload] of [
      ['photoKey', uploads.photo],
      ['identityFileKey', uploads.identity],
    ] as const) {
      if (await isUploadExpired(firebase, form.getValues(name))) {
        upload.clearUpload();
        form.setValue(name, '');
        form.setError(name, {type: 'expired', message: t('providerWizard.uploadExpired')});
      }
    }
    openInvalidStep();
  }

  async function submitStep(): Promise<void> {
    if (step === 'summary') {
      await form.handleSubmit(values => registration.mutate(values), openInvalidStep)();
    } else if (await form.trigger(STEP_FIELD_NAMES[step], {shouldFocus: true})) {
      registration.reset();
      // An edit that was opened from the summary skips the remaining steps.
      const isComplete = findInvalidStep(REGISTRATION_STEPS, form.getValues()) === undefined;
      openStep(isComplete ? 'summary' : WIZARD_STEPS[stepIndex + 1]);
    }
  }

  return {
    form,
    step,
    stepIndex,
    uploads,
    registration,
    isFinished: hasProfile && !isCorrecting,
    openStep,
    openPreviousStep: () => openStep(WIZARD_STEPS[stepIndex - 1]),
    submitStep,
  };
}
