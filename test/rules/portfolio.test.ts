import {orderBy, where} from 'firebase/firestore';
import {describeProviderPageReads, describeServerOnlyWrites} from './accessPolicies';
import {attemptList, setUpRulesEnvironment} from './rulesEnvironment';

const PATH = 'portfolio/item-1';
const PORTFOLIO_ITEM = {providerId: 'provider-1', imageKey: 'portfolio/image-1', order: 0};

setUpRulesEnvironment({[PATH]: PORTFOLIO_ITEM});

describe('portfolio', () => {
  describeProviderPageReads(PATH, [where('providerId', '==', 'provider-1'), orderBy('order')]);

  it('list without a filter on providerId is denied', async () => {
    expect(await attemptList('guest', 'portfolio')).toBe('denied');
  });

  describeServerOnlyWrites(PATH, PORTFOLIO_ITEM, {imageKey: 'portfolio/image-2'});
});
