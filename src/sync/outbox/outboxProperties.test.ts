import {MINUTE_MS} from '@havali/domain';
import fc from 'fast-check';
import {OutboxSimulation} from '../../../test/support/OutboxSimulation';

const KINDS = ['supportMessage', 'contactEvent'];
const ACCOUNT_IDS = ['user-1', 'user-2'];
const TRANSIENT_BEHAVIORS = ['success', 'lostResponse', 'unreachable', 'rateLimited'];
const ALL_BEHAVIORS = [...TRANSIENT_BEHAVIORS, 'serverError', 'forbidden'];

const EVENT_HANDLERS = {
  async enqueueItem({simulation, queuedItems}, kind) {
    const item = {
      id: `item-${queuedItems.length}`,
      kind,
      authorId: simulation.outbox.store.getState().accountId,
    };
    await Promise.allSettled([
      simulation.enqueueItem(item.id, kind).then(() => queuedItems.push(item)),
    ]);
  },
  restartProcess: ({simulation}) => simulation.launchProcess(),
  setAccount: ({simulation}, accountId) => simulation.updateConnection({accountId}),
  setOnline: ({simulation}, isOnline) => simulation.updateConnection({isOnline}),
  setStorageFault: ({simulation}, fault) => (simulation.storageFault = fault),
  setServerBehavior: ({simulation}, kind, behavior) =>
    (simulation.serverBehaviors[kind] = behavior),
  advanceTime: (_run, durationMs) => jest.advanceTimersByTimeAsync(durationMs),
};

function createEventArbitrary(name: string, ...argumentValues: unknown[][]) {
  return fc.tuple(fc.constant(name), ...argumentValues.map(values => fc.constantFrom(...values)));
}

/** Applies `events`, then ends every fault and signs each account in once. */
async function runEvents(events) {
  const run = {simulation: new OutboxSimulation(), queuedItems: [], remainingItems: []};
  const {simulation} = run;
  await simulation.launchProcess();
  for (const [name, ...eventArguments] of events) {
    await EVENT_HANDLERS[name](run, ...eventArguments);
  }

  simulation.storageFault = 'none';
  simulation.serverBehaviors = {supportMessage: 'success', contactEvent: 'success'};
  for (const accountId of ACCOUNT_IDS) {
    simulation.updateConnection({accountId, isOnline: true});
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    run.remainingItems.push(...KINDS.flatMap(kind => simulation.listItems(kind)));
  }
  return run;
}

function assertProperty(serverBehaviors: string[], checkRun) {
  const event = fc.oneof(
    {weight: 3, arbitrary: createEventArbitrary('enqueueItem', KINDS)},
    createEventArbitrary('restartProcess'),
    createEventArbitrary('setAccount', [null, ...ACCOUNT_IDS]),
    createEventArbitrary('setOnline', [true, true, false]),
    createEventArbitrary('setStorageFault', ['none', 'none', 'read', 'write']),
    createEventArbitrary('setServerBehavior', KINDS, serverBehaviors),
    {weight: 2, arbitrary: createEventArbitrary('advanceTime', [50, 150, 5000, 40_000])},
  );
  return fc.assert(
    fc.asyncProperty(fc.array(event, {maxLength: 60, size: 'max'}), async events =>
      checkRun(await runEvents(events)),
    ),
    {seed: 1, numRuns: 300},
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('commits every queued item or shows it as failed', () =>
  assertProperty(ALL_BEHAVIORS, ({simulation, queuedItems, remainingItems}) => {
    const failedIds = remainingItems.filter(item => item.failureCode !== null).map(({id}) => id);

    expect(new Set([...simulation.listCommittedIds(), ...failedIds])).toEqual(
      new Set(queuedItems.map(({id}) => id)),
    );
  }));

it('leaves nothing queued once the faults end', () =>
  assertProperty(ALL_BEHAVIORS, ({remainingItems}) => {
    expect(remainingItems.filter(item => item.failureCode === null)).toEqual([]);
  }));

it("sends an account's item as no one else", () =>
  assertProperty(ALL_BEHAVIORS, ({simulation, queuedItems}) => {
    const authorIds = new Map(queuedItems.map(({id, authorId}) => [id, authorId]));

    expect(
      simulation.requests.filter(
        ({id, accountId}) => ![null, accountId].includes(authorIds.get(id)),
      ),
    ).toEqual([]);
  }));

it("commits one author's messages once each and in order", () =>
  assertProperty(TRANSIENT_BEHAVIORS, ({simulation, queuedItems}) => {
    const expectedIds = queuedItems
      .filter(({kind, authorId}) => kind === 'supportMessage' && authorId === 'user-1')
      .map(({id}) => id);

    expect(simulation.listCommittedIds().filter(id => expectedIds.includes(id))).toEqual(
      expectedIds,
    );
  }));
