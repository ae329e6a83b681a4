import {LICENSE_TYPES, PROVIDER_GENDERS, type WorkingHours} from '../providers/models';
import {PRICE_UNITS, type StartingPrice} from '../providers/prices';
import {DAY_MS} from '../time/durations';
import {COLUMNS, type ListingRow, type PriceCell} from './listingRow';
import type {ListingEntry} from './models';
import {parseShardRows} from './shardJson';

const PHOTO_KEY_PREFIX = 'profile/';
const WORK_PHOTO_KEY_PREFIX = 'portfolio/';

function encodeWorkingHours(workingHours: WorkingHours): number[][] {
  return workingHours.map(hours => (hours ? [hours.opensAt, hours.closesAt] : []));
}

function decodeWorkingHours(days: number[][]): WorkingHours {
  return days.map(hours => (hours.length > 0 ? {opensAt: hours[0], closesAt: hours[1]} : null));
}

function encodePrices({prices, categoryIds}: ListingEntry): PriceCell[] {
  return prices.map(({skillId, amountToman, unit, statedAt}) => [
    categoryIds.indexOf(skillId),
    amountToman,
    PRICE_UNITS.indexOf(unit),
    Math.floor(statedAt / DAY_MS),
  ]);
}

/** Omits a price whose unit a later release added. */
function decodePrices(row: ListingRow): StartingPrice[] {
  return (row[COLUMNS.prices] ?? [])
    .map(([skillIndex, amountToman, unitIndex, statedDay]) => ({
      skillId: row[COLUMNS.categoryIds][skillIndex],
      amountToman,
      unit: PRICE_UNITS[unitIndex],
      statedAt: statedDay * DAY_MS,
    }))
    .filter(({unit}) => unit !== undefined);
}

function isEmptyCell(cell: unknown): boolean {
  return cell === null || (Array.isArray(cell) && cell.length === 0);
}

function trimOptionalColumns(row: ListingRow): ListingRow {
  while (row.length > COLUMNS.genderIndex && isEmptyCell(row[row.length - 1])) {
    row.pop();
  }
  return row;
}

export function encodeListingEntry(entry: ListingEntry): ListingRow {
  return trimOptionalColumns([
    entry.id,
    entry.displayName,
    entry.photoKey.slice(PHOTO_KEY_PREFIX.length),
    Number(entry.contactPhone),
    entry.categoryIds,
    entry.baseDistrictId,
    entry.districts,
    entry.lat,
    entry.lng,
    entry.ratingAvg,
    entry.reviewCount,
    Number(entry.isLicensed),
    Number(entry.isAway),
    entry.workingHours && encodeWorkingHours(entry.workingHours),
    entry.gender && PROVIDER_GENDERS.indexOf(entry.gender),
    encodePrices(entry),
    entry.licenseTypes.map(type => LICENSE_TYPES.indexOf(type)),
    entry.workPhotoKeys.map(key => key.slice(WORK_PHOTO_KEY_PREFIX.length)),
    entry.acceptsNightCalls ? 1 : null,
  ]);
}

export function decodeListingRow(row: ListingRow, cityId: string): ListingEntry {
  const workingHours = row[COLUMNS.workingHours];
  return {
    id: row[COLUMNS.id],
    cityId,
    displayName: row[COLUMNS.displayName],
    photoKey: PHOTO_KEY_PREFIX + row[COLUMNS.photoId],
    contactPhone: `0${row[COLUMNS.contactPhoneWithoutZero]}`,
    categoryIds: row[COLUMNS.categoryIds],
    baseDistrictId: row[COLUMNS.baseDistrictId],
    districts: row[COLUMNS.districts],
    lat: row[COLUMNS.lat],
    lng: row[COLUMNS.lng],
    ratingAvg: row[COLUMNS.ratingAvg],
    reviewCount: row[COLUMNS.reviewCount],
    isLicensed: row[COLUMNS.isLicensed] === 1,
    isAway: row[COLUMNS.isAway] === 1,
    workingHours: workingHours && decodeWorkingHours(workingHours),
    gender: PROVIDER_GENDERS[row[COLUMNS.genderIndex] ?? -1] ?? null,
    prices: decodePrices(row),
    licenseTypes:
      row[COLUMNS.licenseTypeIndexes]?.flatMap(index => LICENSE_TYPES[index] ?? []) ?? [],
    workPhotoKeys: row[COLUMNS.workPhotoIds]?.map(id => WORK_PHOTO_KEY_PREFIX + id) ?? [],
    acceptsNightCalls: row[COLUMNS.acceptsNightCalls] === 1,
  };
}

export function decodeListingShard(rowsJson: string, cityId: string): ListingEntry[] {
  return parseShardRows(rowsJson).map(row => decodeListingRow(row, cityId));
}
