import type {City} from '../catalog/models';
import type {Coordinates} from '../geo/distance';
import {pickReviewedFields, type ProviderProfile} from './models';
import type {ProviderProfileFields} from './schemas';

function getChosenPosition(
  {baseDistrictId, lat, lng}: ProviderProfile,
  city: City | undefined,
): Coordinates | null {
  const center = city?.districts.find(({id}) => id === baseDistrictId)?.center;
  const isDistrictCenter = lat === center?.lat && lng === center?.lng;
  return lat === null || lng === null || isDistrictCenter ? null : {lat, lng};
}

/** Returns the input of `updateProviderProfile` that leaves `provider` as it is. */
export function getProfileFields(
  provider: ProviderProfile,
  city: City | undefined,
): ProviderProfileFields {
  const {categoryIds, cityId, baseDistrictId, districts, description} = provider;
  return {
    ...pickReviewedFields(provider),
    categoryIds,
    cityId,
    baseDistrictId,
    districts,
    description,
    position: getChosenPosition(provider, city),
  };
}
