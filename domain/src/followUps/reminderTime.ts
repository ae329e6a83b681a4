import type {EpochMs} from '../time/durations';
import {LEAD_MINUTES_OPTIONS, type FollowUp} from './models';
import {getReminderTime} from './schedule';

export type Schedule = Pick<FollowUp, 'scheduledAt' | 'leadMinutes'>;

export function isSameSchedule(first: Schedule, second: Schedule): boolean {
  return first.scheduledAt === second.scheduledAt && first.leadMinutes === second.leadMinutes;
}

/** Uses `leadMinutes`, or else the next shorter lead that is still ahead. Null when none is. */
export function findReminderTime(
  {scheduledAt, leadMinutes}: Schedule,
  now: EpochMs,
): EpochMs | null {
  const times = LEAD_MINUTES_OPTIONS.filter(option => option <= leadMinutes)
    .map(option => getReminderTime({scheduledAt, leadMinutes: option}))
    .filter(time => time > now);
  return times.length > 0 ? Math.min(...times) : null;
}

/** Returns when both parties will be reminded; for a Pending item, if it were confirmed at `now`. */
export function findNextReminderTime(followUp: FollowUp, now: EpochMs): EpochMs | null {
  return (
    followUp.reminderDueAt ??
    (followUp.state === 'Pending' ? findReminderTime(followUp, now) : null)
  );
}

/** Returns what `findNextReminderTime` will give once `schedule` is saved over `storedFollowUp`. */
export function predictReminderTime(
  schedule: Schedule,
  now: EpochMs,
  storedFollowUp?: FollowUp,
): EpochMs | null {
  return storedFollowUp && isSameSchedule(schedule, storedFollowUp)
    ? findNextReminderTime(storedFollowUp, now)
    : findReminderTime(schedule, now);
}
