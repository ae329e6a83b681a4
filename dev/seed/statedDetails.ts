import type {SimpleFaker} from '@faker-js/faker';
import {
  DAY_MS,
  URGENT_CATEGORY_IDS,
  WARRANTY_MONTH_COUNTS,
  convertToAsciiDigits,
  type EpochMs,
  type PriceUnit,
  type ProviderGender,
  type StartingPrice,
  type StatedDetails,
} from '@havali/domain';
import {PERSONAL_TRADES} from './content/personalTrades';
import type {Skill} from './skills';

type TypicalPrice = [amountToman: number, unit: PriceUnit];

const VISIT_PRICE: TypicalPrice = [400_000, 'visit'];

/** By skill id or group id. Every other skill has VISIT_PRICE. */
const TYPICAL_PRICES: Partial<Record<string, TypicalPrice>> = {
  beauty: [800_000, 'session'],
  care: [200_000, 'hour'],
  cleaning: [200_000, 'hour'],
  music: [600_000, 'session'],
  sewing: [400_000, 'item'],
  tutoring: [600_000, 'session'],
  'cabinet-making': [10_000_000, 'metre'],
  'carpet-cleaning': [80_000, 'squareMetre'],
  'house-painting': [200_000, 'squareMetre'],
  'light-installation': [200_000, 'item'],
  tiling: [400_000, 'squareMetre'],
  'wardrobe-making': [6_000_000, 'squareMetre'],
};

const PRICE_PERCENTAGES = [75, 90, 100, 125, 150];
/** A tenth of the prices have expired. */
const MAX_PRICE_AGE_DAY_COUNT = 203;

function generatePrice(random: SimpleFaker, skill: Skill, now: EpochMs): StartingPrice {
  const [amountToman, unit] =
    TYPICAL_PRICES[skill.id] ?? TYPICAL_PRICES[skill.parentId] ?? VISIT_PRICE;
  return {
    skillId: skill.id,
    amountToman: (amountToman * random.helpers.arrayElement(PRICE_PERCENTAGES)) / 100,
    unit,
    statedAt: now - random.number.int({min: 1, max: MAX_PRICE_AGE_DAY_COUNT}) * DAY_MS,
  };
}

/** A third of the providers state nothing. */
export function generateStatedDetails(
  random: SimpleFaker,
  {skills, gender, description}: {skills: Skill[]; gender: ProviderGender; description: string},
  now: EpochMs,
): Partial<StatedDetails> {
  if (random.datatype.boolean(1 / 3)) {
    return {};
  }
  const hasWarranty = !(skills[0].parentId in PERSONAL_TRADES) && random.datatype.boolean();
  return {
    prices: skills
      .filter(() => random.datatype.boolean(0.8))
      .map(skill => generatePrice(random, skill, now)),
    // Every generated description starts with the years of experience.
    experienceYearCount: Number(/(\d+) سال/.exec(convertToAsciiDigits(description))?.[1]),
    warrantyMonthCount: hasWarranty ? random.helpers.arrayElement(WARRANTY_MONTH_COUNTS) : null,
    gender,
  };
}

export function pickAcceptsNightCalls(random: SimpleFaker, {id, parentId}: Skill): boolean {
  return (
    [id, parentId].some(categoryId => URGENT_CATEGORY_IDS.includes(categoryId)) &&
    random.datatype.boolean(0.1)
  );
}
