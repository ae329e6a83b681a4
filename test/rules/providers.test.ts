import {documentId, where} from 'firebase/firestore';
import {describeProviderPageReads, describeServerOnlyWrites} from './accessPolicies';
import {PROVIDER, attemptList, attemptUpdate, setUpRulesEnvironment} from './rulesEnvironment';

const PATH = 'providers/provider-1';
const PENDING_PROVIDER = {...PROVIDER, status: 'PendingVerification'};

setUpRulesEnvironment({[PATH]: PENDING_PROVIDER});

describe('providers', () => {
  describeProviderPageReads(PATH, [where(documentId(), '==', 'provider-1')]);

  it.each([
    ['Verified', 'allowed'],
    ['PendingVerification', 'denied'],
    ['Rejected', 'denied'],
    ['Suspended', 'denied'],
  ])('list of %s providers by guest is %s', async (status, expectedDecision) => {
    expect(await attemptList('guest', 'providers', [where('status', '==', status)])).toBe(
      expectedDecision,
    );
  });

  it('list without a filter on status is denied', async () => {
    expect(await attemptList('otherUser', 'providers', [where('cityId', '==', 'tehran')])).toBe(
      'denied',
    );
  });

  describeServerOnlyWrites(PATH, PENDING_PROVIDER, {status: 'Verified'});

  it.each([
    {ratingAvg: 5},
    {reviewCount: 99},
    {displayName: 'Ali Rezaei'},
    {licenses: [{type: 'trade', status: 'Approved'}]},
    {prices: [{amountToman: 1000}]},
    {previewImageKeys: ['portfolio/other']},
    {acceptsNightCalls: true},
    {gender: 'female'},
  ])('update with %j by owner is denied', async changes => {
    expect(await attemptUpdate('owner', PATH, changes)).toBe('denied');
  });
});
