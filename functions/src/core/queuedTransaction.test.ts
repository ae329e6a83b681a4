import {insertProvider} from '../../../test/support/insertFixtures';
import {createTestContext} from '../../../test/support/testContext';
import {runQueuedTransaction} from './queuedTransaction';

describe('runQueuedTransaction', () => {
  it('runs a transaction that is queued behind a failed one', async () => {
    const context = createTestContext();
    const {id} = await insertProvider(context);

    const results = await Promise.allSettled([
      runQueuedTransaction(context, id, () => Promise.reject(new Error('Injected fault'))),
      runQueuedTransaction(context, id, () => Promise.resolve()),
    ]);

    expect(results.map(({status}) => status)).toEqual(['rejected', 'fulfilled']);
  });

  it.each([{cityId: 'karaj'}, {groupIds: ['heating']}])(
    'completes for a provider with %j while another transaction runs',
    async overrides => {
      const context = createTestContext();
      const provider = await insertProvider(context);
      const otherProvider = await insertProvider(context, overrides);

      const result = await runQueuedTransaction(context, provider.id, () =>
        runQueuedTransaction(context, otherProvider.id, async () => 'completed'),
      );

      expect(result).toBe('completed');
    },
  );
});
