import {orderBy} from 'firebase/firestore';
import {describeOwnerOnlyReads, describeServerOnlyWrites} from './accessPolicies';
import {attemptGet, attemptUpdate, seedDocuments, setUpRulesEnvironment} from './rulesEnvironment';

const PATH = 'licenses/license-1';
const LICENSE = {
  providerId: 'provider-1',
  userId: 'owner',
  title: 'Gas fitting',
  status: 'Pending',
};

setUpRulesEnvironment({[PATH]: LICENSE});

describe('licenses', () => {
  describeOwnerOnlyReads('licenses', 'userId', [orderBy('createdAt')]);

  it('get of an Approved license by guest is denied', async () => {
    await seedDocuments({[PATH]: {...LICENSE, status: 'Approved'}});

    expect(await attemptGet('guest', PATH)).toBe('denied');
  });

  it('update of the type of an Approved license by owner is denied', async () => {
    await seedDocuments({[PATH]: {...LICENSE, status: 'Approved'}});

    expect(await attemptUpdate('owner', PATH, {type: 'criminalRecord'})).toBe('denied');
  });

  describeServerOnlyWrites(PATH, LICENSE, {status: 'Approved'});
});
