import type {EpochMs} from '../time/durations';
import type {FollowUp, FollowUpRole, FollowUpState} from './models';
import {MISSED_DELAY_MS} from './schedule';

/**
 * Refines the stored state. `NotAnswered` is Pending after `scheduledAt`. `TimeChanged` is Confirmed
 * with a new time that the provider has not acknowledged. `AwaitingDone` is Confirmed after
 * `scheduledAt`, until it becomes Missed.
 */
export type FollowUpDisplayState = FollowUpState | 'NotAnswered' | 'TimeChanged' | 'AwaitingDone';

export type FollowUpAction =
  'confirm' | 'decline' | 'acknowledgeTimeChange' | 'markDone' | 'edit' | 'cancel';

type StateFields = Pick<FollowUp, 'state' | 'scheduledAt' | 'isTimeChanged'>;

interface StateRow extends Record<FollowUpRole, readonly FollowUpAction[]> {
  isUpcoming: boolean;
}

/** Decides the app's tabs and buttons, and the server's checks. */
const STATE_TABLE: Record<FollowUpDisplayState, StateRow> = {
  Pending: {
    isUpcoming: true,
    customer: ['edit', 'cancel'],
    provider: ['confirm', 'decline', 'cancel'],
  },
  Confirmed: {isUpcoming: true, customer: ['markDone', 'edit', 'cancel'], provider: ['cancel']},
  TimeChanged: {
    isUpcoming: true,
    customer: ['markDone', 'edit', 'cancel'],
    provider: ['acknowledgeTimeChange', 'cancel'],
  },
  AwaitingDone: {isUpcoming: true, customer: ['markDone', 'edit', 'cancel'], provider: ['cancel']},
  NotAnswered: {isUpcoming: false, customer: ['edit', 'cancel'], provider: ['decline', 'cancel']},
  Declined: {isUpcoming: false, customer: [], provider: []},
  Cancelled: {isUpcoming: false, customer: [], provider: []},
  Done: {isUpcoming: false, customer: [], provider: []},
  Missed: {isUpcoming: false, customer: [], provider: []},
};

export function getFollowUpDisplayState(
  {state, scheduledAt, isTimeChanged}: StateFields,
  now: EpochMs,
): FollowUpDisplayState {
  if (state === 'Pending' && now >= scheduledAt) {
    return 'NotAnswered';
  }
  if (state !== 'Confirmed') {
    return state;
  }
  if (now >= scheduledAt + MISSED_DELAY_MS) {
    return 'Missed';
  }
  if (now >= scheduledAt) {
    return 'AwaitingDone';
  }
  return isTimeChanged ? 'TimeChanged' : 'Confirmed';
}

export function isFollowUpUpcoming(followUp: StateFields, now: EpochMs): boolean {
  return STATE_TABLE[getFollowUpDisplayState(followUp, now)].isUpcoming;
}

export function listAllowedActions(
  followUp: StateFields,
  role: FollowUpRole,
  now: EpochMs,
): readonly FollowUpAction[] {
  return STATE_TABLE[getFollowUpDisplayState(followUp, now)][role];
}

/** Returns whether at least one state allows `action` to `role`. */
export function canRolePerformAction(role: FollowUpRole, action: FollowUpAction): boolean {
  return Object.values(STATE_TABLE).some(row => row[role].includes(action));
}
