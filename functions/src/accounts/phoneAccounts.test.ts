import {PHONE, signInWithCode} from '../../../test/support/signInCodes';
import {TEST_START_TIME, createTestContext, readDocuments} from '../../../test/support/testContext';
import {findOrCreateUser} from './phoneAccounts';

const RANDOM_UUID_PATTERN = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/;

function decodeTokenPayload(token) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
}

describe('a first sign-in', () => {
  it('creates a user without a name, in the language of the request', async () => {
    const context = createTestContext();

    await signInWithCode(context, {phone: '0912 345 6789', language: 'en'});

    expect(await readDocuments(context.collections.users)).toEqual([
      {
        id: expect.stringMatching(RANDOM_UUID_PATTERN),
        phone: '09123456789',
        displayName: null,
        language: 'en',
        providerId: null,
        cityId: null,
        pushToken: null,
        isProviderMode: false,
        areNotificationsEnabled: true,
        savedProviderIds: [],
        unreadSupportCount: 0,
        createdAt: TEST_START_TIME,
      },
    ]);
  });

  it('returns a custom token that holds the user id and no other user data', async () => {
    const {token, userId} = await signInWithCode(createTestContext(), {displayName: 'Maryam'});

    const {aud, exp, iat, iss, sub, ...userData} = decodeTokenPayload(token);
    expect(userData).toEqual({
      uid: userId,
      claims: {sessionId: expect.any(String), sessionVersion: 0},
    });
  });

  it('creates one account when two run concurrently', async () => {
    const context = createTestContext();
    const registration = {phone: PHONE, displayName: null, language: 'fa'};

    const [firstUser, secondUser] = await Promise.all([
      findOrCreateUser(context, registration),
      findOrCreateUser(context, registration),
    ]);

    expect(secondUser).toEqual(firstUser);
    expect(await readDocuments(context.collections.users)).toEqual([firstUser]);
  });
});

describe('a later sign-in', () => {
  it('returns the existing account', async () => {
    const context = createTestContext();
    const {userId} = await signInWithCode(context, {displayName: 'Maryam'});

    expect(await signInWithCode(context)).toMatchObject({userId, displayName: 'Maryam'});
  });

  it.each([
    ['sets a missing name', null, 'Sara'],
    ['keeps an existing name', 'Maryam', 'Maryam'],
  ])('%s', async (_, displayName, expectedName) => {
    const context = createTestContext();
    await signInWithCode(context, {displayName});

    await signInWithCode(context, {displayName: ' Sara '});

    expect(await readDocuments(context.collections.users)).toMatchObject([
      {displayName: expectedName},
    ]);
  });

  it('creates a new account when the user document was deleted', async () => {
    const context = createTestContext();
    const {userId: deletedUserId} = await signInWithCode(context);
    await context.collections.users.doc(deletedUserId).delete();

    const {userId} = await signInWithCode(context);

    expect(userId).not.toBe(deletedUserId);
  });
});
