import {
  LICENSE_TITLE_LENGTH,
  licenseFormSchema,
  type CallableInput,
  type License,
} from '@havali/domain';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {CardListSkeleton} from '../../components/feedback/Skeleton';
import {FormLock} from '../../components/forms/FormLock';
import {FormSheet} from '../../components/forms/FormSheet';
import {FormTextField} from '../../components/forms/FormTextField';
import {ImageField} from '../../components/media/ImageField';
import {OnlineSubmitButton} from '../../components/forms/OnlineSubmitButton';
import {Text} from '../../components/text/Text';
import {useImageUpload} from '../../hooks/media/useImageUpload';
import {useCallable} from '../../hooks/useCallable';
import {useDocumentCreation} from '../../hooks/useDocumentCreation';
import {useLocale} from '../../hooks/useLocale';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useToast} from '../../hooks/useToast';
import {EarlierLicense} from './EarlierLicense';
import {LicenseTypeField} from './LicenseTypeField';

export function AddLicenseSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useLocale();
  const toast = useToast();
  const {id, earlierDocumentQuery, createDocument, replaceId} = useDocumentCreation<License>(
    'licenses',
    'license',
  );
  const {control, formState, handleSubmit, reset} = useSchemaForm(licenseFormSchema, {
    type: 'other',
    title: '',
    fileKey: '',
  });
  const {field: typeField} = useController({control, name: 'type'});
  const {field: imageField, fieldState: imageState} = useController({control, name: 'fileKey'});
  const upload = useImageUpload('license', imageField.onChange);
  const {mutateAsync: addLicense} = useCallable('addLicense');
  const addition = useMutation({
    mutationFn: (input: CallableInput<'addLicense'>) => createDocument(() => addLicense(input)),
    onSuccess: () => toast.showSuccess(t('licenseManager.sent')),
  });

  function closeSheet(): void {
    if (earlierDocumentQuery.data) {
      replaceId();
    }
    upload.clearUpload();
    onClose();
  }

  /** The restored upload belongs to the earlier license. */
  async function startAnotherLicense(): Promise<void> {
    await upload.clearUpload();
    reset();
    replaceId();
  }

  const form = (
    <>
      <FormLock isLocked={addition.isPending}>
        {/* First, so that the keyboard cannot cover it. */}
        <FormTextField
          control={control}
          name="title"
          label={t('licenseManager.titleLabel')}
          placeholder={t('licenseManager.titlePlaceholder')}
          lengthLimit={LICENSE_TITLE_LENGTH.max}
        />
        <LicenseTypeField selectedType={typeField.value} onSelect={typeField.onChange} />
        <Text variant="label" weight="bold">
          {t('licenseManager.imageLabel')}
        </Text>
        <ImageField
          label={t('licenseManager.imageLabel')}
          shape="document"
          upload={upload}
          fileKey={imageField.value}
          errorMessage={imageState.error?.message}
        />
      </FormLock>
      <Text variant="label" color="textSecondary">
        {t('licenseManager.hint')}
      </Text>
      <OnlineSubmitButton
        label={t('media.sendForReview')}
        mutation={addition}
        disabled={upload.isUnsent}
        onPress={handleSubmit(fields => addition.mutate({id, ...fields}, {onSuccess: closeSheet}))}
      />
    </>
  );

  return (
    <FormSheet
      title={t('licenseManager.add')}
      hasChanges={!earlierDocumentQuery.data && (formState.isDirty || upload.isUnsent)}
      onClose={closeSheet}>
      <QueryBoundary query={earlierDocumentQuery} skeleton={<CardListSkeleton count={1} />}>
        {earlierLicense =>
          earlierLicense ? (
            <EarlierLicense license={earlierLicense} onAddAnother={startAnotherLicense} />
          ) : (
            form
          )
        }
      </QueryBoundary>
    </FormSheet>
  );
}
