import type {ProviderProfile} from '../providers/models';

/** What a provider card shows, sorts by and filters on. */
export interface ListingEntry extends Pick<
  ProviderProfile,
  | 'id'
  | 'cityId'
  | 'displayName'
  | 'photoKey'
  | 'contactPhone'
  | 'categoryIds'
  | 'baseDistrictId'
  | 'districts'
  | 'lat'
  | 'lng'
  | 'ratingAvg'
  | 'reviewCount'
  | 'workingHours'
  | 'isAway'
> {
  isLicensed: boolean;
}

/** What a provider's row in the search results shows. */
export interface NameEntry extends Pick<
  ProviderProfile,
  'id' | 'displayName' | 'photoKey' | 'ratingAvg'
> {
  primaryCategoryId: string;
}

export function createListingEntry(provider: ProviderProfile): ListingEntry {
  return {
    id: provider.id,
    cityId: provider.cityId,
    displayName: provider.displayName,
    photoKey: provider.photoKey,
    contactPhone: provider.contactPhone,
    categoryIds: provider.categoryIds,
    baseDistrictId: provider.baseDistrictId,
    districts: provider.districts,
    lat: provider.lat,
    lng: provider.lng,
    ratingAvg: provider.ratingAvg,
    reviewCount: provider.reviewCount,
    workingHours: provider.workingHours,
    isAway: provider.isAway,
    isLicensed: provider.licenses.some(license => license.status === 'Approved'),
  };
}

export function createNameEntry(provider: ProviderProfile): NameEntry {
  const {id, displayName, photoKey, ratingAvg, categoryIds} = provider;
  return {id, displayName, photoKey, ratingAvg, primaryCategoryId: categoryIds[0]};
}

export function getGroupIndexKey(cityId: string, groupId: string): string {
  return `${cityId}_group_${groupId}`;
}

export function getNameIndexKey(cityId: string): string {
  return `${cityId}_names`;
}
