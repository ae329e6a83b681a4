import type {City, District} from './models';

// A service area is a district id, a zone id or WHOLE_CITY_AREA_ID.
export const WHOLE_CITY_AREA_ID = 'all';

export function getZoneAreaId(zoneNumber: number): string {
  return `zone-${zoneNumber}`;
}

/** Returns the zone number in `areaId`, or null when `areaId` is not a zone id. */
export function parseZoneNumber(areaId: string): number | null {
  const match = /^zone-(\d+)$/.exec(areaId);
  return match ? Number(match[1]) : null;
}

/** Returns the id of every service area that contains `district`. */
export function getContainingAreaIds({id, zoneNumber}: District): string[] {
  const zoneIds = zoneNumber === null ? [] : [getZoneAreaId(zoneNumber)];
  return [id, ...zoneIds, WHOLE_CITY_AREA_ID];
}

export function listZoneNumbers(city: City): number[] {
  const zoneNumbers = city.districts.flatMap(district => district.zoneNumber ?? []);
  return [...new Set(zoneNumbers)].sort((first, second) => first - second);
}
