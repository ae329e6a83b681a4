import {
  formatPhoneNumber,
  normalizeContactNumber,
  type ProfileStep,
  type ProviderProfileFields,
} from '@havali/domain';
import type {ReactElement, ReactNode} from 'react';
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
  /** Replaces the step's label below `value`. */
  detail?: string;
  disabled: boolean;
  onPress: () => void;
}

function StepRow({step, value, detail, ...props}: StepRowProps): ReactElement {
  const {t} = useLocale();
  const label = t(`providerForm.steps.${step}.label`);
  return (
    <ListRow
      {...props}
      icon={STEP_ICONS[step]}
      title={value}
      subtitle={detail ?? label}
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      trailing={<Icon name="pencil-outline" size={20} color="textSecondary" />}
    />
  );
}

interface ProfileSummaryProps {
  disabled: boolean;
  onPressStep: (step: ProfileStep) => void;
  /** Adds the row of the identity document, which only a registration has. */
  onPressIdentity?: () => void;
  /** Rendered between the preview and the contact number. */
  children?: ReactNode;
}

/** The form's current values, each of which opens its step. */
export function ProfileSummary({
  disabled,
  onPressStep,
  onPressIdentity,
  children,
}: ProfileSummaryProps): ReactElement {
  const {t, language} = useLocale();
  const {citiesById} = useCatalog();
  const {getSkillNames, getAreaName, getAreaNames} = useCatalogNames();
  const values = useWatch({compute: (fields: ProviderProfileFields) => fields});
  const {cityId, contactPhone} = values;
  const rows = [
    {
      step: 'contact',
      value: formatPhoneNumber(normalizeContactNumber(contactPhone) ?? contactPhone, language),
    },
    {step: 'skills', value: getSkillNames(values.categoryIds)},
    {step: 'city', value: citiesById.get(cityId)?.name[language] ?? ''},
    {
      step: 'districts',
      value: getAreaName(cityId, values.baseDistrictId),
      detail: t('providerForm.serviceAreas', {areas: getAreaNames(cityId, values.districts)}),
    },
  ] as const;
  return (
    <>
      <ProfilePreview values={values} disabled={disabled} onPressStep={onPressStep} />
      {children}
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
