import type {Category, City, Published} from '@havali/domain';
import {createPersistedStore, itemListSchema} from './createPersistedStore';

/** Items published after the catalogue that the app ships with. */
export interface CatalogUpdates {
  categories: Published<Category>[];
  cities: Published<City>[];
}

export const useCatalogStore = createPersistedStore<CatalogUpdates>(
  'catalog',
  {
    categories: [],
    cities: [],
  },
  {categories: itemListSchema, cities: itemListSchema},
);
