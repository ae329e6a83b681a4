import type {WorkingHours} from '../providers/models';
import type {ListingEntry, NameEntry} from './models';
import {parseShardRows} from './shardJson';

// A shard stores rows as JSON arrays, which omit the repeated property names. Released apps read
// columns by index: append a new column, and never reorder or remove one.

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
];

export type NameRow = [
  id: string,
  displayName: string,
  photoId: string,
  ratingAvg: number,
  primaryCategoryId: string,
];

export type IndexRow = ListingRow | NameRow;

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

export function decodeListingShard(rowsJson: string, cityId: string): ListingEntry[] {
  return parseShardRows<ListingRow>(rowsJson).map(row => ({
    id: row[0],
    cityId,
    displayName: row[1],
    photoKey: PHOTO_KEY_PREFIX + row[2],
    contactPhone: `0${row[3]}`,
    categoryIds: row[4],
    baseDistrictId: row[5],
    districts: row[6],
    lat: row[7],
    lng: row[8],
    ratingAvg: row[9],
    reviewCount: row[10],
    isLicensed: row[11] === 1,
    isAway: row[12] === 1,
    workingHours: row[13] && decodeWorkingHours(row[13]),
  }));
}

export function encodeNameEntry(entry: NameEntry): NameRow {
  return [
    entry.id,
    entry.displayName,
    entry.photoKey.slice(PHOTO_KEY_PREFIX.length),
    entry.ratingAvg,
    entry.primaryCategoryId,
  ];
}

export function decodeNameShard(rowsJson: string): NameEntry[] {
  return parseShardRows<NameRow>(rowsJson).map(row => ({
    id: row[0],
    displayName: row[1],
    photoKey: PHOTO_KEY_PREFIX + row[2],
    ratingAvg: row[3],
    primaryCategoryId: row[4],
  }));
}
