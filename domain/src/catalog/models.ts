import type {Coordinates} from '../geo/distance';
import type {LocalizedText} from '../language';
import type {EpochMs} from '../time/durations';

export interface Category {
  id: string;
  name: LocalizedText;
  /** Persian and English search terms: other names, colloquial words and symptoms. */
  synonyms: string[];
  /** The group's id for a skill; null for a group. */
  parentId: string | null;
  /** A Material Design Icons glyph name. */
  iconKey: string;
}

/** The categories that the app offers for an urgent need. */
export const URGENT_CATEGORY_IDS = ['plumbing', 'electrical', 'locksmith', 'heating'];

export interface District {
  id: string;
  name: LocalizedText;
  /** The municipal zone; null in a city whose districts are not grouped. */
  zoneNumber: number | null;
  center: Coordinates | null;
}

export interface City {
  id: string;
  name: LocalizedText;
  active: boolean;
  /** Limits the positions of providers whose district has no centre. */
  center?: Coordinates | null;
  districts: District[];
}

/** A catalogue item as Firestore stores it. */
export type Published<Item> = Item & {updatedAt: EpochMs};

/**
 * The `updatedAt` of the shipped categories and cities. The app downloads only documents with a
 * later value, so set this to the current time whenever the shipped catalogue changes.
 */
export const CATALOG_UPDATED_AT: EpochMs = Date.UTC(2027, 0, 9);
