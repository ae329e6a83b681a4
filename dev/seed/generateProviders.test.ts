import {
  CITIES,
  availabilitySchema,
  getContainingAreaIds,
  normalizePhoneNumber,
  providerProfileSchema,
} from '@havali/domain';
import {z} from 'zod';
import {FIRST_NAMES} from './content/names';
import {generateProviders} from './generateProviders';
import {DIRECTORY_OPTIONS} from './seedDatabase';
import {SKILLS} from './skills';

const providers = generateProviders(DIRECTORY_OPTIONS);

function listVerifiedProviders(cityId, categoryId) {
  return providers.filter(
    provider =>
      provider.status === 'Verified' &&
      provider.cityId === cityId &&
      [...provider.categoryIds, ...provider.groupIds].includes(categoryId),
  );
}

describe('generateProviders', () => {
  it('returns equal providers for equal options', () => {
    expect(generateProviders({seed: 7, count: 20})).toEqual(
      generateProviders({seed: 7, count: 20}),
    );
  });

  it('returns other providers for another seed', () => {
    expect(generateProviders({seed: 7, count: 1})).not.toEqual(
      generateProviders({seed: 8, count: 1}),
    );
  });

  it('shifts only createdAt when now changes', () => {
    const [provider] = generateProviders({seed: 7, count: 1, now: 1_800_000_000_000});

    const [shiftedProvider] = generateProviders({seed: 7, count: 1, now: 1_800_000_005_000});

    expect(shiftedProvider).toEqual({...provider, createdAt: provider.createdAt + 5000});
  });

  it.each(['id', 'userId', 'contactPhone', 'photoKey'])('gives each provider its own %s', field => {
    expect(new Set(providers.map(provider => provider[field])).size).toBe(2000);
  });

  it.each([
    ['a UUID', z.object({id: z.uuid()})],
    ['a profile that the edit form accepts', providerProfileSchema.omit({position: true})],
    ['availability that the working hours form accepts', availabilitySchema],
  ])('gives each provider %s', (_description, schema) => {
    expect(providers.filter(provider => !schema.safeParse(provider).success)).toEqual([]);
  });

  it('uses normalized mobile numbers', () => {
    const phones = providers.map(({contactPhone}) => contactPhone);

    expect(phones.filter(phone => normalizePhoneNumber(phone) !== phone)).toEqual([]);
  });

  it.each(CITIES)('uses only the areas of $id for its providers', city => {
    const cityAreaIds = new Set(city.districts.flatMap(getContainingAreaIds));

    const usedAreaIds = providers
      .filter(({cityId}) => cityId === city.id)
      .flatMap(({baseDistrictId, districts}) => [baseDistrictId, ...districts]);

    expect(usedAreaIds.filter(areaId => !cityAreaIds.has(areaId))).toEqual([]);
  });

  it.each([
    ['female', 'profile/sample-f'],
    ['male', 'profile/sample-m'],
  ])('gives every %s first name a matching portrait', (gender, expectedPrefix) => {
    const prefixes = providers
      .filter(({displayName}) => FIRST_NAMES[gender].includes(displayName.split(' ')[0]))
      .map(({photoKey}) => photoKey.replace(/\d+$/, ''));

    expect(new Set(prefixes)).toEqual(new Set([expectedPrefix]));
  });

  it('covers every skill in Tehran', () => {
    expect(SKILLS.filter(({id}) => listVerifiedProviders('tehran', id).length === 0)).toEqual([]);
  });

  it.each([
    'wall-water-heater-repair',
    'drain-unblocking',
    'evaporative-cooler-service',
    'home-cleaning',
  ])('lists at least 24 providers of %s in Tehran', skillId => {
    expect(listVerifiedProviders('tehran', skillId).length).toBeGreaterThanOrEqual(24);
  });

  it('leaves the electrical group empty in Karaj', () => {
    expect(listVerifiedProviders('karaj', 'electrical')).toEqual([]);
  });

  it.each([
    {status: 'PendingVerification'},
    {status: 'Rejected'},
    {status: 'Suspended'},
    {status: 'Verified', reviewCount: 0},
    {status: 'Verified', isAway: true},
    {status: 'Verified', workingHours: null},
    {status: 'Verified', cityId: 'karaj', lat: null, lng: null},
  ])('includes a provider with %j', fields => {
    expect(providers).toContainEqual(expect.objectContaining(fields));
  });
});
