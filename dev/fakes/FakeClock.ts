import type {EpochMs} from '@havali/domain';
import type {Clock} from '../../functions/src/core/dependencies';

export class FakeClock implements Clock {
  constructor(private currentTime: EpochMs) {}

  now(): EpochMs {
    return this.currentTime;
  }

  setTime(time: EpochMs): void {
    this.currentTime = time;
  }

  advanceBy(durationMs: number): void {
    this.currentTime += durationMs;
  }
}
