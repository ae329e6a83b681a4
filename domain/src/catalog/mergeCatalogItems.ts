import {CATALOG_UPDATED_AT, type Published} from './models';

/** Replaces items by id and appends new ones. Updates older than the shipped catalogue are ignored. */
export function mergeCatalogItems<Item extends {id: string}>(
  items: Item[],
  updates: Published<Item>[],
): Item[] {
  const newerUpdates = updates.filter(update => update.updatedAt > CATALOG_UPDATED_AT);
  return [...new Map([...items, ...newerUpdates].map(item => [item.id, item])).values()];
}
