import type {City} from '../catalog/models';
import {getContainingAreaIds} from '../catalog/serviceAreas';

/**
 * Returns `selectedIds` with `areaId` checked or unchecked. A checked area replaces the areas that
 * it contains; unchecking part of a selected area leaves the rest of that area selected.
 */
export function toggleServiceArea(city: City, selectedIds: string[], areaId: string): string[] {
  // A path lists a district and the areas that contain it, from the smallest to the largest.
  const paths = city.districts.map(getContainingAreaIds);
  const pathsInArea = paths.filter(path => path.includes(areaId));
  const innerIds = pathsInArea.flatMap(path => path.slice(0, path.indexOf(areaId)));
  const outerIds = [areaId, ...pathsInArea.flatMap(path => path.slice(path.indexOf(areaId) + 1))];

  const coveringId = selectedIds.find(id => outerIds.includes(id));
  if (coveringId === undefined) {
    return [...selectedIds.filter(id => !innerIds.includes(id)), areaId];
  }
  const remainderIds = paths
    .filter(path => path.includes(coveringId) && !path.includes(areaId))
    .flatMap(path => path.filter(id => !outerIds.includes(id)).slice(-1));
  return [...new Set([...selectedIds.filter(id => id !== coveringId), ...remainderIds])];
}
