import {limit, orderBy, where} from 'firebase/firestore';
import {createReviewFixture} from '../support/fixtures';
import {describeProviderPageReads, describeServerOnlyWrites, testReads} from './accessPolicies';
import {attemptList, attemptUpdate, seedDocuments, setUpRulesEnvironment} from './rulesEnvironment';

const PATH = 'reviews/review-1';
const REVIEW = createReviewFixture({providerId: 'provider-1', authorId: 'otherUser'});
const PROVIDER_FILTER = where('providerId', '==', 'provider-1');
const VISIBLE_FILTER = where('hidden', '==', false);

setUpRulesEnvironment({[PATH]: REVIEW});

describe('reviews', () => {
  describe('a visible review by a former user', () => {
    beforeEach(() => seedDocuments({[PATH]: {...REVIEW, authorId: null}}));

    describeProviderPageReads(PATH, [
      PROVIDER_FILTER,
      VISIBLE_FILTER,
      orderBy('createdAt', 'desc'),
      limit(10),
    ]);
  });

  describe.each([
    ['rating', [where('rating', '==', 5)]],
    ['hasDoneFollowUp', [where('hasDoneFollowUp', '==', true)]],
  ])('a list filtered by %s', (_, filters) => {
    it('is allowed for visible reviews', async () => {
      expect(
        await attemptList('guest', 'reviews', [PROVIDER_FILTER, VISIBLE_FILTER, ...filters]),
      ).toBe('allowed');
    });

    it('is denied when it could include hidden reviews', async () => {
      expect(await attemptList('guest', 'reviews', [PROVIDER_FILTER, ...filters])).toBe('denied');
    });
  });

  describe.each(['owner', 'otherUser'])('an update by %s', actor => {
    it.each([{reply: 'Thanks'}, {isReplyOutdated: true}, {editedAt: 1}, {hasDoneFollowUp: true}])(
      'with %j is denied',
      async changes => {
        expect(await attemptUpdate(actor, PATH, changes)).toBe('denied');
      },
    );
  });

  it("an update of doneFollowUpCount by the provider's owner is denied", async () => {
    expect(await attemptUpdate('owner', 'providers/provider-1', {doneFollowUpCount: 99})).toBe(
      'denied',
    );
  });

  describe('a hidden review', () => {
    beforeEach(() => seedDocuments({[PATH]: {...REVIEW, hidden: true}}));

    describe.each([
      ['guest', 'guest'],
      ['the reviewed provider', 'owner'],
      ['admin', 'admin'],
    ])('reads by %s', (_, actor) => {
      testReads(actor, PATH, [PROVIDER_FILTER, where('hidden', '==', true)], 'denied');
    });
  });

  describe.each([
    ['its author', 'otherUser', 'allowed'],
    ['its deleted author', 'deletedUser', 'denied'],
  ])('reads of a hidden review by %s', (_, authorId, expectedDecision) => {
    beforeEach(() => seedDocuments({[PATH]: {...REVIEW, authorId, hidden: true}}));

    testReads(
      authorId,
      PATH,
      [PROVIDER_FILTER, where('authorId', '==', authorId)],
      expectedDecision,
    );
  });

  it.each([
    ['hidden', PROVIDER_FILTER],
    ['providerId', VISIBLE_FILTER],
  ])('list without a filter on %s is denied', async (_, filter) => {
    expect(await attemptList('guest', 'reviews', [filter])).toBe('denied');
  });

  describeServerOnlyWrites(PATH, REVIEW, {hidden: true});
});
