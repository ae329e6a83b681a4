import {WHOLE_CITY_AREA_ID, type ListingFilters} from '@havali/domain';
import type {ReactElement} from 'react';
import {RemovableChips, type RemovableChip} from '../../components/directory/RemovableChips';
import {useCity} from '../../hooks/directory/useCatalog';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useLocale} from '../../hooks/useLocale';
import type {FilterProps} from './FilterSheet';

/** The filters that neither the title nor the bar shows. */
export function AppliedFilters({
  filters,
  onChangeFilters,
}: Pick<FilterProps, 'filters' | 'onChangeFilters'>): ReactElement {
  const {t} = useLocale();
  const city = useCity();
  const {getAreaName} = useCatalogNames();
  const {areaId, isUrgent, gender, isLicensed, licenseTypes} = filters;
  const chips: RemovableChip[] = [];

  function addChip(label: string, removal: Partial<ListingFilters>): void {
    chips.push({label, onRemove: () => onChangeFilters({...filters, ...removal})});
  }

  if (areaId !== WHOLE_CITY_AREA_ID) {
    addChip(getAreaName(city.id, areaId), {areaId: WHOLE_CITY_AREA_ID});
  }
  if (isUrgent) {
    addChip(t('providerList.urgent'), {isUrgent: false});
  }
  if (gender) {
    addChip(t(`search.genders.${gender}`), {gender: null});
  }
  if (isLicensed) {
    addChip(t('providerList.licensed'), {isLicensed: false});
  }
  for (const type of licenseTypes) {
    addChip(t(`licenseTypes.${type}`), {
      licenseTypes: licenseTypes.filter(otherType => otherType !== type),
    });
  }
  return <RemovableChips chips={chips} />;
}
