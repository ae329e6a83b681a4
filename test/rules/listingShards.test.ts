import {Timestamp, where} from 'firebase/firestore';
import {describePublicReads, describeServerOnlyWrites} from './accessPolicies';
import {setUpRulesEnvironment} from './rulesEnvironment';

const PATH = 'listingShards/shard-1';
const SHARD = {indexKey: 'tehran_group_plumbing', rowsJson: '[]'};

setUpRulesEnvironment({[PATH]: SHARD});

describe('listingShards', () => {
  describePublicReads(PATH, [
    where('indexKey', '==', 'tehran_group_plumbing'),
    where('updatedAt', '>', new Timestamp(0, 0)),
  ]);

  describeServerOnlyWrites(PATH, SHARD, {rowsJson: '[[]]'});
});
