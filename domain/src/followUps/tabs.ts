import type {EpochMs} from '../time/durations';
import type {FollowUp} from './models';
import {isFollowUpUpcoming} from './stateTable';

export const FOLLOW_UP_TABS = ['upcoming', 'past'] as const;

export type FollowUpTab = (typeof FOLLOW_UP_TABS)[number];

/**
 * Assigns each follow-up to its tab at `now`, without waiting for the sweep to update `isUpcoming`.
 * Two queries can hold different versions of one item; the later `updatedAt` counts.
 */
export function groupFollowUpsByTab(
  followUps: FollowUp[],
  now: EpochMs,
): Record<FollowUpTab, FollowUp[]> {
  const versions = [...followUps].sort((first, second) => first.updatedAt - second.updatedAt);
  const latestVersions = [...new Map(versions.map(version => [version.id, version])).values()].sort(
    (first, second) => first.scheduledAt - second.scheduledAt || first.createdAt - second.createdAt,
  );
  return {
    upcoming: latestVersions.filter(followUp => isFollowUpUpcoming(followUp, now)),
    past: latestVersions.filter(followUp => !isFollowUpUpcoming(followUp, now)).reverse(),
  };
}
