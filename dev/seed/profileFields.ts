import type {SimpleFaker} from '@faker-js/faker';
import {
  WHOLE_CITY_AREA_ID,
  getZoneAreaId,
  roundCoordinates,
  type City,
  type Coordinates,
  type DailyHours,
  type District,
  type LicenseSummary,
  type RatingCounts,
  type WorkingHours,
} from '@havali/domain';
import type {Gender} from '../sampleImages/sampleKeys';
import {BRAND_NAMES, FIRST_NAMES, LAST_NAMES} from './content/names';
import {GENERAL_LICENSES, listDescriptionEndings, listIntroductions} from './content/phrases';
import {getTrade, type Skill} from './skills';

/** Karaj's districts have no centres, so its providers' positions scatter around the city's. */
const KARAJ_CENTER = {lat: 35.833, lng: 50.992};

function createDailyHours(openingHour: number, closingHour: number): DailyHours {
  return {opensAt: openingHour * 60, closesAt: closingHour * 60};
}

function createWorkingHours(
  weekday: DailyHours,
  thursday: DailyHours | null,
  friday: DailyHours | null,
): WorkingHours {
  return [weekday, weekday, weekday, weekday, weekday, thursday, friday];
}

export const EXTENDED_WORKING_HOURS = createWorkingHours(
  createDailyHours(8, 22),
  createDailyHours(8, 22),
  createDailyHours(10, 18),
);

const WORKING_HOURS_OPTIONS = [
  EXTENDED_WORKING_HOURS,
  createWorkingHours(createDailyHours(7, 23), createDailyHours(7, 23), createDailyHours(7, 23)),
  createWorkingHours(createDailyHours(8, 20), createDailyHours(8, 14), null),
  createWorkingHours(createDailyHours(9, 21), createDailyHours(9, 21), null),
  createWorkingHours(createDailyHours(9, 18), null, null),
  null,
];

/** The relative frequencies of one to five stars, for excellent, good and average providers. */
const RATING_DISTRIBUTIONS = [
  {weight: 5, value: [0, 0, 2, 16, 82]},
  {weight: 4, value: [1, 2, 8, 34, 55]},
  {weight: 1, value: [8, 12, 25, 35, 20]},
];

/** Most providers have few reviews, which keeps the seed's document count low. */
const REVIEW_COUNT_RANGES = [
  {weight: 16, value: {min: 0, max: 0}},
  {weight: 64, value: {min: 1, max: 4}},
  {weight: 17, value: {min: 5, max: 10}},
  {weight: 3, value: {min: 12, max: 45}},
];

export function generateDisplayName(random: SimpleFaker, skill: Skill, gender: Gender): string {
  const {arrayElement} = random.helpers;
  return random.datatype.boolean(0.1)
    ? `${getTrade(skill).businessPrefix} ${arrayElement([...BRAND_NAMES, ...LAST_NAMES])}`
    : `${arrayElement(FIRST_NAMES[gender])} ${arrayElement(LAST_NAMES)}`;
}

/** Returns the Persian name without its parenthesized qualifier. */
function getShortDistrictName({name}: District): string {
  return name.fa.replace(/ \(.*/, '');
}

export function generateDescription(random: SimpleFaker, skill: Skill, district: District): string {
  const {arrayElement, arrayElements} = random.helpers;
  return [
    arrayElement(listIntroductions(skill.name.fa, random.number.int({min: 3, max: 25}))),
    ...arrayElements(getTrade(skill).descriptions),
    arrayElement(listDescriptionEndings(getShortDistrictName(district))),
  ].join(' ');
}

export function generateServiceAreas(
  random: SimpleFaker,
  city: City,
  baseDistrict: District,
): string[] {
  const {id, zoneNumber} = baseDistrict;
  if (random.datatype.boolean(0.3)) {
    return [WHOLE_CITY_AREA_ID];
  }
  if (zoneNumber !== null && random.datatype.boolean()) {
    return [getZoneAreaId(zoneNumber)];
  }
  const otherIds = city.districts
    .filter(district => district.zoneNumber === zoneNumber && district.id !== id)
    .map(district => district.id);
  return [id, ...random.helpers.arrayElements(otherIds, {min: 1, max: 5})];
}

function generatePosition(
  random: SimpleFaker,
  center: Coordinates,
  maxOffsetDegrees: number,
): Coordinates {
  const offsetRange = {min: -maxOffsetDegrees, max: maxOffsetDegrees};
  return roundCoordinates({
    lat: center.lat + random.number.float(offsetRange),
    lng: center.lng + random.number.float(offsetRange),
  });
}

/** As in the wizard: the phone's rounded position if it is shared, otherwise the district's centre. */
export function generateCoordinates(random: SimpleFaker, {center}: District): Coordinates | null {
  const isPositionShared = random.datatype.boolean(0.65);
  if (!isPositionShared) {
    return center;
  }
  return center
    ? generatePosition(random, center, 0.005)
    : generatePosition(random, KARAJ_CENTER, 0.03);
}

export function generateLicenses(random: SimpleFaker, skill: Skill): LicenseSummary[] {
  if (random.datatype.boolean(0.7)) {
    return [];
  }
  const title = getTrade(skill).licenseTitle;
  const licenses: Pick<LicenseSummary, 'type' | 'title'>[] = [
    {type: title.startsWith('پروانه') ? 'trade' : 'other', title},
    ...GENERAL_LICENSES,
  ];
  return random.helpers.arrayElements(licenses, {min: 1, max: 2}).map(license => ({
    id: random.string.uuid(),
    ...license,
    status: random.datatype.boolean(0.97) ? 'Approved' : 'Pending',
  }));
}

export function pickWorkingHours(random: SimpleFaker): WorkingHours | null {
  return random.helpers.arrayElement(WORKING_HOURS_OPTIONS);
}

export function generateRatingCounts(random: SimpleFaker): RatingCounts {
  const {weightedArrayElement} = random.helpers;
  const weightedIndexes = weightedArrayElement(RATING_DISTRIBUTIONS)
    .map((weight, index) => ({weight, value: index}))
    .filter(({weight}) => weight > 0);
  const reviewCount = random.number.int(weightedArrayElement(REVIEW_COUNT_RANGES));
  const ratingCounts: RatingCounts = [0, 0, 0, 0, 0];
  for (let reviewIndex = 0; reviewIndex < reviewCount; reviewIndex++) {
    ratingCounts[weightedArrayElement(weightedIndexes)]++;
  }
  return ratingCounts;
}
