import {
  formatPhoneNumber,
  normalizeContactNumber,
  type ProfileStep,
  type ProviderProfileFields,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {Icon, type IconName} from '../../components/art/Icon';
import {PlainList} from '../../components/layout/Card';
import {ListRow} from '../../components/layout/ListRow';
import {useCatalog} from '../../hooks/directory/useCatalog';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useLocale} from '../../hooks/useLocale';
import {ProfilePreview} from './ProfilePreview';

const STEP_ICONS = {
  skills: 'toolbox-outline',
  city: 'city-variant-outline',
  districts: 'map-marker-radius-outline',
  contact: 'phone-outline',
  identity: 'card-account-details-outline',
} satisfies Record<string, IconName>;

interface StepRowProps {
  step: keyof typeof STEP_ICONS;
  value: string;
  disabled: boolean;
  onPress: () => void;
}

function StepRow({step, value, ...props}: StepRowProps): ReactElement {
  const {t} = useLocale();
  const label = t(`providerForm.steps.${step}.label`);
  return (
    <ListRow
      {...props}
      icon={STEP_ICONS[step]}
      title={value}
      subtitle={label}
      aria-label={`${label}, ${value}`}
      trailing={<Icon name="pencil-outline" size={20} color="textSecondary" />}
    />
  );
}

interface ProfileSummaryProps {
  disabled: boolean;
  onPressStep: (step: ProfileStep) => void;
  /** Adds the row of the identity document, which only a registration has. */
  onPressIdentity?: () => void;
}

/** The form's current values, each of which opens its step. */
export function ProfileSummary({
  disabled,
  onPressStep,
  onPressIdentity,
}: ProfileSummaryProps): ReactElement {
  const {t, language} = useLocale();
  const {citiesById} = useCatalog();
  const {getSkillNames, getAreaName, getAreaNames} = useCatalogNames();
  const values = useWatch({compute: (fields: ProviderProfileFields) => fields});
  const {cityId, contactPhone} = values;
  const rows = [
    {step: 'skills', value: getSkillNames(values.categoryIds)},
    {step: 'city', value: citiesById.get(cityId)?.name[language] ?? ''},
    {
      step: 'districts',
      value: t('providerForm.districtSummary', {
        district: getAreaName(cityId, values.baseDistrictId),
        areas: getAreaNames(cityId, values.districts),
      }),
    },
    {
      step: 'contact',
      value: formatPhoneNumber(normalizeContactNumber(contactPhone) ?? contactPhone, language),
    },
  ] as const;
  return (
    <>
      <ProfilePreview values={values} disabled={disabled} onPressStep={onPressStep} />
      <PlainList>
        {rows.map(row => (
          <StepRow
            key={row.step}
            {...row}
            disabled={disabled}
            onPress={() => onPressStep(row.step)}
          />
        ))}
        {onPressIdentity && (
          <StepRow
            step="identity"
            value={t('media.uploaded')}
            disabled={disabled}
            onPress={onPressIdentity}
          />
        )}
      </PlainList>
    </>
  );
}
