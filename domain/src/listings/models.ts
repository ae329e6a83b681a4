import {z} from 'zod';
import {PREVIEW_PHOTO_COUNT} from '../media/models';
import {
  LICENSE_TYPES,
  OPTIONAL_PROFILE_DEFAULTS,
  PROVIDER_GENDERS,
  type ProviderProfile,
} from '../providers/models';
import {startingPriceSchema} from '../providers/prices';
import {availabilitySchema} from '../providers/schemas';

/** The groups whose work customers judge by eye, so that their cards show photos of it. */
const VISUAL_GROUP_IDS = [
  'beauty',
  'carpentry',
  'construction',
  'decoration',
  'events',
  'gardening',
  'sewing',
];

export function isVisualGroup(groupId: string): boolean {
  return VISUAL_GROUP_IDS.includes(groupId);
}

/** What a provider card shows, sorts by and filters on. `ProviderProfile` documents the fields. */
export const listingEntrySchema = z.object({
  id: z.string(),
  cityId: z.string(),
  displayName: z.string(),
  photoKey: z.string(),
  contactPhone: z.string(),
  categoryIds: z.array(z.string()),
  baseDistrictId: z.string(),
  districts: z.array(z.string()),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  ratingAvg: z.number(),
  reviewCount: z.int(),
  ...availabilitySchema.shape,
  acceptsNightCalls: z.boolean().default(false),
  /** Has an Approved license for the work, which a criminal-record certificate is not. */
  isLicensed: z.boolean(),
  /** The types of the Approved licenses, except `other`. */
  licenseTypes: z.array(z.enum(LICENSE_TYPES)).default([]),
  gender: z.enum(PROVIDER_GENDERS).nullable().default(null),
  prices: z.array(startingPriceSchema).default([]),
  /** Empty unless the provider is in a visual group and has enough photos to fill the card's row. */
  workPhotoKeys: z.array(z.string()).default([]),
});

export type ListingEntry = z.output<typeof listingEntrySchema>;

export function createListingEntry(provider: ProviderProfile): ListingEntry {
  // A write between a deployment and its migration finds a document without these fields.
  const {acceptsNightCalls, gender, prices, previewImageKeys} = {
    ...OPTIONAL_PROFILE_DEFAULTS,
    ...provider,
  };
  const hasWorkPhotos =
    provider.groupIds.some(isVisualGroup) && previewImageKeys.length === PREVIEW_PHOTO_COUNT;
  const approvedTypes = provider.licenses
    .filter(({status}) => status === 'Approved')
    .map(({type}) => type);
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
    acceptsNightCalls,
    isLicensed: approvedTypes.some(type => type !== 'criminalRecord'),
    licenseTypes: LICENSE_TYPES.filter(type => type !== 'other' && approvedTypes.includes(type)),
    gender,
    prices,
    workPhotoKeys: hasWorkPhotos ? previewImageKeys : [],
  };
}

const INDEX_KEY_SEPARATOR = '_group_';

export function getGroupIndexKey(cityId: string, groupId: string): string {
  return `${cityId}${INDEX_KEY_SEPARATOR}${groupId}`;
}

export function getIndexCityId(indexKey: string): string {
  return indexKey.slice(0, indexKey.lastIndexOf(INDEX_KEY_SEPARATOR));
}
