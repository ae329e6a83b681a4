import {
  PROFILE_STEPS,
  STEP_FIELD_NAMES,
  findInvalidStep,
  getProfileFields,
  localizeDigits,
  providerProfileSchema,
  type ProfileChange,
  type ProfileStep,
  type ProviderProfile,
  type ProviderProfileFields,
} from '@havali/domain';
import {useEffect, useEffectEvent, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useCatalog} from '../directory/useCatalog';
import {useImageUpload, type ImageUpload} from '../media/useImageUpload';
import {useCallable, type CallableMutation} from '../useCallable';
import {useLocale} from '../useLocale';
import {useSchemaForm} from '../useSchemaForm';
import {useToast} from '../useToast';
import {useRevalidation} from './useRevalidation';

export interface ProfileEditor {
  form: UseFormReturn<ProviderProfileFields>;
  /** Undefined on the overview. */
  step: ProfileStep | undefined;
  hasChanges: boolean;
  photoUpload: ImageUpload;
  update: CallableMutation<'updateProviderProfile'>;
  isWithdrawing: boolean;
  /** Whether an admin approved the change that the user tried to withdraw. */
  isWithdrawalTooLate: boolean;
  openStep: (step: ProfileStep | undefined) => void;
  /** Validates the step and leaves it; on the overview, saves the profile. */
  submitStep: () => Promise<void>;
  withdrawChange: (change: ProfileChange) => void;
}

function isChangeApplied({fields}: ProfileChange, provider: ProviderProfile): boolean {
  const {displayName, photoKey, contactPhone} = {...provider, ...fields};
  return (
    displayName === provider.displayName &&
    photoKey === provider.photoKey &&
    contactPhone === provider.contactPhone
  );
}

export function useProfileEditor(
  provider: ProviderProfile,
  change: ProfileChange | null,
): ProfileEditor {
  const {t, language} = useLocale();
  const toast = useToast();
  const [step, openStep] = useState<ProfileStep>();
  const liveFields = getProfileFields(provider, useCatalog().citiesById.get(provider.cityId));
  // Sending the live values withdraws a Pending change, so the form starts from the requested ones.
  const savedFields = {...liveFields, ...(change?.status === 'Pending' && change.fields)};
  const defaultValues = {
    ...savedFields,
    contactPhone: localizeDigits(savedFields.contactPhone, language),
  };
  // The first values may come from the cache, and an admin may decide while the form is open.
  const form = useSchemaForm(providerProfileSchema, defaultValues, defaultValues);
  const {isDirty} = form.formState;
  useRevalidation(form);

  const photoUpload = useImageUpload('profilePhoto', fileKey =>
    form.setValue('photoKey', fileKey, {shouldDirty: true}),
  );
  // After a lost response the upload remains on the phone, and Save would submit it again.
  const isUploadSubmitted =
    photoUpload.fileKey !== undefined &&
    !photoUpload.isUnsent &&
    [provider.photoKey, change?.fields.photoKey].includes(photoUpload.fileKey);
  const discardUpload = useEffectEvent(() => {
    photoUpload.clearUpload();
    form.setValue('photoKey', savedFields.photoKey, {shouldDirty: true});
  });
  useEffect(() => {
    if (isUploadSubmitted) {
      discardUpload();
    }
  }, [isUploadSubmitted]);

  const update = useCallable('updateProviderProfile', {
    onSuccess({hasPendingChange}) {
      photoUpload.clearUpload();
      toast.showSuccess(t(hasPendingChange ? 'editProvider.savedForReview' : 'editProvider.saved'));
    },
  });
  const withdrawal = useCallable('withdrawProfileChange', {onError: toast.showError});
  const [changeToWithdraw, setChangeToWithdraw] = useState<ProfileChange>();

  function withdrawChange(shownChange: ProfileChange): void {
    setChangeToWithdraw(shownChange);
    withdrawal.mutate({createdAt: shownChange.createdAt});
  }

  function openInvalidStep(): void {
    openStep(findInvalidStep(PROFILE_STEPS, form.getValues()));
  }

  /** Omits the unedited reviewed fields, which an admin may reject before this phone learns of it. */
  function saveProfile({
    displayName,
    photoKey,
    contactPhone,
    ...fields
  }: ProviderProfileFields): void {
    update.mutate({
      ...fields,
      ...(displayName !== savedFields.displayName && {displayName}),
      ...(photoKey !== savedFields.photoKey && {photoKey}),
      ...(contactPhone !== savedFields.contactPhone && {contactPhone}),
    });
  }

  async function submitStep(): Promise<void> {
    if (step === undefined) {
      await form.handleSubmit(saveProfile, openInvalidStep)();
    } else if (await form.trigger(STEP_FIELD_NAMES[step], {shouldFocus: true})) {
      openInvalidStep();
    }
  }

  return {
    form,
    step,
    hasChanges: (isDirty || photoUpload.isUnsent) && !update.isSuccess,
    photoUpload,
    update,
    isWithdrawing: withdrawal.isPending,
    isWithdrawalTooLate:
      changeToWithdraw?.status === 'Pending' && isChangeApplied(changeToWithdraw, provider),
    openStep,
    submitStep,
    withdrawChange,
  };
}
