import {SimpleFaker} from '@faker-js/faker';
import {
  CITIES,
  DAY_MS,
  OPTIONAL_PROFILE_DEFAULTS,
  summarizeRatings,
  type City,
  type EpochMs,
  type ProviderProfile,
  type ProviderStatus,
} from '@havali/domain';
import {MAX_VARIANT_NUMBER, createPortraitKey} from '../sampleImages/sampleKeys';
import {STATUS_REASONS} from './content/phrases';
import {
  generateCoordinates,
  generateDescription,
  generateDisplayName,
  generateLicenses,
  generateRatingCounts,
  generateServiceAreas,
  pickWorkingHours,
} from './profileFields';
import {SKILLS, WEIGHTED_SKILLS, listGroupIds, pickGender, pickSkills, type Skill} from './skills';
import {generateStatedDetails, pickAcceptsNightCalls} from './statedDetails';

interface GeneratorOptions {
  seed: number;
  count: number;
  /** Every `createdAt` and `statedAt` precedes this time; no other field depends on it. */
  now?: EpochMs;
}

interface ProviderOutline {
  city: City;
  primarySkill: Skill;
  status: ProviderStatus;
}

const DEFAULT_NOW = Date.UTC(2027, 0, 1);
const MIN_TEHRAN_PROVIDERS_PER_SKILL = 2;
const PHONE_PREFIXES = ['0912', '0919', '0935', '0936', '0910', '0921'];

const [TEHRAN, KARAJ] = CITIES;

/** Karaj has no provider in the electrical group, which exercises the empty state of a list. */
const KARAJ_WEIGHTED_SKILLS = WEIGHTED_SKILLS.filter(({value}) => value.parentId !== 'electrical');

const WEIGHTED_STATUSES: {weight: number; value: ProviderStatus}[] = [
  {weight: 980, value: 'Verified'},
  {weight: 10, value: 'PendingVerification'},
  {weight: 5, value: 'Rejected'},
  {weight: 5, value: 'Suspended'},
];

/** The lowest indexes cover every skill in Tehran; the others follow the skills' popularity. */
function generateOutline(random: SimpleFaker, index: number): ProviderOutline {
  if (index < SKILLS.length * MIN_TEHRAN_PROVIDERS_PER_SKILL) {
    return {city: TEHRAN, primarySkill: SKILLS[index % SKILLS.length], status: 'Verified'};
  }
  const {weightedArrayElement} = random.helpers;
  const status = weightedArrayElement(WEIGHTED_STATUSES);
  return random.datatype.boolean(0.2)
    ? {city: KARAJ, primarySkill: weightedArrayElement(KARAJ_WEIGHTED_SKILLS), status}
    : {city: TEHRAN, primarySkill: weightedArrayElement(WEIGHTED_SKILLS), status};
}

/** The multiplier is coprime with the modulus, so each `index` has a different subscriber number. */
function generatePhone(random: SimpleFaker, index: number): string {
  const subscriberNumber = 1_000_000 + (((index + 1) * 2_750_159) % 9_000_000);
  return `${random.helpers.arrayElement(PHONE_PREFIXES)}${subscriberNumber}`;
}

/** The optional fields draw from `detailRandom`, so that a change to them alters no other field. */
function generateProvider(
  random: SimpleFaker,
  detailRandom: SimpleFaker,
  index: number,
  now: EpochMs,
): ProviderProfile {
  const {city, primarySkill, status} = generateOutline(random, index);
  const skills = pickSkills(random, primarySkill);
  const gender = pickGender(random, primarySkill);
  const baseDistrict = random.helpers.arrayElement(city.districts);
  const coordinates = generateCoordinates(random, baseDistrict);
  const hasBeenListed = status === 'Verified' || status === 'Suspended';
  const ratingSummary = summarizeRatings(
    hasBeenListed ? generateRatingCounts(random) : [0, 0, 0, 0, 0],
  );
  const {reviewCount} = ratingSummary;
  const provider: ProviderProfile = {
    ...OPTIONAL_PROFILE_DEFAULTS,
    id: random.string.uuid(),
    userId: random.string.uuid(),
    cityId: city.id,
    categoryIds: skills.map(({id}) => id),
    groupIds: listGroupIds(skills),
    baseDistrictId: baseDistrict.id,
    districts: generateServiceAreas(random, city, baseDistrict),
    displayName: generateDisplayName(random, primarySkill, gender),
    description: generateDescription(random, primarySkill, baseDistrict),
    // Counts down, because the test logins use low variant numbers.
    photoKey: createPortraitKey(gender, MAX_VARIANT_NUMBER - (index % MAX_VARIANT_NUMBER)),
    contactPhone: generatePhone(random, index),
    lat: coordinates?.lat ?? null,
    lng: coordinates?.lng ?? null,
    status,
    statusReason: STATUS_REASONS[status],
    licenses: hasBeenListed ? generateLicenses(random, primarySkill) : [],
    workingHours: pickWorkingHours(random),
    isAway: random.datatype.boolean(0.03),
    ...ratingSummary,
    doneFollowUpCount: random.number.int({min: reviewCount, max: reviewCount * 3}),
    portfolioCount: 0,
    version: 1,
    createdAt: now - random.number.int({min: DAY_MS, max: 30 * DAY_MS}) - reviewCount * 20 * DAY_MS,
  };
  return {
    ...provider,
    ...generateStatedDetails(
      detailRandom,
      {skills, gender, description: provider.description},
      now,
    ),
    acceptsNightCalls: pickAcceptsNightCalls(detailRandom, primarySkill),
  };
}

/** A pure function: equal options give equal providers. */
export function generateProviders({
  seed,
  count,
  now = DEFAULT_NOW,
}: GeneratorOptions): ProviderProfile[] {
  const random = new SimpleFaker({seed});
  const detailRandom = new SimpleFaker({seed: seed + 1});
  return Array.from({length: count}, (_, index) =>
    generateProvider(random, detailRandom, index, now),
  );
}
