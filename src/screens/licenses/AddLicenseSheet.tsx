import {LICENSE_TITLE_LENGTH, LICENSE_TYPES, licenseFormSchema} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {FormChipGroup} from '../../components/forms/FormChipGroup';
import {FormSheet} from '../../components/forms/FormSheet';
import {FormTextField} from '../../components/forms/FormTextField';
import {ImageField} from '../../components/media/ImageField';
import {OnlineSubmitButton} from '../../components/forms/OnlineSubmitButton';
import {Text} from '../../components/text/Text';
import {useImageUpload} from '../../hooks/media/useImageUpload';
import {useCallable} from '../../hooks/useCallable';
import {useLocale} from '../../hooks/useLocale';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useCreateId} from '../../hooks/useSystem';
import {useToast} from '../../hooks/useToast';

export function AddLicenseSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useLocale();
  const toast = useToast();
  const createId = useCreateId();
  const [licenseId] = useState(() => createId());
  const {control, formState, handleSubmit} = useSchemaForm(licenseFormSchema, {
    type: 'other',
    title: '',
    fileKey: '',
  });
  const {field, fieldState} = useController({control, name: 'fileKey'});
  const upload = useImageUpload('license', field.onChange);
  const addition = useCallable('addLicense', {
    onSuccess: () => toast.showSuccess(t('licenseManager.sent')),
  });

  function closeSheet(): void {
    upload.clearUpload();
    onClose();
  }

  return (
    <FormSheet
      title={t('licenseManager.add')}
      hasChanges={formState.isDirty || upload.isUnsent}
      onClose={closeSheet}>
      <FormChipGroup
        control={control}
        name="type"
        label={t('licenseManager.typeLabel')}
        options={LICENSE_TYPES.map(value => ({value, label: t(`licenseTypes.${value}`)}))}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('licenseManager.titleLabel')}
        placeholder={t('licenseManager.titlePlaceholder')}
        lengthLimit={LICENSE_TITLE_LENGTH.max}
      />
      <Text variant="label" weight="bold">
        {t('licenseManager.imageLabel')}
      </Text>
      <ImageField
        label={t('licenseManager.imageLabel')}
        shape="document"
        upload={upload}
        fileKey={field.value}
        errorMessage={fieldState.error?.message}
      />
      <Text variant="label" color="textSecondary">
        {t('licenseManager.hint')}
      </Text>
      <OnlineSubmitButton
        label={t('media.sendForReview')}
        mutation={addition}
        disabled={upload.isUnsent}
        onPress={handleSubmit(fields =>
          addition.mutate({id: licenseId, ...fields}, {onSuccess: closeSheet}),
        )}
      />
    </FormSheet>
  );
}
