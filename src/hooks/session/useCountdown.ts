import {SECOND_MS, type EpochMs} from '@havali/domain';
import {useEffect, useState} from 'react';

/** Returns the seconds left until `endsAt`. It reads the clock, since timers pause in the background. */
export function useCountdown(endsAt: EpochMs): number {
  const [now, setNow] = useState(Date.now);
  const isRunning = now < endsAt;
  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
  return isRunning ? Math.ceil((endsAt - now) / SECOND_MS) : 0;
}
