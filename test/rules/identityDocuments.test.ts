import {orderBy} from 'firebase/firestore';
import {describeOwnerOnlyReads, describeServerOnlyWrites} from './accessPolicies';
import {setUpRulesEnvironment} from './rulesEnvironment';

const PATH = 'identityDocuments/document-1';
const IDENTITY_DOCUMENT = {providerId: 'provider-1', userId: 'owner', status: 'Pending'};

setUpRulesEnvironment({[PATH]: IDENTITY_DOCUMENT});

describe('identityDocuments', () => {
  describeOwnerOnlyReads('identityDocuments', 'userId', [orderBy('createdAt', 'desc')]);

  describeServerOnlyWrites(PATH, IDENTITY_DOCUMENT, {status: 'Approved'});
});
