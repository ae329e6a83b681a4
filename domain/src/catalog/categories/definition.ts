import type {LocalizedText} from '../../language';
import type {Category} from '../models';

interface CategoryDefinition extends Pick<Category, 'id' | 'name' | 'iconKey'> {
  /** A comma-separated list per language, so that no source line mixes text directions. */
  synonyms: LocalizedText;
}

export interface GroupDefinition extends CategoryDefinition {
  /** Most requested first: the order breaks ties in search. */
  skills: CategoryDefinition[];
}

function createCategory(definition: CategoryDefinition, parentId: string | null): Category {
  const {id, name, iconKey, synonyms} = definition;
  return {
    id,
    name,
    synonyms: [...synonyms.fa.split('، '), ...synonyms.en.split(', ')],
    parentId,
    iconKey,
  };
}

export function flattenGroup(group: GroupDefinition): Category[] {
  return [
    createCategory(group, null),
    ...group.skills.map(skill => createCategory(skill, group.id)),
  ];
}
