import {CATEGORIES} from '../catalog';
import {providerProfileSchema} from './schemas';
import {SKILL_PRESETS} from './skillPresets';

const SKILL_IDS = CATEGORIES.filter(({parentId}) => parentId !== null).map(({id}) => id);

describe.each(SKILL_PRESETS)('the preset $name', ({skillIds}) => {
  it('holds only skills of the catalogue', () => {
    expect(SKILL_IDS).toEqual(expect.arrayContaining(skillIds));
  });

  it('is a valid value of categoryIds', () => {
    expect(providerProfileSchema.shape.categoryIds.safeParse(skillIds).success).toBe(true);
  });
});
