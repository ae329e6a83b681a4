import {
  LICENSE_TYPES,
  PROVIDER_GENDERS,
  clearExcludingFilters,
  filterListings,
  hasExcludingFilter,
  type LicenseType,
  type ListingEntry,
  type ListingFilters,
  type ProviderGender,
} from '@havali/domain';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {TextLink} from '../../components/controls/TextLink';
import {AreaPicker} from '../../components/directory/AreaPicker';
import {ListCard} from '../../components/layout/Card';
import {Column, Row} from '../../components/layout/Layout';
import {ListRow} from '../../components/layout/ListRow';
import {OptionSheet} from '../../components/overlays/OptionSheet';
import {Sheet} from '../../components/overlays/Sheet';
import {Text} from '../../components/text/Text';
import {useCatalog, useCity} from '../../hooks/directory/useCatalog';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useLocale} from '../../hooks/useLocale';
import {formatCount} from '../../i18n/formatCount';
import {useTehranTime} from '../../store/clockStore';
import {SPACE} from '../../theme';
import {FilterChip} from './FilterChip';

export interface FilterProps {
  groupId: string;
  /** The whole group; undefined until every shard has loaded. */
  entries: ListingEntry[] | undefined;
  filters: ListingFilters;
  onChangeFilters: (filters: ListingFilters) => void;
}

function ChipSection({title, children}: {title: string; children: ReactNode}): ReactElement {
  return (
    <Column gap="sm" style={styles.section}>
      <Text role="heading" weight="bold">
        {title}
      </Text>
      <Row wrap gap="sm">
        {children}
      </Row>
    </Column>
  );
}

/** Open while mounted. Each count is the length of the list with that choice and the other filters. */
export function FilterSheet({
  groupId,
  entries,
  filters,
  onChangeFilters,
  onClose,
}: FilterProps & {onClose: () => void}): ReactElement {
  const {t, language} = useLocale();
  const city = useCity();
  const {categories} = useCatalog();
  const {getAreaName, getSkillNames} = useCatalogNames();
  const tehranTime = useTehranTime();
  const [pickerName, setPickerName] = useState<'skill' | 'area' | null>(null);

  function applyChange(change: Partial<ListingFilters>): void {
    setPickerName(null);
    onChangeFilters({...filters, ...change});
  }

  function countMatches(change: Partial<ListingFilters>): number | undefined {
    return entries && filterListings(entries, {...filters, ...change}, city, tehranTime).length;
  }

  function formatMatchCount(change: Partial<ListingFilters>): string | undefined {
    const count = countMatches(change);
    return count === undefined ? undefined : formatCount(count, language);
  }

  function renderLicenseType(type: LicenseType): ReactElement {
    const otherTypes = filters.licenseTypes.filter(otherType => otherType !== type);
    const isSelected = filters.licenseTypes.includes(type);
    return (
      <FilterChip
        key={type}
        title={t(`licenseTypes.${type}`)}
        matchCount={countMatches({licenseTypes: [...otherTypes, type]})}
        isSelected={isSelected}
        onPress={() => applyChange({licenseTypes: isSelected ? otherTypes : [...otherTypes, type]})}
      />
    );
  }

  function renderGender(gender: ProviderGender): ReactElement {
    const isSelected = filters.gender === gender;
    return (
      <FilterChip
        key={gender}
        title={t(`genders.${gender}`)}
        matchCount={countMatches({gender})}
        isSelected={isSelected}
        onPress={() => applyChange({gender: isSelected ? null : gender})}
      />
    );
  }

  if (pickerName === 'skill') {
    const skills = categories.filter(({parentId}) => parentId === groupId);
    return (
      <OptionSheet
        isOpen
        onClose={() => setPickerName(null)}
        title={t('providerList.service')}
        options={[
          {
            value: groupId,
            label: t('providerList.allServices'),
            detail: formatMatchCount({skillId: null}),
          },
          ...skills.map(({id, name}) => ({
            value: id,
            label: name[language],
            detail: formatMatchCount({skillId: id}),
          })),
        ]}
        selectedValue={filters.skillId ?? groupId}
        onSelect={categoryId => applyChange({skillId: categoryId === groupId ? null : categoryId})}
      />
    );
  }

  if (pickerName === 'area') {
    return (
      <Sheet
        key="area"
        isOpen
        isFullHeight
        title={t('providerList.districtTitle')}
        onClose={() => setPickerName(null)}>
        <AreaPicker
          city={city}
          role="radio"
          selectedIds={[filters.areaId]}
          formatAreaCount={areaId => formatMatchCount({areaId})}
          onPressArea={areaId => applyChange({areaId})}
        />
      </Sheet>
    );
  }

  const matchCount = countMatches({});
  return (
    <Sheet key="filters" isOpen title={t('providerList.filters')} onClose={onClose}>
      <ListCard>
        <ListRow
          icon="toolbox-outline"
          title={t('providerList.service')}
          value={filters.skillId ? getSkillNames([filters.skillId]) : t('providerList.allServices')}
          onPress={() => setPickerName('skill')}
        />
        <ListRow
          icon="map-marker-outline"
          title={t('providerList.district')}
          value={getAreaName(city.id, filters.areaId)}
          onPress={() => setPickerName('area')}
        />
      </ListCard>
      <ChipSection title={t('providerList.documentsHeading')}>
        <FilterChip
          title={t('providerList.anyLicense')}
          matchCount={countMatches({isLicensed: true})}
          isSelected={filters.isLicensed}
          onPress={() => applyChange({isLicensed: !filters.isLicensed})}
        />
        {LICENSE_TYPES.filter(type => type !== 'other').map(renderLicenseType)}
      </ChipSection>
      <ChipSection title={t('providerList.genderHeading')}>
        {PROVIDER_GENDERS.map(renderGender)}
      </ChipSection>
      <Row wrap style={styles.actions}>
        <Button
          label={
            matchCount
              ? t('providerList.showMatches', {count: matchCount})
              : t('providerList.showList')
          }
          onPress={onClose}
          style={styles.showButton}
        />
        <TextLink
          label={t('providerList.clearFilters')}
          disabled={!hasExcludingFilter(filters)}
          onPress={() => onChangeFilters(clearExcludingFilters(filters))}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: SPACE.xs},
  actions: {justifyContent: 'center', columnGap: SPACE.lg, marginTop: SPACE.sm},
  showButton: {flexGrow: 1, maxWidth: '100%'},
});
