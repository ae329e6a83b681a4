import {convertToJalaliDate} from '@havali/domain';
import type {ReactElement} from 'react';
import {CategoryIcon} from '../../components/directory/CategoryIcon';
import {useCatalog} from '../../hooks/directory/useCatalog';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../store/clockStore';
import {SuggestionCard} from './SuggestionCard';

/** One skill for each Jalali month, from Farvardin to Esfand. */
const SEASONAL_SKILL_IDS = [
  'planting',
  'evaporative-cooler-service',
  'split-ac-service',
  'home-fumigation',
  'evaporative-cooler-repair',
  'isogam-roofing',
  'combi-boiler-service',
  'gas-heater-installation',
  'draft-sealing',
  'chimney-service',
  'carpet-cleaning',
  'deep-cleaning',
] as const;

export function SeasonalSuggestion({
  onSelect,
}: {
  onSelect: (categoryId: string) => void;
}): ReactElement | null {
  const {t} = useLocale();
  const {month} = convertToJalaliDate(new Date(useNow()));
  const skillId = SEASONAL_SKILL_IDS[month - 1];
  const skill = useCatalog().categoriesById.get(skillId);
  if (!skill) {
    return null;
  }
  return (
    <SuggestionCard
      tone="warning"
      leading={<CategoryIcon category={skill} size={44} />}
      title={t('home.seasonal.title', {service: t(`home.seasonal.skills.${skillId}.service`)})}
      subtitle={t(`home.seasonal.skills.${skillId}.reason`)}
      onPress={() => onSelect(skillId)}
    />
  );
}
