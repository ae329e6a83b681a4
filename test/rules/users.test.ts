import {LANGUAGES} from '@havali/domain';
import {deleteField, increment, where} from 'firebase/firestore';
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
    {cityId: null},
    {isProviderMode: true},
    {areNotificationsEnabled: false},
    {pushToken: 'token-1'},
    {unreadSupportCount: 0},
    ...LANGUAGES.map(language => ({language})),
  ])('is allowed for the preference %j', async changes => {
    expect(await attemptUpdate('owner', PATH, changes)).toBe('allowed');
  });

  it.each([
    [2, 'allowed'],
    [1, 'denied'],
    [3, 'denied'],
  ])('that subtracts %i from 2 unread replies is %s', async (readCount, expectedDecision) => {
    const changes = {unreadSupportCount: increment(-readCount)};

    expect(await attemptUpdate('owner', PATH, changes)).toBe(expectedDecision);
  });

  it('is allowed before the account has a name', async () => {
    await seedDocuments({[PATH]: {...USER, displayName: null}});

    expect(await attemptUpdate('owner', PATH, {language: 'fa'})).toBe('allowed');
  });

  it.each([
    {id: 'otherUser'},
    {phone: '09350000000'},
    {providerId: 'provider-2'},
    {displayName: 'علی‌رضا محمدی'},
    {savedProviderIds: []},
    {createdAt: 1},
    {admin: true},
    {status: 'Verified'},
  ])('is denied for %j, even beside a preference', async changes => {
    expect(await attemptUpdate('owner', PATH, {...changes, cityId: 'karaj'})).toBe('denied');
  });

  it.each([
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
