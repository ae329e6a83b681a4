import {convertToTehranTime, type EpochMs, type TehranTime} from '@havali/domain';
import {create} from 'zustand';

interface ClockState {
  now: EpochMs;
  tehranTime: TehranTime;
}

function readClock(): ClockState {
  const now = Date.now();
  return {now, tehranTime: convertToTehranTime(now)};
}

const useClockStore = create(readClock);

export function updateClock(): void {
  useClockStore.setState(readClock());
}

/** The current time for rendering; `useDeviceSync` advances it twice a minute. */
export function useNow(): EpochMs {
  return useClockStore(clock => clock.now);
}

export function useTehranTime(): TehranTime {
  return useClockStore(clock => clock.tehranTime);
}
