import {createTestContext} from '../../../test/support/testContext';
import {consumeRateLimit} from './rateLimit';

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
