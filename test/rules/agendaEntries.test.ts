import {orderBy} from 'firebase/firestore';
import {describeOwnerOnlyReads, describeServerOnlyWrites} from './accessPolicies';
import {setUpRulesEnvironment} from './rulesEnvironment';

const PATH = 'agendaEntries/entry-1';
const ENTRY = {userId: 'owner', reminderDueAt: null};

setUpRulesEnvironment({[PATH]: ENTRY});

describe('agendaEntries', () => {
  describeOwnerOnlyReads('agendaEntries', 'userId', [orderBy('scheduledAt')]);

  describeServerOnlyWrites(PATH, ENTRY, {reminderDueAt: 1});
});
