import {WHOLE_CITY_AREA_ID, parseZoneNumber} from '@havali/domain';
import {useLocale} from '../useLocale';
import {useCatalog} from './useCatalog';

interface CatalogNames {
  /** Joins the names of `categoryIds` into one line. */
  getSkillNames(categoryIds: string[]): string;
  getAreaName(cityId: string, areaId: string): string;
  getAreaNames(cityId: string, areaIds: string[]): string;
}

/** Localizes catalogue ids. An id that this phone has not downloaded yet has no name. */
export function useCatalogNames(): CatalogNames {
  const {t, language} = useLocale();
  const {categoriesById, citiesById} = useCatalog();

  function getAreaName(cityId: string, areaId: string): string {
    const city = citiesById.get(cityId);
    const zoneNumber = parseZoneNumber(areaId);
    if (zoneNumber !== null) {
      return t('areas.zone', {zoneNumber});
    }
    if (city && areaId === WHOLE_CITY_AREA_ID) {
      return t('areas.wholeCity', {city: city.name[language]});
    }
    return city?.districts.find(({id}) => id === areaId)?.name[language] ?? '';
  }

  return {
    getAreaName,
    getAreaNames(cityId, areaIds) {
      return areaIds.map(id => getAreaName(cityId, id)).join(t('common.listSeparator'));
    },
    getSkillNames(categoryIds) {
      return categoryIds
        .flatMap(id => categoriesById.get(id)?.name[language] ?? [])
        .join(t('common.listSeparator'));
    },
  };
}
