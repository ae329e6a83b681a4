import {DAY_MS, type EpochMs} from '../time/durations';
import type {Recurrence} from './callables';
import type {FollowUp, FollowUpSeries} from './models';
import {getLatestScheduleTime} from './schedule';

export function createSeries(firstVisitId: string, recurrence: Recurrence): FollowUpSeries {
  return {...recurrence, id: firstVisitId, visitNumber: 1, nextVisitDueAt: null};
}

/** Only a request can change its recurrence, because the provider confirms a series once. */
export function replaceRecurrence(followUp: FollowUp, recurrence?: Recurrence | null): FollowUp {
  if (followUp.state !== 'Pending' || recurrence === undefined) {
    return followUp;
  }
  const {series, ...otherFields} = followUp;
  return recurrence ? {...followUp, series: createSeries(followUp.id, recurrence)} : otherFields;
}

/**
 * Returns the time of the visit that is yet to be created after `followUp`. Skipping so many visits
 * that the next one would exceed the schedule limit ends the series.
 */
export function findNextVisitTime({series}: FollowUp, now: EpochMs): EpochMs | null {
  if (!series?.nextVisitDueAt) {
    return null;
  }
  const time = series.nextVisitDueAt + series.intervalDayCount * DAY_MS;
  return time <= getLatestScheduleTime(now) ? time : null;
}

/** Returns whether visits are planned after `followUp` that do not exist yet. */
export function hasPlannedVisits({series, state}: FollowUp): boolean {
  return series !== undefined && (state === 'Pending' || series.nextVisitDueAt !== null);
}

/** A visit that becomes Confirmed sets `nextVisitDueAt`, and one that closes early clears it. */
export function deriveSeries(
  series: FollowUpSeries,
  {state, scheduledAt}: Pick<FollowUp, 'state' | 'scheduledAt'>,
  previous?: FollowUp,
): FollowUpSeries {
  if (state === 'Confirmed' && previous?.state !== 'Confirmed') {
    return {...series, nextVisitDueAt: series.visitNumber < series.visitCount ? scheduledAt : null};
  }
  return state === 'Confirmed' ? series : {...series, nextVisitDueAt: null};
}
