import {z} from 'zod';
import type {ProviderProfile} from '../providers/models';
import {availabilitySchema} from '../providers/schemas';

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
  isLicensed: z.boolean(),
});

export type ListingEntry = z.output<typeof listingEntrySchema>;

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

export function getGroupIndexKey(cityId: string, groupId: string): string {
  return `${cityId}_group_${groupId}`;
}
