import {where} from 'firebase/firestore';
import {describePublicReads, describeServerOnlyWrites} from './accessPolicies';
import {setUpRulesEnvironment} from './rulesEnvironment';

const PATH = 'nameListings/provider-1';
const LISTING = {cityId: 'tehran', nameKeys: ['al', 'ali'], ratingAvg: 4, rowJson: '[]'};

setUpRulesEnvironment({[PATH]: LISTING});

describe('nameListings', () => {
  describePublicReads(PATH, [where('nameKeys', 'array-contains-any', ['ali'])]);

  describeServerOnlyWrites(PATH, LISTING, {ratingAvg: 5});
});
