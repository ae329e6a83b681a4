import type {TehranTime} from '../time/tehranTime';
import type {DailyHours, ProviderProfile, WorkingHours} from './models';

export const WORKING_HOURS_DAY_COUNT = 7;

/** The hours in which a provider with `acceptsNightCalls` counts as open, on every day. */
export const NIGHT_CALL_HOURS: DailyHours = {opensAt: 20 * 60, closesAt: 8 * 60};

export type ProviderSchedule = Pick<
  ProviderProfile,
  'workingHours' | 'isAway' | 'acceptsNightCalls'
>;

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

/** Returns the shift that is in progress, or null outside the working hours. */
export function findCurrentHours(
  workingHours: WorkingHours,
  {weekdayIndex, minuteOfDay}: TehranTime,
): DailyHours | null {
  const yesterday = getDailyHours(workingHours, weekdayIndex - 1);
  const today = getDailyHours(workingHours, weekdayIndex);
  if (
    today &&
    minuteOfDay >= today.opensAt &&
    (minuteOfDay < today.closesAt || crossesMidnight(today))
  ) {
    return today;
  }
  return yesterday && crossesMidnight(yesterday) && minuteOfDay < yesterday.closesAt
    ? yesterday
    : null;
}

export function isOnNightCall(
  {acceptsNightCalls}: ProviderSchedule,
  {minuteOfDay}: TehranTime,
): boolean {
  return (
    acceptsNightCalls &&
    (minuteOfDay >= NIGHT_CALL_HOURS.opensAt || minuteOfDay < NIGHT_CALL_HOURS.closesAt)
  );
}

/** Takes a converted time, so that a list converts the time zone once for all of its cards. */
export function getAvailability(schedule: ProviderSchedule, tehranTime: TehranTime): Availability {
  const {workingHours, isAway, acceptsNightCalls} = schedule;
  if (isAway) {
    return {kind: 'away'};
  }
  if (isOnNightCall(schedule, tehranTime)) {
    return {kind: 'open'};
  }
  if (workingHours === null) {
    return {kind: 'unknown'};
  }
  if (findCurrentHours(workingHours, tehranTime)) {
    return {kind: 'open'};
  }
  for (let dayOffset = 0; dayOffset <= WORKING_HOURS_DAY_COUNT; dayOffset++) {
    const hours = getDailyHours(workingHours, tehranTime.weekdayIndex + dayOffset);
    if (hours && (dayOffset > 0 || hours.opensAt > tehranTime.minuteOfDay)) {
      const isNightFirst =
        acceptsNightCalls && (dayOffset > 0 || hours.opensAt > NIGHT_CALL_HOURS.opensAt);
      return isNightFirst
        ? {kind: 'closed', dayOffset: 0, opensAt: NIGHT_CALL_HOURS.opensAt}
        : {kind: 'closed', dayOffset, opensAt: hours.opensAt};
    }
  }
  return {kind: 'unknown'};
}
