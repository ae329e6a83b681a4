import type {EpochMs} from '../time/durations';
import type {FollowUp} from './models';
import {isSameSchedule, predictReminderTime} from './reminderTime';
import {deriveSeries} from './series';
import {isFollowUpUpcoming} from './stateTable';

/** A follow-up whose derived fields are absent or outdated. */
export type FollowUpSource = Omit<FollowUp, 'isUpcoming' | 'reminderDueAt'> & Partial<FollowUp>;

/**
 * Returns the document that replaces `previous` at `now`: `source` with `isUpcoming` and
 * `reminderDueAt`. Only a new schedule or a confirmation sets another reminder.
 */
export function deriveFollowUpFields(
  source: FollowUpSource,
  now: EpochMs,
  previous?: FollowUp,
): FollowUp {
  const isUpcoming = isFollowUpUpcoming(source, now);
  const isNudgeUnchanged =
    source.state === 'Pending' && previous && isSameSchedule(source, previous);
  const dueAt = isNudgeUnchanged
    ? previous.reminderDueAt
    : predictReminderTime(source, now, previous);
  return {
    ...source,
    ...(source.series && {series: deriveSeries(source.series, source, previous)}),
    isUpcoming,
    reminderDueAt: isUpcoming ? dueAt : null,
  };
}
