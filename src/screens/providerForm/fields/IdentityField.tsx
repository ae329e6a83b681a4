import type {ProviderRegistration} from '@havali/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Card, PlainList} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {ImageField} from '../../../components/media/ImageField';
import type {ImageUpload} from '../../../hooks/media/useImageUpload';
import {useLocale} from '../../../hooks/useLocale';

export function IdentityField({upload}: {upload: ImageUpload}): ReactElement {
  const {t} = useLocale();
  const {field, fieldState} = useController<ProviderRegistration, 'identityFileKey'>({
    name: 'identityFileKey',
  });
  return (
    <>
      <Card>
        <ImageField
          label={t('identityDocument.label')}
          shape="document"
          upload={upload}
          fileKey={field.value}
          errorMessage={fieldState.error?.message}
        />
      </Card>
      <PlainList>
        <ListRow
          icon="card-account-details-outline"
          title={t('providerWizard.acceptedDocuments')}
          subtitle={t('identityDocument.accepted')}
        />
        <ListRow
          icon="lock-outline"
          title={t('providerWizard.documentPrivacy')}
          subtitle={t('identityDocument.privacy')}
        />
      </PlainList>
    </>
  );
}
