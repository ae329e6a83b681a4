import type {SimpleFaker} from '@faker-js/faker';
import {CATEGORIES, type Category} from '@havali/domain';
import type {Gender} from '../sampleImages/sampleKeys';
import {PERSONAL_TRADES} from './content/personalTrades';
import {PROPERTY_TRADES} from './content/propertyTrades';
import {REPAIR_TRADES} from './content/repairTrades';
import type {Trade} from './content/Trade';

export type Skill = Category & {parentId: string};

export const SKILLS = CATEGORIES.filter(
  (category): category is Skill => category.parentId !== null,
);

const SKILLS_BY_ID = new Map(SKILLS.map(skill => [skill.id, skill]));
const TRADES_BY_GROUP_ID = new Map(
  Object.entries({...REPAIR_TRADES, ...PROPERTY_TRADES, ...PERSONAL_TRADES}),
);

/** Skills whose customers expect a provider of one gender. */
const GENDERS_BY_SKILL_ID: Partial<Record<string, Gender>> = {
  barber: 'male',
  'mens-tailoring': 'male',
  'womens-haircut': 'female',
  makeup: 'female',
  'nail-care': 'female',
  'brow-lash-care': 'female',
  waxing: 'female',
  dressmaking: 'female',
  'newborn-care': 'female',
};

/** The catalogue lists related skills next to each other. */
const MAX_NEIGHBOUR_OFFSET = 2;

export function getSkill(skillId: string): Skill {
  const skill = SKILLS_BY_ID.get(skillId);
  if (!skill) {
    throw new Error(`CATEGORIES has no skill with id ${skillId}`);
  }
  return skill;
}

export function getTrade({parentId}: Skill): Trade {
  const trade = TRADES_BY_GROUP_ID.get(parentId);
  if (!trade) {
    throw new Error(`dev/seed/content has no trade for group ${parentId}`);
  }
  return trade;
}

export function listGroupIds(skills: Skill[]): string[] {
  return [...new Set(skills.map(({parentId}) => parentId))];
}

function listGroupSkills(groupId: string): Skill[] {
  return SKILLS.filter(({parentId}) => parentId === groupId);
}

/** A Zipf distribution within each group, since the catalogue lists popular skills first. */
export const WEIGHTED_SKILLS = SKILLS.map(skill => ({
  value: skill,
  weight: getTrade(skill).weight / (listGroupSkills(skill.parentId).indexOf(skill) + 1),
}));

/** Returns `primarySkill`, followed by skills that the same person plausibly has. */
export function pickSkills(random: SimpleFaker, primarySkill: Skill): Skill[] {
  const {maxSkillCount, relatedSkillId} = getTrade(primarySkill);
  const groupSkills = listGroupSkills(primarySkill.parentId);
  const primaryIndex = groupSkills.indexOf(primarySkill);
  const neighbours = groupSkills.filter(
    (_, index) => index !== primaryIndex && Math.abs(index - primaryIndex) <= MAX_NEIGHBOUR_OFFSET,
  );
  const skills = [
    primarySkill,
    ...random.helpers.arrayElements(neighbours, {min: 0, max: maxSkillCount - 1}),
  ];
  return relatedSkillId && random.datatype.boolean(0.15)
    ? [...skills, getSkill(relatedSkillId)]
    : skills;
}

export function pickGender(random: SimpleFaker, skill: Skill): Gender {
  const isFemale = random.datatype.boolean(getTrade(skill).femaleProbability);
  return GENDERS_BY_SKILL_ID[skill.id] ?? (isFemale ? 'female' : 'male');
}
