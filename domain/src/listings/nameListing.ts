import {listNameKeyPrefixes} from '../search/nameKeys';
import {decodeListingRow, encodeListingEntry} from './codec';
import type {ListingEntry} from './models';

/** The document by which name search finds a Verified provider. Its id is the provider's id. */
export interface NameListing {
  cityId: string;
  nameKeys: string[];
  ratingAvg: number;
  /** A `ListingRow`, which is a fraction of the size of the same values as Firestore fields. */
  rowJson: string;
}

export function createNameListing(entry: ListingEntry): NameListing {
  return {
    cityId: entry.cityId,
    nameKeys: listNameKeyPrefixes(entry.displayName),
    ratingAvg: entry.ratingAvg,
    rowJson: JSON.stringify(encodeListingEntry(entry)),
  };
}

export function decodeNameListing({rowJson, cityId}: NameListing): ListingEntry {
  return decodeListingRow(JSON.parse(rowJson), cityId);
}
