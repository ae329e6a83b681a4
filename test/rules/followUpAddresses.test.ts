import {findAddressReaderId} from '@havali/domain';
import {where} from 'firebase/firestore';
import {describeOwnerOnlyReads, describeServerOnlyWrites, testReads} from './accessPolicies';
import {attemptGet, seedDocuments, setUpRulesEnvironment} from './rulesEnvironment';

const PATH = 'followUpAddresses/follow-up-1';
const ADDRESS = {customerId: 'otherUser', providerId: 'provider-1', readerId: null};

setUpRulesEnvironment({[PATH]: ADDRESS});

describe('followUpAddresses', () => {
  describeOwnerOnlyReads('followUpAddresses', 'customerId', []);

  describeOwnerOnlyReads('followUpAddresses', 'readerId', []);

  it.each([
    ['Pending', 'denied'],
    ['Confirmed', 'allowed'],
    ['Declined', 'denied'],
    ['Cancelled', 'denied'],
    ['Done', 'denied'],
    ['Missed', 'denied'],
  ])('get by the provider of a %s follow-up is %s', async (state, expectedDecision) => {
    const readerId = findAddressReaderId({state, providerUserId: 'owner'});
    await seedDocuments({[PATH]: {...ADDRESS, readerId}});

    expect(await attemptGet('owner', PATH)).toBe(expectedDecision);
  });

  describe('reads by providerId', () => {
    testReads('owner', PATH, [where('providerId', '==', 'provider-1')], 'denied');
  });

  describeServerOnlyWrites(PATH, ADDRESS, {readerId: 'owner'});
});
