import {where} from 'firebase/firestore';
import {describeServerOnlyWrites, testReads} from './accessPolicies';
import {ACTORS, setUpRulesEnvironment} from './rulesEnvironment';

const SERVER_ONLY_COLLECTION_IDS = [
  'auditLog',
  'callerMarkers',
  'contactEvents',
  'doneMarkers',
  'pendingDeletions',
  'pendingSuspensions',
  'phoneAccounts',
  'providerHistories',
  'rateLimits',
  'reports',
  'reviewAuthorships',
  'shardAssignments',
  'signInCodes',
  'supportThreads',
  'system',
  'uploads',
];

const DOCUMENT = {userId: 'owner', customerId: 'owner'};

setUpRulesEnvironment(
  Object.fromEntries(
    SERVER_ONLY_COLLECTION_IDS.map(collectionId => [`${collectionId}/owner`, DOCUMENT]),
  ),
);

describe.each(SERVER_ONLY_COLLECTION_IDS)('%s', collectionId => {
  const path = `${collectionId}/owner`;

  describe.each(ACTORS)('reads by %s', actor => {
    testReads(actor, path, [where('userId', '==', 'owner')], 'denied');
  });

  describeServerOnlyWrites(path, DOCUMENT, {expiresAt: new Date(0)});
});
