import {
  SORT_ORDERS,
  WHOLE_CITY_AREA_ID,
  formatNumber,
  type ListingEntry,
  type ListingFilters,
  type SortOrder,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../components/controls/Chip';
import {AreaPicker} from '../../components/directory/AreaPicker';
import {OptionSheet} from '../../components/overlays/OptionSheet';
import {Sheet} from '../../components/overlays/Sheet';
import {useCatalog, useCity} from '../../hooks/directory/useCatalog';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {SPACE} from '../../theme';

interface FilterBarProps {
  groupId: string;
  /** The whole group; undefined until it has loaded. */
  entries: ListingEntry[] | undefined;
  filters: ListingFilters;
  onChangeFilters: (filters: ListingFilters) => void;
  sortOrder: SortOrder;
  onSelectSortOrder: (sortOrder: SortOrder) => void;
}

function SkillSheet({
  groupId,
  entries,
  filters,
  onChangeFilters,
  onClose,
}: FilterBarProps & {onClose: () => void}): ReactElement {
  const {t, language} = useLocale();
  const skillOptions = useCatalog()
    .categories.filter(category => category.parentId === groupId)
    .map(({id, name}) => ({
      value: id,
      label: name[language],
      detail:
        entries &&
        formatNumber(entries.filter(entry => entry.categoryIds.includes(id)).length, language),
    }));
  const groupOption = {
    value: groupId,
    label: t('providerList.allServices'),
    detail: entries && formatNumber(entries.length, language),
  };
  return (
    <OptionSheet
      isOpen
      onClose={onClose}
      title={t('providerList.service')}
      options={[groupOption, ...skillOptions]}
      selectedValue={filters.skillId ?? groupId}
      onSelect={categoryId =>
        onChangeFilters({...filters, skillId: categoryId === groupId ? null : categoryId})
      }
    />
  );
}

export function FilterBar(props: FilterBarProps): ReactElement {
  const {filters, onChangeFilters, sortOrder, onSelectSortOrder} = props;
  const {t} = useLocale();
  const city = useCity();
  const {getAreaName} = useCatalogNames();
  const sortSheet = useDisclosure();
  const skillSheet = useDisclosure();
  const areaSheet = useDisclosure();
  const hasAreaFilter = filters.areaId !== WHOLE_CITY_AREA_ID;
  const sortName = t(`providerList.sortOrders.${sortOrder}`);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        <Chip
          isSelected
          icon="sort"
          trailingIcon="chevron-down"
          label={sortName}
          aria-label={`${t('providerList.sortBy')}: ${sortName}`}
          onPress={sortSheet.onOpen}
        />
        <Chip
          trailingIcon="chevron-down"
          label={t('providerList.service')}
          onPress={skillSheet.onOpen}
        />
        <Chip
          isSelected={hasAreaFilter}
          trailingIcon="chevron-down"
          label={hasAreaFilter ? getAreaName(city.id, filters.areaId) : t('providerList.district')}
          onPress={areaSheet.onOpen}
        />
        <Chip
          role="checkbox"
          icon="clock-check-outline"
          label={t('availability.open')}
          isSelected={filters.isOpenNow}
          onPress={() => onChangeFilters({...filters, isOpenNow: !filters.isOpenNow})}
        />
        <Chip
          role="checkbox"
          icon="certificate-outline"
          label={t('providerList.licensed')}
          isSelected={filters.isLicensed}
          onPress={() => onChangeFilters({...filters, isLicensed: !filters.isLicensed})}
        />
      </ScrollView>
      <OptionSheet
        {...sortSheet}
        title={t('providerList.sortBy')}
        options={SORT_ORDERS.map(value => ({value, label: t(`providerList.sortOrders.${value}`)}))}
        selectedValue={sortOrder}
        onSelect={onSelectSortOrder}
      />
      {skillSheet.isOpen && <SkillSheet {...props} onClose={skillSheet.onClose} />}
      <Sheet {...areaSheet} isFullHeight title={t('providerList.districtTitle')}>
        <AreaPicker
          city={city}
          role="radio"
          selectedIds={[filters.areaId]}
          onPressArea={areaId => {
            areaSheet.onClose();
            onChangeFilters({...filters, areaId});
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chips: {flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md},
});
