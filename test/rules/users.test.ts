import {randomUUID} from 'node:crypto';
import {DISPLAY_NAME_LENGTH, LANGUAGES, MAX_SAVED_PROVIDER_COUNT} from '@havali/domain';
import {arrayRemove, arrayUnion, deleteField, where} from 'firebase/firestore';
import {createUserFixture} from '../support/fixtures';
import {OWNER_ONLY_DECISIONS} from './accessPolicies';
import {
  ACTORS,
  attemptCreate,
  attemptDelete,
  attemptGet,
  attemptList,
  attemptUpdate,
  seedDocuments,
  setUpRulesEnvironment,
} from './rulesEnvironment';

const PATH = 'users/owner';
const USER = createUserFixture({
  id: 'owner',
  savedProviderIds: ['provider-1'],
  unreadSupportCount: 2,
});

function createIds(idCount) {
  return Array.from({length: idCount}, () => randomUUID());
}

setUpRulesEnvironment({[PATH]: USER});

describe('users', () => {
  it.each(OWNER_ONLY_DECISIONS)('get by %s is %s', async (actor, expectedDecision) => {
    expect(await attemptGet(actor, PATH)).toBe(expectedDecision);
  });

  it.each(OWNER_ONLY_DECISIONS)('update by %s is %s', async (actor, expectedDecision) => {
    expect(await attemptUpdate(actor, PATH, {cityId: 'karaj'})).toBe(expectedDecision);
  });

  it.each(ACTORS)('list by %s is denied', async actor => {
    expect(await attemptList(actor, 'users', [where('phone', '==', USER.phone)])).toBe('denied');
  });

  it.each(ACTORS)('create by %s is denied', async actor => {
    expect(await attemptCreate(actor, 'users/new-user', USER)).toBe('denied');
  });

  it.each(ACTORS)('delete by %s is denied', async actor => {
    expect(await attemptDelete(actor, PATH)).toBe('denied');
  });
});

describe('a deleted account', () => {
  it('can observe that its user document is missing', async () => {
    expect(await attemptGet('deletedUser', 'users/deletedUser')).toBe('allowed');
  });

  it('cannot recreate its user document', async () => {
    const user = createUserFixture({id: 'deletedUser'});

    expect(await attemptCreate('deletedUser', 'users/deletedUser', user)).toBe('denied');
  });
});

describe('an update by the owner', () => {
  it.each([
    {displayName: 'علی‌رضا محمدی'},
    {cityId: null},
    {isProviderMode: true},
    {areNotificationsEnabled: false},
    {pushToken: 'token-1'},
    {unreadSupportCount: 0},
    ...LANGUAGES.map(language => ({language})),
  ])('is allowed for the preference %j', async changes => {
    expect(await attemptUpdate('owner', PATH, changes)).toBe('allowed');
  });

  it('is allowed before the account has a name', async () => {
    await seedDocuments({[PATH]: {...USER, displayName: null}});

    expect(await attemptUpdate('owner', PATH, {language: 'fa'})).toBe('allowed');
  });

  it.each([
    {id: 'otherUser'},
    {phone: '09350000000'},
    {providerId: 'provider-2'},
    {createdAt: 1},
    {admin: true},
    {status: 'Verified'},
  ])('is denied for %j, even beside a preference', async changes => {
    expect(await attemptUpdate('owner', PATH, {...changes, cityId: 'karaj'})).toBe('denied');
  });

  it.each([
    {displayName: null},
    {displayName: '   '},
    {displayName: 42},
    {cityId: ''},
    {language: 'de'},
    {isProviderMode: 'true'},
    {areNotificationsEnabled: null},
    {pushToken: {}},
    {unreadSupportCount: 1},
  ])('is denied for the invalid value %j', async changes => {
    expect(await attemptUpdate('owner', PATH, changes)).toBe('denied');
  });

  it.each(Object.keys(USER))('is denied when it removes %s', async field => {
    expect(await attemptUpdate('owner', PATH, {[field]: deleteField()})).toBe('denied');
  });

  it.each([
    ['displayName', DISPLAY_NAME_LENGTH.min - 1, 'denied'],
    ['displayName', DISPLAY_NAME_LENGTH.min, 'allowed'],
    ['displayName', DISPLAY_NAME_LENGTH.max, 'allowed'],
    ['displayName', DISPLAY_NAME_LENGTH.max + 1, 'denied'],
    ['cityId', 64, 'allowed'],
    ['cityId', 65, 'denied'],
    ['pushToken', 256, 'allowed'],
    ['pushToken', 257, 'denied'],
  ])('of %s to %i characters is %s', async (field, length, expectedDecision) => {
    expect(await attemptUpdate('owner', PATH, {[field]: 'م'.repeat(length)})).toBe(
      expectedDecision,
    );
  });
});

describe('the saved list', () => {
  it.each([
    ['an added id', arrayUnion('provider-2')],
    ['the removal of its last id', arrayRemove('provider-1')],
    ['an id of 64 characters', ['a'.repeat(64)]],
    ['MAX_SAVED_PROVIDER_COUNT ids', createIds(MAX_SAVED_PROVIDER_COUNT)],
  ])('accepts %s', async (_, savedProviderIds) => {
    expect(await attemptUpdate('owner', PATH, {savedProviderIds})).toBe('allowed');
  });

  it.each([
    ['more than MAX_SAVED_PROVIDER_COUNT ids', createIds(MAX_SAVED_PROVIDER_COUNT + 1)],
    ['an id of 65 characters', ['a'.repeat(65)]],
    ['an empty id', ['']],
    ['an empty last id', ['provider-1', '']],
    ['an id with a slash', ['providers/provider-1']],
    ['an id with a comma', ['provider-1,provider-2']],
    ['a repeated id', ['provider-1', 'provider-1']],
    ['a number', [1]],
    ['a map', [{id: 'provider-1'}]],
    ['a string instead of a list', 'provider-1'],
  ])('rejects %s', async (_, savedProviderIds) => {
    expect(await attemptUpdate('owner', PATH, {savedProviderIds})).toBe('denied');
  });
});
