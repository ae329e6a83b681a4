import type {WorkingHours} from '../providers/models';
import {COLUMNS, type ListingRow} from './listingRow';
import type {ListingEntry} from './models';
import {parseShardRows} from './shardJson';

const PHOTO_KEY_PREFIX = 'profile/';

function encodeWorkingHours(workingHours: WorkingHours): number[][] {
  return workingHours.map(hours => (hours ? [hours.opensAt, hours.closesAt] : []));
}

function decodeWorkingHours(days: number[][]): WorkingHours {
  return days.map(hours => (hours.length > 0 ? {opensAt: hours[0], closesAt: hours[1]} : null));
}

export function encodeListingEntry(entry: ListingEntry): ListingRow {
  return [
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
  ];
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
  };
}

export function decodeListingShard(rowsJson: string, cityId: string): ListingEntry[] {
  return parseShardRows(rowsJson).map(row => decodeListingRow(row, cityId));
}
