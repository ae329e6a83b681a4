import type {SearchPreferences} from '@havali/domain';
import type {ReactElement} from 'react';
import {RemovableChips, type RemovableChip} from '../../components/directory/RemovableChips';
import {useCity} from '../../hooks/directory/useCatalog';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useLocale} from '../../hooks/useLocale';

interface PreferenceChipsProps {
  preferences: SearchPreferences;
  onRemove: (name: keyof SearchPreferences) => void;
}

export function PreferenceChips({
  preferences: {areaId, isUrgent, gender},
  onRemove,
}: PreferenceChipsProps): ReactElement {
  const {t} = useLocale();
  const city = useCity();
  const {getAreaName} = useCatalogNames();
  const chips: RemovableChip[] = [];
  if (areaId) {
    chips.push({label: getAreaName(city.id, areaId), onRemove: () => onRemove('areaId')});
  }
  if (isUrgent) {
    chips.push({label: t('providerList.urgent'), onRemove: () => onRemove('isUrgent')});
  }
  if (gender) {
    chips.push({label: t(`search.genders.${gender}`), onRemove: () => onRemove('gender')});
  }
  return <RemovableChips chips={chips} />;
}
