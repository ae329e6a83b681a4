import type {EpochMs} from '../time/durations';
import type {FollowUp} from './models';
import {isFollowUpUpcoming} from './stateTable';

export const FOLLOW_UP_TABS = ['upcoming', 'past'] as const;

export type FollowUpTab = (typeof FOLLOW_UP_TABS)[number];

/** Two queries can hold different versions of one follow-up; the later `updatedAt` counts. */
export function listLatestVersions(followUps: FollowUp[]): FollowUp[] {
  const versions = [...followUps].sort((first, second) => first.updatedAt - second.updatedAt);
  return [...new Map(versions.map(version => [version.id, version])).values()];
}

/** Assigns each follow-up to its tab at `now`, without waiting for the sweep to set `isUpcoming`. */
export function groupFollowUpsByTab(
  followUps: FollowUp[],
  now: EpochMs,
): Record<FollowUpTab, FollowUp[]> {
  const latestVersions = listLatestVersions(followUps).sort(
    (first, second) => first.scheduledAt - second.scheduledAt || first.createdAt - second.createdAt,
  );
  return {
    upcoming: latestVersions.filter(followUp => isFollowUpUpcoming(followUp, now)),
    past: latestVersions.filter(followUp => !isFollowUpUpcoming(followUp, now)).reverse(),
  };
}
