import {where} from 'firebase/firestore';
import {describePublicReads, describeServerOnlyWrites} from './accessPolicies';
import {setUpRulesEnvironment} from './rulesEnvironment';

const PATH = 'cities/tehran';
const CITY = {id: 'tehran', active: true, updatedAt: 1};

setUpRulesEnvironment({[PATH]: CITY});

describe('cities', () => {
  describePublicReads(PATH, [where('updatedAt', '>', 0)]);

  describeServerOnlyWrites(PATH, CITY, {active: false});
});
