import type {Category} from '../models';

const SYNONYM_SEPARATOR = /[,،\n]\s*/;

interface CategoryDefinition extends Pick<Category, 'name' | 'iconKey'> {
  /** Separated by commas or line breaks. Keep each line to one language, and so one direction. */
  synonyms: string;
}

export interface GroupDefinition extends CategoryDefinition {
  id: string;
  /** Keyed by id, the most common skill first: the order breaks ties in search. */
  skills: Record<string, CategoryDefinition>;
}

function createCategory(
  id: string,
  parentId: string | null,
  definition: CategoryDefinition,
): Category {
  const {name, iconKey, synonyms} = definition;
  return {id, name, synonyms: synonyms.trim().split(SYNONYM_SEPARATOR), parentId, iconKey};
}

export function flattenGroup(group: GroupDefinition): Category[] {
  return [
    createCategory(group.id, null, group),
    ...Object.entries(group.skills).map(([id, skill]) => createCategory(id, group.id, skill)),
  ];
}
