import {LICENSE_TITLE_LENGTH, licenseFormSchema} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Button} from '../../components/Button';
import {ErrorBanner} from '../../components/ErrorBanner';
import {FormTextField} from '../../components/FormTextField';
import {FormSheet} from '../../components/media/FormSheet';
import {ImageField} from '../../components/media/ImageField';
import {Text} from '../../components/Text';
import {useImageUpload} from '../../hooks/media/useImageUpload';
import {useCallable} from '../../hooks/useCallable';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';

export function AddLicenseSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useLocale();
  const isOnline = useIsOnline();
  const toast = useToast();
  const {system} = useServices();
  const [licenseId] = useState(() => system.createId());
  const {control, formState, handleSubmit} = useSchemaForm(licenseFormSchema, {
    title: '',
    fileKey: '',
  });
  const {field, fieldState} = useController({control, name: 'fileKey'});
  const upload = useImageUpload('license', field.onChange);
  const addition = useCallable('addLicense', {
    onSuccess: () => toast.showSuccess(t('licenseManager.sent')),
  });
  return (
    <FormSheet
      title={t('licenseManager.add')}
      hasChanges={formState.isDirty || upload.isUnsent}
      onClose={onClose}>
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
      <ErrorBanner error={addition.error} />
      <Button
        label={t('media.sendForReview')}
        isLoading={addition.isPending}
        disabled={!isOnline || upload.isUnsent}
        onPress={handleSubmit(fields =>
          addition.mutate({id: licenseId, ...fields}, {onSuccess: onClose}),
        )}
      />
    </FormSheet>
  );
}
