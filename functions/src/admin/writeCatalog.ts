import {CATALOG_UPDATED_AT, CATEGORIES, CITIES} from '@havali/domain';
import type {Context} from '../core/context';

/** The lowest `updatedAt` that an app with the current shipped catalogue downloads. */
export const MIN_ADDED_CITY_UPDATED_AT = CATALOG_UPDATED_AT + 1;

export function isShippedCity(cityId: string): boolean {
  return CITIES.some(city => city.id === cityId);
}

/** Publishes the shipped categories and cities in one commit. */
export async function writeCatalog(context: Context): Promise<void> {
  const {categories, cities} = context.collections;
  const batch = context.firestore.batch();
  for (const category of CATEGORIES) {
    batch.set(categories.doc(category.id), {...category, updatedAt: CATALOG_UPDATED_AT});
  }
  for (const city of CITIES) {
    batch.set(cities.doc(city.id), {...city, updatedAt: CATALOG_UPDATED_AT});
  }
  // A city that an admin added before this catalogue shipped must remain a download.
  const olderCities = await cities
    .where('updatedAt', '<', MIN_ADDED_CITY_UPDATED_AT)
    .select()
    .get();
  for (const city of olderCities.docs.filter(({id}) => !isShippedCity(id))) {
    batch.update(city.ref, {updatedAt: MIN_ADDED_CITY_UPDATED_AT});
  }
  await batch.commit();
}
