import {orderBy, where} from 'firebase/firestore';
import {describeOwnerOnlyReads, describeServerOnlyWrites, testReads} from './accessPolicies';
import {setUpRulesEnvironment} from './rulesEnvironment';

const PATH = 'blocks/block-1';
const BLOCK = {providerUserId: 'owner', customerId: 'otherUser'};

setUpRulesEnvironment({[PATH]: BLOCK});

describe('blocks', () => {
  describeOwnerOnlyReads('blocks', 'providerUserId', [orderBy('createdAt', 'desc')]);

  describe('reads by the blocked customer', () => {
    testReads('otherUser', PATH, [where('customerId', '==', 'otherUser')], 'denied');
  });

  describeServerOnlyWrites(PATH, BLOCK, {customerId: null});
});
