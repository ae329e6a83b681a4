import {orderBy, where} from 'firebase/firestore';
import {describeOwnerOnlyReads, describeServerOnlyWrites} from './accessPolicies';
import {attemptGet, seedDocuments, setUpRulesEnvironment} from './rulesEnvironment';

const PATH = 'followUps/follow-up-1';
const FOLLOW_UP = {
  customerId: 'otherUser',
  providerId: 'provider-1',
  providerUserId: 'owner',
  state: 'Pending',
};

setUpRulesEnvironment({[PATH]: FOLLOW_UP});

describe('followUps', () => {
  const constraints = [where('state', 'in', ['Pending', 'Confirmed']), orderBy('scheduledAt')];

  describeOwnerOnlyReads('followUps', 'customerId', constraints);

  describeOwnerOnlyReads('followUps', 'providerUserId', constraints);

  it('get by a third user is denied', async () => {
    await seedDocuments({[PATH]: {...FOLLOW_UP, customerId: 'customer-1'}});

    expect(await attemptGet('otherUser', PATH)).toBe('denied');
  });

  describeServerOnlyWrites(PATH, FOLLOW_UP, {state: 'Confirmed'});
});
