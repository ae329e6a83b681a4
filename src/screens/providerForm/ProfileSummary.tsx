import {
  formatPhoneNumber,
  normalizeContactNumber,
  type ProviderProfileFields,
  type RegistrationStep,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {Avatar} from '../../components/media/Avatar';
import {ListCard} from '../../components/layout/Card';
import {Icon} from '../../components/art/Icon';
import {IconTile} from '../../components/art/IconTile';
import {ListRow} from '../../components/layout/ListRow';
import {useCatalog} from '../../hooks/directory/useCatalog';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useLocale} from '../../hooks/useLocale';

interface ProfileSummaryProps<Step> {
  steps: readonly Step[];
  disabled: boolean;
  onPressStep: (step: Step) => void;
}

const MAX_EXCERPT_LENGTH = 80;

function createExcerpt(text: string): string {
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}${ellipsis}`;
}

/** One row per step, which shows the form's current values and opens that step. */
export function ProfileSummary<Step extends RegistrationStep>({
  steps,
  disabled,
  onPressStep,
}: ProfileSummaryProps<Step>): ReactElement {
  const {t, language} = useLocale();
  const {citiesById} = useCatalog();
  const {getSkillNames, getAreaName, getAreaNames} = useCatalogNames();
  const values = useWatch({compute: (fields: ProviderProfileFields) => fields});
  const {cityId, displayName, contactPhone} = values;
  const rows = {
    skills: {
      leading: <IconTile icon="toolbox" hue="amber" />,
      subtitle: getSkillNames(values.categoryIds),
    },
    city: {
      leading: <IconTile icon="city-variant" hue="cyan" />,
      subtitle: citiesById.get(cityId)?.name[language],
    },
    districts: {
      leading: <IconTile icon="map-marker-radius" hue="blue" />,
      subtitle: t('providerForm.districtSummary', {
        district: getAreaName(cityId, values.baseDistrictId),
        areas: getAreaNames(cityId, values.districts),
      }),
    },
    about: {
      leading: <IconTile icon="text-account" hue="teal" />,
      subtitle: `${displayName.trim()}\n${createExcerpt(values.description)}`,
    },
    photo: {leading: <Avatar name={displayName} photoKey={values.photoKey} size={40} />},
    contact: {
      leading: <IconTile icon="phone" hue="green" />,
      subtitle: formatPhoneNumber(normalizeContactNumber(contactPhone) ?? contactPhone, language),
    },
    identity: {
      leading: <IconTile icon="card-account-details" hue="violet" />,
      subtitle: t('media.uploaded'),
    },
  };
  return (
    <ListCard>
      {steps.map(step => (
        <ListRow
          key={step}
          {...rows[step]}
          title={t(`providerForm.steps.${step as RegistrationStep}.label`)}
          trailing={<Icon name="pencil-outline" size={20} color="textSecondary" />}
          disabled={disabled}
          onPress={() => onPressStep(step)}
        />
      ))}
    </ListCard>
  );
}
