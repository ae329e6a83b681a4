import type {ReactElement} from 'react';
import {Banner} from '../../../components/feedback/Banner';
import {Card} from '../../../components/layout/Card';
import {ImageField} from '../../../components/media/ImageField';
import type {ImageUpload} from '../../../hooks/media/useImageUpload';
import {useLocale} from '../../../hooks/useLocale';
import {SkyCover} from '../SkyCover';
import {useProfileField} from './useProfileField';

export function PhotoField({upload}: {upload: ImageUpload}): ReactElement {
  const {t} = useLocale();
  const {field, fieldState} = useProfileField('photoKey');
  return (
    <>
      <Card>
        <SkyCover />
        <ImageField
          label={t('providerForm.steps.photo.label')}
          shape="portrait"
          upload={upload}
          fileKey={field.value}
          errorMessage={fieldState.error?.message}
        />
      </Card>
      <Banner tone="info" icon="lightbulb-on-outline" message={t('providerForm.photoTip')} />
    </>
  );
}
