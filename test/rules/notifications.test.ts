import {orderBy} from 'firebase/firestore';
import {describeOwnerOnlyReads, describeServerOnlyWrites} from './accessPolicies';
import {setUpRulesEnvironment} from './rulesEnvironment';

const PATH = 'notifications/notification-1';
const NOTIFICATION = {recipientId: 'owner', kind: 'supportReplied'};

setUpRulesEnvironment({[PATH]: NOTIFICATION});

describe('notifications', () => {
  describeOwnerOnlyReads('notifications', 'recipientId', [orderBy('createdAt')]);

  describeServerOnlyWrites(PATH, NOTIFICATION, {recipientId: 'otherUser'});
});
