import {convertToTehranTime, type EpochMs, type TehranTime} from '@havali/domain';
import {z} from 'zod';
import {create} from 'zustand';
import {createPersistedStore} from './createPersistedStore';

interface ClockState {
  now: EpochMs;
  tehranTime: TehranTime;
}

const clockOffsetSchema = z.object({
  /** The server's time minus the phone's, as last measured. */
  offsetMs: z.int(),
});

export const useClockOffsetStore = createPersistedStore('clock', clockOffsetSchema, {offsetMs: 0});

export function convertToServerTime(deviceTime: EpochMs): EpochMs {
  return deviceTime + useClockOffsetStore.getState().offsetMs;
}

export function convertToDeviceTime(serverTime: EpochMs): EpochMs {
  return serverTime - useClockOffsetStore.getState().offsetMs;
}

/** Use this instead of `Date.now` for any time that is compared with the server's or sent to it. */
export function getServerTime(): EpochMs {
  return convertToServerTime(Date.now());
}

function readClock(): ClockState {
  const now = getServerTime();
  return {now, tehranTime: convertToTehranTime(now)};
}

const useClockStore = create(readClock);

export function updateClock(): void {
  useClockStore.setState(readClock());
}

export function setClockOffset(offsetMs: number): void {
  useClockOffsetStore.setState({offsetMs});
  updateClock();
}

/** The server's time for rendering; `startClockSync` advances it twice a minute. */
export function useNow(): EpochMs {
  return useClockStore(clock => clock.now);
}

export function useTehranTime(): TehranTime {
  return useClockStore(clock => clock.tehranTime);
}
