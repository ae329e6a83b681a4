import {describeProviderOnlyReads, describeServerOnlyWrites} from './accessPolicies';
import {setUpRulesEnvironment} from './rulesEnvironment';

const PATH = 'callStatistics/provider-1';
const STATISTICS = {callerCountsByDay: {'2027-01-09': 1}};

setUpRulesEnvironment({[PATH]: STATISTICS});

describe('callStatistics', () => {
  describeProviderOnlyReads('callStatistics');

  describeServerOnlyWrites(PATH, STATISTICS, {callerCountsByDay: {'2027-01-09': 99}});
});
