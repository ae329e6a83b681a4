import {insertProvider} from '../../../test/support/insertFixtures';
import {createTestContext} from '../../../test/support/testContext';
import {runQueuedTransaction} from './queuedTransaction';

/** Starts one transaction per id at once, and returns how many ran at the same time. */
async function measureConcurrency(context, providerIds) {
  let runningCount = 0;
  let maxRunningCount = 0;
  await Promise.all(
    providerIds.map(id =>
      runQueuedTransaction(context, id, async transaction => {
        runningCount += 1;
        maxRunningCount = Math.max(maxRunningCount, runningCount);
        // Several round trips, so that a transaction that is not queued starts in the meantime.
        for (let readIndex = 0; readIndex < 20; readIndex++) {
          await transaction.get(context.collections.providers.doc(id));
        }
        runningCount -= 1;
      }),
    ),
  );
  return maxRunningCount;
}

describe('runQueuedTransaction', () => {
  it('runs the transactions of one provider one at a time', async () => {
    const context = createTestContext();
    const {id} = await insertProvider(context);

    expect(await measureConcurrency(context, [id, id, id])).toBe(1);
  });

  it.each([
    [1, 'one shared group', {groupIds: ['heating']}],
    [1, 'the same groups in another order', {groupIds: ['heating', 'plumbing']}],
    [2, 'no shared group', {groupIds: ['electrical']}],
    [2, 'different cities', {cityId: 'karaj', groupIds: ['heating']}],
  ])('runs %i at a time for two providers with %s', async (expectedCount, _label, overrides) => {
    const context = createTestContext();
    const provider = await insertProvider(context, {groupIds: ['plumbing', 'heating']});
    const otherProvider = await insertProvider(context, overrides);

    expect(await measureConcurrency(context, [provider.id, otherProvider.id])).toBe(expectedCount);
  });

  it('commits a transaction that is queued behind a failed one', async () => {
    const context = createTestContext();
    const {id} = await insertProvider(context);
    const reference = context.collections.providers.doc(id);

    await Promise.allSettled([
      runQueuedTransaction(context, id, () => Promise.reject(new Error('Injected fault'))),
      runQueuedTransaction(context, id, async transaction => {
        transaction.update(reference, {displayName: 'Renamed'});
      }),
    ]);

    expect((await reference.get()).get('displayName')).toBe('Renamed');
  });
});
