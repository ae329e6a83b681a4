// A shard stores rows as JSON arrays, which omit the repeated property names. Released apps read
// columns by index: append a new column, and never reorder or remove one.

/** `skillIndex` refers to the row's `categoryIds`, and `statedDay` counts days since the epoch. */
export type PriceCell = [
  skillIndex: number,
  amountToman: number,
  unitIndex: number,
  statedDay: number,
];

/** A row ends after the last optional column that has a value. */
export type ListingRow = [
  id: string,
  displayName: string,
  photoId: string,
  contactPhoneWithoutZero: number,
  categoryIds: string[],
  baseDistrictId: string,
  districts: string[],
  lat: number | null,
  lng: number | null,
  ratingAvg: number,
  reviewCount: number,
  isLicensed: number,
  isAway: number,
  workingHours: number[][] | null,
  genderIndex?: number | null,
  prices?: PriceCell[],
  licenseTypeIndexes?: number[],
  workPhotoIds?: string[],
  acceptsNightCalls?: 1 | null,
];

/** The index of each column of a `ListingRow`. */
export const COLUMNS = {
  id: 0,
  displayName: 1,
  photoId: 2,
  contactPhoneWithoutZero: 3,
  categoryIds: 4,
  baseDistrictId: 5,
  districts: 6,
  lat: 7,
  lng: 8,
  ratingAvg: 9,
  reviewCount: 10,
  isLicensed: 11,
  isAway: 12,
  workingHours: 13,
  genderIndex: 14,
  prices: 15,
  licenseTypeIndexes: 16,
  workPhotoIds: 17,
  acceptsNightCalls: 18,
} as const;

export function getRowProviderId(row: ListingRow): string {
  return row[COLUMNS.id];
}
