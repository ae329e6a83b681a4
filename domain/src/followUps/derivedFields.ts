import type {EpochMs} from '../time/durations';
import type {FollowUp} from './models';
import {getReminderTime} from './schedule';
import {isFollowUpUpcoming} from './stateTable';

/** A follow-up whose derived fields are absent or outdated. */
export type FollowUpSource = Omit<FollowUp, 'isUpcoming' | 'reminderDueAt'> & Partial<FollowUp>;

/** Returns the document to store at `now`: `source` with `isUpcoming` and `reminderDueAt`. */
export function deriveFollowUpFields(source: FollowUpSource, now: EpochMs): FollowUp {
  const isUpcoming = isFollowUpUpcoming(source, now);
  const reminderTime = getReminderTime(source);
  // A reminder that is due but not yet dispatched must survive a change that keeps its time.
  const isReminderUnsent = reminderTime > now || reminderTime === source.reminderDueAt;
  return {
    ...source,
    isUpcoming,
    reminderDueAt: isUpcoming && isReminderUnsent ? reminderTime : null,
  };
}
