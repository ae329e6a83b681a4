// Test suites for the access policies that several collections share.
import {where, type QueryConstraint} from 'firebase/firestore';
import {
  ACTORS,
  attemptCreate,
  attemptDelete,
  attemptGet,
  attemptList,
  attemptUpdate,
  removeDocument,
  seedDocuments,
  seedProvider,
} from './rulesEnvironment';

export const OWNER_ONLY_DECISIONS = [
  ['guest', 'denied'],
  ['owner', 'allowed'],
  ['otherUser', 'denied'],
  ['admin', 'denied'],
];

/** Rows of provider status, actor and expected decision, for a provider that belongs to `owner`. */
const PROVIDER_VISIBILITY_DECISIONS = [
  ['Verified', 'guest', 'allowed'],
  ['Verified', 'owner', 'allowed'],
  ['Verified', 'otherUser', 'allowed'],
  ...['PendingVerification', 'Rejected', 'Suspended'].flatMap(status =>
    OWNER_ONLY_DECISIONS.map(row => [status, ...row]),
  ),
];

function getCollectionId(path: string) {
  return path.split('/')[0];
}

/** Defines a test for a get of `path`, and one for a query of its collection. */
export function testReads(actor, path: string, constraints: QueryConstraint[], expectedDecision) {
  it(`get is ${expectedDecision}`, async () => {
    expect(await attemptGet(actor, path)).toBe(expectedDecision);
  });

  it(`list is ${expectedDecision}`, async () => {
    expect(await attemptList(actor, getCollectionId(path), constraints)).toBe(expectedDecision);
  });
}

/** No client can create `path` with `data`, apply `changes` to it, or delete it. */
export function describeServerOnlyWrites(path: string, data: object, changes: object) {
  describe.each(ACTORS)('writes by %s', actor => {
    it('create is denied', async () => {
      await removeDocument(path);

      expect(await attemptCreate(actor, path, data)).toBe('denied');
    });

    it(`update of ${Object.keys(changes)} is denied`, async () => {
      expect(await attemptUpdate(actor, path, changes)).toBe('denied');
    });

    it('delete is denied', async () => {
      expect(await attemptDelete(actor, path)).toBe('denied');
    });
  });
}

export function describePublicReads(path: string, constraints: QueryConstraint[]) {
  describe.each(ACTORS)('reads by %s', actor => testReads(actor, path, constraints, 'allowed'));
}

/** Only the user whose id is in `ownerField` can read a document. */
export function describeOwnerOnlyReads(
  collectionId: string,
  ownerField: string,
  constraints: QueryConstraint[],
) {
  const path = `${collectionId}/private-document`;

  describe.each([
    ...OWNER_ONLY_DECISIONS.map(([actor, expectedDecision]) => [actor, 'owner', expectedDecision]),
    ['deletedUser', 'deletedUser', 'denied'],
  ])(`reads by %s where ${ownerField} is %s`, (actor, ownerId, expectedDecision) => {
    beforeAll(() => seedDocuments({[path]: {[ownerField]: ownerId}}));

    testReads(actor, path, [where(ownerField, '==', ownerId), ...constraints], expectedDecision);
  });

  it(`list without a filter on ${ownerField} is denied`, async () => {
    expect(await attemptList('owner', collectionId, constraints)).toBe('denied');
  });
}

/** `path` is part of the page of `provider-1`, which is public only while it is Verified. */
export function describeProviderPageReads(path: string, constraints: QueryConstraint[]) {
  describe.each(PROVIDER_VISIBILITY_DECISIONS)(
    'reads for a %s provider by %s',
    (status, actor, expectedDecision) => {
      beforeEach(() => seedProvider({status}));

      testReads(actor, path, constraints, expectedDecision);
    },
  );

  describe('reads for a Suspended provider by its deleted account', () => {
    beforeEach(() => seedProvider({status: 'Suspended', userId: 'deletedUser'}));

    testReads('deletedUser', path, constraints, 'denied');
  });
}

/** The document id is a provider's id, and only that provider can read it. */
export function describeProviderOnlyReads(collectionId: string) {
  const path = `${collectionId}/provider-1`;

  describe('reads', () => {
    it.each(OWNER_ONLY_DECISIONS)('get by %s is %s', async (actor, expectedDecision) => {
      expect(await attemptGet(actor, path)).toBe(expectedDecision);
    });

    it('get by owner is allowed before the document exists', async () => {
      await seedProvider({id: 'provider-2'});

      expect(await attemptGet('owner', `${collectionId}/provider-2`)).toBe('allowed');
    });

    it("get by the provider's deleted account is denied", async () => {
      await seedProvider({userId: 'deletedUser'});

      expect(await attemptGet('deletedUser', path)).toBe('denied');
    });

    it.each(ACTORS)('list by %s is denied', async actor => {
      expect(await attemptList(actor, collectionId)).toBe('denied');
    });
  });
}
