import {where} from 'firebase/firestore';
import {describePublicReads, describeServerOnlyWrites} from './accessPolicies';
import {setUpRulesEnvironment} from './rulesEnvironment';

const PATH = 'categories/plumbing';
const CATEGORY = {id: 'plumbing', synonyms: [], updatedAt: 1};

setUpRulesEnvironment({[PATH]: CATEGORY});

describe('categories', () => {
  describePublicReads(PATH, [where('updatedAt', '>', 0)]);

  describeServerOnlyWrites(PATH, CATEGORY, {synonyms: ['pipe']});
});
