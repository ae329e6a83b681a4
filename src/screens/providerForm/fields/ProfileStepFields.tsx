import {
  PROVIDER_DESCRIPTION_LENGTH,
  type ProfileStep,
  type ProviderProfileFields,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Banner} from '../../../components/feedback/Banner';
import {FormTextField} from '../../../components/forms/FormTextField';
import type {ImageUpload} from '../../../hooks/media/useImageUpload';
import {useLocale} from '../../../hooks/useLocale';
import {CityField} from './CityField';
import {ContactField} from './ContactField';
import {DistrictFields} from './DistrictFields';
import {PhotoField} from './PhotoField';
import {SkillsField} from './SkillsField';

function AboutFields(): ReactElement {
  const {t} = useLocale();
  const {control, setFocus} = useFormContext<ProviderProfileFields>();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('providerForm.fields.displayName')}
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('description')}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('providerForm.fields.description')}
        placeholder={t('providerForm.descriptionPlaceholder')}
        lengthLimit={PROVIDER_DESCRIPTION_LENGTH.max}
        style={styles.description}
      />
      <Banner
        tone="info"
        icon="lightbulb-on-outline"
        message={t('providerForm.descriptionTip', {limit: PROVIDER_DESCRIPTION_LENGTH.min})}
      />
    </>
  );
}

export function ProfileStepFields({
  step,
  photoUpload,
}: {
  step: ProfileStep;
  photoUpload: ImageUpload;
}): ReactElement {
  switch (step) {
    case 'skills':
      return <SkillsField />;
    case 'city':
      return <CityField />;
    case 'districts':
      return <DistrictFields />;
    case 'about':
      return <AboutFields />;
    case 'photo':
      return <PhotoField upload={photoUpload} />;
    case 'contact':
      return <ContactField />;
  }
}

const styles = StyleSheet.create({description: {minHeight: 144}});
