import {createTestContext} from '../../../test/support/testContext';
import {runQueuedTransaction} from './queuedTransaction';

describe('runQueuedTransaction', () => {
  it('runs a transaction that is queued behind a failed one', async () => {
    const context = createTestContext();

    const results = await Promise.allSettled([
      runQueuedTransaction(context, () => Promise.reject(new Error('Injected fault'))),
      runQueuedTransaction(context, () => Promise.resolve()),
    ]);

    expect(results.map(({status}) => status)).toEqual(['rejected', 'fulfilled']);
  });
});
