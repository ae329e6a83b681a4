import {SECOND_MS, getErrorCode, type EpochMs} from '@havali/domain';
import {callFunction} from '../services/api/callFunction';
import type {Unsubscribe} from '../services/deviceTypes';
import {setClockOffset, updateClock} from '../store/clockStore';
import {updateSettings} from '../store/settingsStore';
import {onActivation} from './deviceSync';
import {combineSubscriptions} from './subscriptions';
import type {SyncContext} from './syncContext';

const CLOCK_INTERVAL_MS = 30 * SECOND_MS;

/** A longer request was suspended with the app, so its `serverTime` is outdated. */
const MAX_REQUEST_DURATION_MS = 30 * SECOND_MS;

/** Call it when a response with `serverTime` arrives. `requestedAt` is on the phone's clock. */
export function recordServerTime(serverTime: EpochMs, requestedAt: EpochMs): void {
  if (Date.now() - requestedAt < MAX_REQUEST_DURATION_MS) {
    // A cold start delays the request and not the response, so `serverTime` is close to now.
    setClockOffset(serverTime - Date.now());
  }
}

/** Also stores the minimum builds. Keeps the last known values when the server is unreachable. */
async function measureClockOffset({services, reportError}: SyncContext): Promise<void> {
  const requestedAt = Date.now();
  try {
    const {serverTime, minimumBuilds} = await callFunction(
      services.firebase,
      'getServerStatus',
      {},
    );
    updateSettings({minimumBuilds});
    recordServerTime(serverTime, requestedAt);
  } catch (error) {
    if (getErrorCode(error) !== 'unreachable') {
      reportError(error);
    }
  }
}

/** Advances the rendered time, and measures the phone's offset from the server on each activation. */
export function startClockSync(sync: SyncContext): Unsubscribe {
  const timer = setInterval(updateClock, CLOCK_INTERVAL_MS);
  return combineSubscriptions([
    () => clearInterval(timer),
    sync.services.foreground.subscribe(updateClock),
    onActivation(() => measureClockOffset(sync)),
  ]);
}
