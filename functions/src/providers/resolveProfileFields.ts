import {
  AppError,
  getContainingAreaIds,
  isPositionPlausible,
  roundCoordinates,
  type District,
  type ProviderProfile,
  type ProviderProfileFields,
  type ReviewedFields,
} from '@havali/domain';
import type {Context} from '../core/context';

type UnreviewedFields = Omit<ProviderProfileFields, keyof ReviewedFields>;

type ResolvedProfileFields<Fields> = Omit<Fields, 'position'> &
  Pick<ProviderProfile, 'groupIds' | 'lat' | 'lng'>;

async function resolveGroupIds(context: Context, categoryIds: string[]): Promise<string[]> {
  const categories = await Promise.all(
    categoryIds.map(id => context.collections.categories.doc(id).get()),
  );
  const groupIds = categories.map(category => {
    const groupId = category.data()?.parentId;
    if (!groupId) {
      throw new AppError('invalidInput', `categoryIds: ${category.id} is not a published skill`);
    }
    return groupId;
  });
  return [...new Set(groupIds)];
}

async function resolveBaseDistrict(
  context: Context,
  {cityId, baseDistrictId, districts, position}: UnreviewedFields,
): Promise<District> {
  const city = (await context.collections.cities.doc(cityId).get()).data();
  if (!city?.active) {
    throw new AppError('invalidInput', `cityId: ${cityId} is not an active city`);
  }
  const areaIds = new Set(city.districts.flatMap(getContainingAreaIds));
  const unknownAreaId = districts.find(areaId => !areaIds.has(areaId));
  if (unknownAreaId) {
    throw new AppError('invalidInput', `districts: ${unknownAreaId} is not an area of ${cityId}`);
  }
  const baseDistrict = city.districts.find(({id}) => id === baseDistrictId);
  if (!baseDistrict) {
    throw new AppError(
      'invalidInput',
      `baseDistrictId: ${baseDistrictId} is not a district of ${cityId}`,
    );
  }
  if (position && !isPositionPlausible(city, baseDistrictId, roundCoordinates(position))) {
    throw new AppError('invalidInput', `position: too far from ${baseDistrictId} in ${cityId}`);
  }
  return baseDistrict;
}

/** Validates `fields` against the published catalogue, and derives the groups and coordinates. */
export async function resolveProfileFields<Fields extends UnreviewedFields>(
  context: Context,
  fields: Fields,
): Promise<ResolvedProfileFields<Fields>> {
  const {position, ...storedFields} = fields;
  const [groupIds, baseDistrict] = await Promise.all([
    resolveGroupIds(context, fields.categoryIds),
    resolveBaseDistrict(context, fields),
  ]);
  const coordinates = position ? roundCoordinates(position) : baseDistrict.center;
  return {...storedFields, groupIds, lat: coordinates?.lat ?? null, lng: coordinates?.lng ?? null};
}
