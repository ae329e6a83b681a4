import {
  END_OF_DAY_MINUTE,
  WORKING_HOURS_DAY_COUNT,
  type DailyHours,
  type WorkingHours,
} from '@havali/domain';

export const DAY_MODES = ['timeRange', 'allDay', 'closed'] as const;
export type DayMode = (typeof DAY_MODES)[number];

export const DEFAULT_HOURS_BY_MODE: Record<DayMode, DailyHours | null> = {
  timeRange: {opensAt: 8 * 60, closesAt: 18 * 60},
  allDay: {opensAt: 0, closesAt: END_OF_DAY_MINUTE},
  closed: null,
};

const FRIDAY_INDEX = 6;

export function getDayMode(hours: DailyHours | null): DayMode {
  if (hours === null) {
    return 'closed';
  }
  return hours.closesAt - hours.opensAt === END_OF_DAY_MINUTE ? 'allDay' : 'timeRange';
}

export function splitAtMidnight({opensAt, closesAt}: DailyHours): DailyHours[] {
  return closesAt < opensAt
    ? [
        {opensAt: 0, closesAt},
        {opensAt, closesAt: END_OF_DAY_MINUTE},
      ]
    : [{opensAt, closesAt}];
}

export function fillWeek(hours: DailyHours | null): WorkingHours {
  return Array.from({length: WORKING_HOURS_DAY_COUNT}, () => hours);
}

export function replaceDay(
  week: WorkingHours,
  weekdayIndex: number,
  hours: DailyHours | null,
): WorkingHours {
  return week.map((dailyHours, index) => (index === weekdayIndex ? hours : dailyHours));
}

export const WEEK_PRESETS = [
  {
    name: 'workWeek',
    week: replaceDay(fillWeek(DEFAULT_HOURS_BY_MODE.timeRange), FRIDAY_INDEX, null),
  },
  {name: 'everyDay', week: fillWeek({opensAt: 8 * 60, closesAt: 22 * 60})},
  {name: 'roundTheClock', week: fillWeek(DEFAULT_HOURS_BY_MODE.allDay)},
] as const;
