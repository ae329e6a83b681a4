import type {City} from '../catalog/models';
import {calculateDistanceKm, type Coordinates} from '../geo/distance';

// Tolerances, not boundaries. In Tehran, every district's centre is within 2.2 km of another's.
const MAX_DISTRICT_CENTER_DISTANCE_KM = 3;
const MAX_CITY_CENTER_DISTANCE_KM = 25;

/**
 * Returns whether a provider based in `baseDistrictId` can be at `position`. It measures from the
 * district's centre, or else from the city's, and returns true when the catalogue has neither.
 */
export function isPositionPlausible(
  city: City | undefined,
  baseDistrictId: string,
  position: Coordinates,
): boolean {
  const districtCenter = city?.districts.find(({id}) => id === baseDistrictId)?.center;
  if (districtCenter) {
    return calculateDistanceKm(districtCenter, position) <= MAX_DISTRICT_CENTER_DISTANCE_KM;
  }
  return !city?.center || calculateDistanceKm(city.center, position) <= MAX_CITY_CENTER_DISTANCE_KM;
}
