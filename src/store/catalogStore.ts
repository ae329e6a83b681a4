import {LANGUAGES, coordinatesSchema} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

const namedItemSchema = z.object({id: z.string(), name: z.record(z.enum(LANGUAGES), z.string())});
const publishedItemSchema = namedItemSchema.extend({updatedAt: z.number()});

const categorySchema = publishedItemSchema.extend({
  synonyms: z.array(z.string()),
  parentId: z.string().nullable(),
  iconKey: z.string(),
});

const districtSchema = namedItemSchema.extend({
  zoneNumber: z.number().nullable(),
  center: coordinatesSchema.nullable(),
});

const citySchema = publishedItemSchema.extend({
  active: z.boolean(),
  districts: z.array(districtSchema),
});

const catalogUpdatesSchema = z.object({
  categories: z.array(categorySchema),
  cities: z.array(citySchema),
});

/** Items published after the catalogue that the app ships with. */
export type CatalogUpdates = z.output<typeof catalogUpdatesSchema>;

export const useCatalogStore = createPersistedStore('catalog', catalogUpdatesSchema, {
  categories: [],
  cities: [],
});
