import {limit, orderBy} from 'firebase/firestore';
import {describeOwnerOnlyReads, describeServerOnlyWrites} from './accessPolicies';
import {attemptCreate, setUpRulesEnvironment} from './rulesEnvironment';

const PATH = 'supportMessages/message-1';
const MESSAGE = {userId: 'owner', fromSupport: false, text: 'Hello', sentAt: 1};

setUpRulesEnvironment({[PATH]: MESSAGE});

describe('supportMessages', () => {
  describeOwnerOnlyReads('supportMessages', 'userId', [orderBy('sentAt', 'desc'), limit(30)]);

  describeServerOnlyWrites(PATH, MESSAGE, {fromSupport: true});

  it('create with fromSupport by owner is denied', async () => {
    const message = {...MESSAGE, fromSupport: true};

    expect(await attemptCreate('owner', 'supportMessages/message-2', message)).toBe('denied');
  });
});
