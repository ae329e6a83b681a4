import {
  WHOLE_CITY_AREA_ID,
  createNameIndex,
  getContainingAreaIds,
  getZoneAreaId,
  listZoneNumbers,
  searchNames,
  type City,
  type District,
} from '@havali/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {ListCard} from '../layout/Card';
import {ChoiceRow} from '../controls/ChoiceRow';
import {ExpandableRow} from '../layout/ExpandableRow';
import {Column} from '../layout/Layout';
import {SearchField} from '../forms/SearchField';
import {Text} from '../text/Text';

interface AreaPickerProps {
  city: City;
  /** With `checkbox`, a selected zone or city shows its districts as selected too. */
  role: 'checkbox' | 'radio';
  /** Omits the whole-city and whole-zone choices. */
  isDistrictOnly?: boolean;
  selectedIds: string[];
  /** Returns the formatted number of providers in an area. It runs only for mounted rows. */
  formatAreaCount?: (areaId: string) => string | undefined;
  onPressArea: (areaId: string) => void;
}

interface AreaRowProps extends Omit<AreaPickerProps, 'city' | 'isDistrictOnly'> {
  /** The row's own area, followed by the areas that contain it. */
  areaIds: string[];
  title: string;
  subtitle?: string;
}

const MAX_RESULT_COUNT = 20;

function AreaRow({
  areaIds,
  title,
  subtitle,
  role,
  selectedIds,
  formatAreaCount,
  onPressArea,
}: AreaRowProps): ReactElement {
  const [areaId] = areaIds;
  const selectingIds = role === 'checkbox' ? areaIds : [areaId];
  return (
    <ChoiceRow
      role={role}
      title={title}
      subtitle={subtitle}
      value={formatAreaCount?.(areaId)}
      isSelected={selectingIds.some(id => selectedIds.includes(id))}
      onPress={() => onPressArea(areaId)}
    />
  );
}

/** A searchable list of a city's districts, grouped by zone. It scrolls with its parent. */
export function AreaPicker({city, isDistrictOnly, ...rowProps}: AreaPickerProps): ReactElement {
  const {t, language} = useLocale();
  const [query, setQuery] = useState('');
  const index = useMemo(
    () => createNameIndex(city.districts, ({name}) => `${name.fa} ${name.en}`),
    [city],
  );
  const matches = query.trim() === '' ? null : searchNames(index, query, MAX_RESULT_COUNT);

  function renderArea(areaIds: string[], title: string, subtitle?: string): ReactElement {
    return (
      <AreaRow key={areaIds[0]} {...rowProps} areaIds={areaIds} title={title} subtitle={subtitle} />
    );
  }

  function renderDistrict(district: District): ReactElement {
    const {name, zoneNumber} = district;
    const zoneName = matches && zoneNumber !== null ? t('areas.zone', {zoneNumber}) : undefined;
    return renderArea(getContainingAreaIds(district), name[language], zoneName);
  }

  function renderDistrictsOfZone(zoneNumber: number | null): ReactElement[] {
    return city.districts
      .filter(district => district.zoneNumber === zoneNumber)
      .map(renderDistrict);
  }

  return (
    <Column gap="md">
      <SearchField label={t('areas.search')} value={query} onChangeText={setQuery} />
      {matches?.length === 0 && (
        <Text color="textSecondary" align="center">
          {t('areas.noMatch')}
        </Text>
      )}
      {matches && matches.length > 0 && <ListCard>{matches.map(renderDistrict)}</ListCard>}
      {!matches && (
        <ListCard>
          {!isDistrictOnly &&
            renderArea([WHOLE_CITY_AREA_ID], t('areas.wholeCity', {city: city.name[language]}))}
          {listZoneNumbers(city).map(zoneNumber => (
            <ExpandableRow
              key={zoneNumber}
              title={t('areas.zone', {zoneNumber})}
              value={rowProps.formatAreaCount?.(getZoneAreaId(zoneNumber))}>
              {!isDistrictOnly &&
                renderArea(
                  [getZoneAreaId(zoneNumber), WHOLE_CITY_AREA_ID],
                  t('areas.wholeZone', {zoneNumber}),
                )}
              {renderDistrictsOfZone(zoneNumber)}
            </ExpandableRow>
          ))}
          {renderDistrictsOfZone(null)}
        </ListCard>
      )}
    </Column>
  );
}
