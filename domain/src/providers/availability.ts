import type {TehranTime} from '../time/tehranTime';
import type {DailyHours, ProviderProfile, WorkingHours} from './models';

export const WORKING_HOURS_DAY_COUNT = 7;

export type Availability =
  | {kind: 'unknown'}
  | {kind: 'away'}
  | {kind: 'open'}
  /** The next opening is `dayOffset` days ahead (0–7), at minute `opensAt`. */
  | {kind: 'closed'; dayOffset: number; opensAt: number};

function getDailyHours(workingHours: WorkingHours, weekdayIndex: number): DailyHours | null {
  return workingHours[(weekdayIndex + WORKING_HOURS_DAY_COUNT) % WORKING_HOURS_DAY_COUNT];
}

function crossesMidnight({opensAt, closesAt}: DailyHours): boolean {
  return closesAt < opensAt;
}

function isOpen(workingHours: WorkingHours, {weekdayIndex, minuteOfDay}: TehranTime): boolean {
  const yesterday = getDailyHours(workingHours, weekdayIndex - 1);
  if (yesterday && crossesMidnight(yesterday) && minuteOfDay < yesterday.closesAt) {
    return true;
  }
  const today = getDailyHours(workingHours, weekdayIndex);
  return (
    today !== null &&
    minuteOfDay >= today.opensAt &&
    (minuteOfDay < today.closesAt || crossesMidnight(today))
  );
}

/** Takes a converted time, so that a list converts the time zone once for all of its cards. */
export function getAvailability(
  {workingHours, isAway}: Pick<ProviderProfile, 'workingHours' | 'isAway'>,
  tehranTime: TehranTime,
): Availability {
  if (isAway) {
    return {kind: 'away'};
  }
  if (workingHours === null) {
    return {kind: 'unknown'};
  }
  if (isOpen(workingHours, tehranTime)) {
    return {kind: 'open'};
  }
  for (let dayOffset = 0; dayOffset <= WORKING_HOURS_DAY_COUNT; dayOffset++) {
    const hours = getDailyHours(workingHours, tehranTime.weekdayIndex + dayOffset);
    if (hours && (dayOffset > 0 || hours.opensAt > tehranTime.minuteOfDay)) {
      return {kind: 'closed', dayOffset, opensAt: hours.opensAt};
    }
  }
  return {kind: 'unknown'};
}
