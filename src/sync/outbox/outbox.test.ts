import {AppError, MINUTE_MS} from '@havali/domain';
import {OutboxSimulation} from '../../../test/support/OutboxSimulation';
import {getRetryDelayMs} from './retryPolicy';

let simulation: OutboxSimulation;

function advanceOneMinute() {
  return jest.advanceTimersByTimeAsync(MINUTE_MS);
}

beforeEach(async () => {
  jest.useFakeTimers();
  simulation = new OutboxSimulation();
  await simulation.launchProcess();
});

afterEach(() => jest.useRealTimers());

it('sends one kind while another is being retried', async () => {
  simulation.serverBehaviors.supportMessage = 'unreachable';
  await simulation.enqueueItem('message-1');

  await simulation.enqueueItem('call-1', 'contactEvent');

  expect(simulation.listCommittedIds()).toEqual(['call-1']);
});

it.each([
  ['forbidden', 1],
  ['serverError', 3],
])('marks an item as failed with %s after %i requests', async (code, expectedRequestCount) => {
  simulation.serverBehaviors.supportMessage = code;
  await simulation.enqueueItem('message-1');

  await advanceOneMinute();

  expect(simulation.listItems()).toMatchObject([{failureCode: code}]);
  expect(simulation.requests).toHaveLength(expectedRequestCount);
});

it.each(['signInRequired', 'sessionRevoked'])(
  'sends an item that was refused with %s when its author signs in again',
  async code => {
    simulation.serverBehaviors.supportMessage = code;
    await simulation.enqueueItem('message-1');
    await advanceOneMinute();
    simulation.updateConnection({accountId: null});
    simulation.serverBehaviors.supportMessage = 'success';

    simulation.updateConnection({accountId: 'user-1'});

    await advanceOneMinute();
    expect(simulation.listCommittedIds()).toEqual(['message-1']);
  },
);

it('does not send a failed item again after a restart', async () => {
  simulation.serverBehaviors.supportMessage = 'forbidden';
  await simulation.enqueueItem('message-1');
  await advanceOneMinute();

  await simulation.launchProcess();

  expect(simulation.requests).toHaveLength(1);
});

it('retries at once on reconnection', async () => {
  simulation.serverBehaviors.supportMessage = 'unreachable';
  await simulation.enqueueItem('message-1');
  await advanceOneMinute();
  simulation.serverBehaviors.supportMessage = 'success';
  simulation.updateConnection({isOnline: false});

  simulation.updateConnection({isOnline: true});

  await jest.advanceTimersByTimeAsync(0);
  expect(simulation.listCommittedIds()).toEqual(['message-1']);
});

it('does not send a replacement before the replaced request has settled', async () => {
  await simulation.enqueueItem('message-1');

  await simulation.enqueueItem('message-1');

  expect(simulation.requests).toHaveLength(1);
});

it('sends a replacement although the replaced request succeeded', async () => {
  await simulation.enqueueItem('message-1');
  await simulation.enqueueItem('message-1');

  await advanceOneMinute();

  expect(simulation.requests).toHaveLength(2);
});

it('rejects an item that cannot be stored', async () => {
  simulation.storageFault = 'write';

  await expect(simulation.enqueueItem('message-1')).rejects.toMatchObject({
    code: 'storageUnavailable',
  });
  expect(simulation.listItems()).toEqual([]);
});

it("hides another account's items", async () => {
  simulation.updateConnection({isOnline: false});
  await simulation.enqueueItem('message-1');

  simulation.updateConnection({accountId: 'user-2'});

  expect(simulation.listItems()).toEqual([]);
});

it('reports a malformed item and leaves it in storage', async () => {
  simulation.storedValues.set('supportMessage/message-0', '{"kind":');

  await simulation.launchProcess();

  expect(simulation.reportedErrors).toEqual([
    new Error('Outbox item supportMessage/message-0 is malformed'),
  ]);
  expect(simulation.storedValues.size).toBe(1);
});

describe('getRetryDelayMs', () => {
  it.each([
    [1, 1000],
    [3, 4000],
    [2000, 30_000],
  ])('waits after %i unreachable attempts for %i ms', (attemptCount, expectedDelayMs) => {
    expect(getRetryDelayMs(Array(attemptCount).fill(new AppError('unreachable', '')))).toBe(
      expectedDelayMs,
    );
  });

  it('waits for the retryAfterMs of a rate limit', () => {
    expect(getRetryDelayMs([new AppError('rateLimited', '', {retryAfterMs: 90_000})])).toBe(90_000);
  });
});

it('keeps an item when another account enqueues the same id', async () => {
  simulation.updateConnection({isOnline: false});
  await simulation.enqueueItem('item-1');
  simulation.updateConnection({accountId: 'user-2'});

  await simulation.enqueueItem('item-1');

  simulation.updateConnection({accountId: 'user-1'});
  expect(simulation.listItems()).toMatchObject([{id: 'item-1', authorId: 'user-1'}]);
});
