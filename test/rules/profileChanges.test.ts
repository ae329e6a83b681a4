import {describeProviderOnlyReads, describeServerOnlyWrites} from './accessPolicies';
import {setUpRulesEnvironment} from './rulesEnvironment';

const PATH = 'profileChanges/provider-1';
const PROFILE_CHANGE = {
  providerId: 'provider-1',
  userId: 'owner',
  fields: {displayName: 'Ali Rezaei'},
  status: 'Pending',
};

setUpRulesEnvironment({[PATH]: PROFILE_CHANGE});

describe('profileChanges', () => {
  describeProviderOnlyReads('profileChanges');

  describeServerOnlyWrites(PATH, PROFILE_CHANGE, {status: 'Approved'});
});
