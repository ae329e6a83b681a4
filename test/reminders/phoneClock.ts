// Gives each simulated phone its own Date.now, which follows its asynchronous calls.
import {AsyncLocalStorage} from 'node:async_hooks';

const clockStorage = new AsyncLocalStorage<() => number>();
const getRealTime = Date.now;

Date.now = () => (clockStorage.getStore() ?? getRealTime)();

export function runWithClock<Result>(getTime: () => number, runAction: () => Result) {
  return clockStorage.run(getTime, runAction);
}

/** Handlers use the context's clock, and the Admin SDK needs the real one for its deadlines. */
export function runOnServer<Result>(runAction: () => Result) {
  return runWithClock(getRealTime, runAction);
}
