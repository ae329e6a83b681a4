import {DAY_MS, MINUTE_MS} from '@havali/domain';

/**
 * The picker edits only an hour and a minute, which the domain interprets in Asia/Tehran. In
 * UTC, neither the phone's time zone nor outdated daylight saving rules can shift them.
 */
export const PICKER_OPTIONS = {mode: 'time', timeZoneName: 'UTC'} as const;

// Any day is valid except 1970-01-01, whose midnight is the timestamp 0 that iOS reads as unset.
const REFERENCE_DAY_START = Date.UTC(2000, 0, 1);

export function convertToPickerDate(minuteOfDay: number): Date {
  return new Date(REFERENCE_DAY_START + minuteOfDay * MINUTE_MS);
}

export function convertToMinuteOfDay(pickerDate: Date): number {
  return Math.floor((pickerDate.getTime() % DAY_MS) / MINUTE_MS);
}
