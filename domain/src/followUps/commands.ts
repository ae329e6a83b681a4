import type {EpochMs} from '../time/durations';
import type {FollowUp, FollowUpRole} from './models';
import {
  getFollowUpDisplayState,
  isFollowUpUpcoming,
  listAllowedActions,
  type FollowUpAction,
  type FollowUpDisplayState,
} from './stateTable';

export type ServerCommand = Exclude<FollowUpAction, 'edit'> | 'block';

/** An action of the state table, or one that leaves the follow-up unchanged. */
export type FollowUpCommand = ServerCommand | 'edit' | 'addToCalendar' | 'review' | 'viewProvider';

type ActionPair = [primary: FollowUpAction, secondary: FollowUpAction];

const AWAITED_ACTIONS: Record<FollowUpRole, Partial<Record<FollowUpDisplayState, ActionPair>>> = {
  customer: {AwaitingDone: ['markDone', 'edit']},
  provider: {Pending: ['confirm', 'decline'], TimeChanged: ['acknowledgeTimeChange', 'cancel']},
};

/** Returns the two actions to choose from when `followUp` is waiting for the party with `role`. */
export function findAwaitedActions(
  followUp: FollowUp,
  role: FollowUpRole,
  now: EpochMs,
): ActionPair | undefined {
  return AWAITED_ACTIONS[role][getFollowUpDisplayState(followUp, now)];
}

/** Returns what the party with `role` can do with `followUp`, destructive commands last. */
export function listCommands(
  followUp: FollowUp,
  role: FollowUpRole,
  now: EpochMs,
): FollowUpCommand[] {
  const actions = listAllowedActions(followUp, role, now);
  const isCustomer = role === 'customer';
  const commands: (FollowUpCommand | false)[] = [
    ...actions.filter(action => action !== 'cancel'),
    isFollowUpUpcoming(followUp, now) && followUp.scheduledAt > now && 'addToCalendar',
    isCustomer && followUp.state === 'Done' && 'review',
    isCustomer && 'viewProvider',
    actions.includes('cancel') && 'cancel',
    !isCustomer && 'block',
  ];
  return commands.filter(command => command !== false);
}
