import * as logger from 'firebase-functions/logger';
import {createTestContext} from '../../../test/support/testContext';
import {consumeBudget, consumeRateLimit, refundRateLimit} from './rateLimit';

jest.mock('firebase-functions/logger');

const LIMIT = {name: 'example', maxCount: 1, windowMs: 60_000};

async function createExhaustedContext() {
  const context = createTestContext();
  await consumeRateLimit(context, LIMIT, 'subject');
  return context;
}

describe('consumeRateLimit', () => {
  it('rejects a use above maxCount with the time left in the window', async () => {
    const context = await createExhaustedContext();
    context.clock.advanceBy(20_000);

    await expect(consumeRateLimit(context, LIMIT, 'subject')).rejects.toMatchObject({
      code: 'rateLimited',
      details: {retryAfterMs: 40_000},
    });
  });

  it('allows a use in the next window', async () => {
    const context = await createExhaustedContext();
    context.clock.advanceBy(60_000);

    await expect(consumeRateLimit(context, LIMIT, 'subject')).resolves.toBeUndefined();
  });

  it('counts each subject separately', async () => {
    const context = await createExhaustedContext();

    await expect(consumeRateLimit(context, LIMIT, 'other-subject')).resolves.toBeUndefined();
  });

  it('admits exactly maxCount uses of a concurrent burst', async () => {
    const context = createTestContext();

    const results = await Promise.allSettled(
      Array.from({length: 20}, () => consumeRateLimit(context, {...LIMIT, maxCount: 5}, 'subject')),
    );

    expect(results.filter(({status}) => status === 'fulfilled')).toHaveLength(5);
  });
});

describe('refundRateLimit', () => {
  it('makes a consumed use available again', async () => {
    const context = await createExhaustedContext();

    await refundRateLimit(context, LIMIT, 'subject', context.clock.now());

    await expect(consumeRateLimit(context, LIMIT, 'subject')).resolves.toBeUndefined();
  });
});

describe('consumeBudget', () => {
  const BUDGET = {...LIMIT, maxCount: 5};

  it.each([
    [3, []],
    [4, [4]],
    [7, [4, 5]],
  ])('after %i uses of 5 has logged alerts at the counts %j', async (useCount, expectedCounts) => {
    const context = createTestContext();
    logger.error.mockClear();

    await Promise.allSettled(Array.from({length: useCount}, () => consumeBudget(context, BUDGET)));

    expect(logger.error.mock.calls.map(([, {count}]) => count).sort()).toEqual(expectedCounts);
  });
});
