import type {EpochMs} from '../time/durations';
import type {FollowUp, FollowUpRole} from './models';
import {canProposeTime, findOpenProposal} from './proposal';
import {findNextVisitTime} from './series';
import {
  getFollowUpDisplayState,
  isFollowUpUpcoming,
  listAllowedActions,
  type FollowUpAction,
  type FollowUpDisplayState,
} from './stateTable';

export type ServerCommand =
  Exclude<FollowUpAction, 'edit'> | 'acceptProposal' | 'skipVisit' | 'endSeries' | 'block';

/** An action of the state table, or one that leaves the follow-up unchanged. */
export type FollowUpCommand =
  | ServerCommand
  | 'edit'
  | 'propose'
  | 'addToCalendar'
  | 'share'
  | 'review'
  | 'bookAgain'
  | 'findAnother'
  | 'viewProvider';

export type ResponseCommand = FollowUpAction | 'propose' | 'acceptProposal' | 'skipVisit';

type ByDisplayState<Value> = Partial<Record<FollowUpDisplayState, Value>>;

/** The commands offered to the customer of a past follow-up, the primary one first. */
const CONTINUATIONS: ByDisplayState<FollowUpCommand[]> = {
  Done: ['review', 'bookAgain'],
  Missed: ['bookAgain', 'findAnother'],
  NotAnswered: ['findAnother'],
  Declined: ['findAnother', 'bookAgain'],
  Cancelled: ['findAnother', 'bookAgain'],
};

function getCancelCommand(followUp: FollowUp, now: EpochMs): 'cancel' | 'skipVisit' {
  return findNextVisitTime(followUp, now) === null ? 'cancel' : 'skipVisit';
}

/** Returns the commands that resolve a state which awaits `role`, the primary one first. */
export function listResponses(
  followUp: FollowUp,
  role: FollowUpRole,
  now: EpochMs,
): ResponseCommand[] {
  if (findOpenProposal(followUp, now) !== null) {
    return role === 'customer' ? ['acceptProposal', 'edit'] : [];
  }
  const responses: Record<FollowUpRole, ByDisplayState<ResponseCommand[]>> = {
    customer: {AwaitingDone: ['markDone', 'edit']},
    provider: {
      Pending: ['confirm', 'propose', 'decline'],
      TimeChanged: ['acknowledgeTimeChange', 'propose', getCancelCommand(followUp, now)],
    },
  };
  return responses[role][getFollowUpDisplayState(followUp, now)] ?? [];
}

/** Returns whether the series continues with the same provider after this cancelled visit. */
function isSkippedVisit({series, closure}: FollowUp): boolean {
  return (
    closure?.isSeriesEnd === false && series !== undefined && series.visitNumber < series.visitCount
  );
}

export function listContinuations(
  followUp: FollowUp,
  role: FollowUpRole,
  now: EpochMs,
): FollowUpCommand[] {
  if (role === 'provider') {
    return [];
  }
  return isSkippedVisit(followUp)
    ? ['bookAgain', 'findAnother']
    : (CONTINUATIONS[getFollowUpDisplayState(followUp, now)] ?? []);
}

/** Returns what the party with `role` can do with `followUp`, destructive commands last. */
export function listCommands(
  followUp: FollowUp,
  role: FollowUpRole,
  now: EpochMs,
): FollowUpCommand[] {
  const actions = listAllowedActions(followUp, role, now);
  const isCustomer = role === 'customer';
  const isAhead = isFollowUpUpcoming(followUp, now) && followUp.scheduledAt > now;
  const cancelCommand = actions.includes('cancel') && getCancelCommand(followUp, now);
  const commands: (FollowUpCommand | false)[] = [
    ...actions.filter(action => action !== 'cancel' && action !== 'decline'),
    !isCustomer && canProposeTime(followUp, now) && 'propose',
    isAhead && 'addToCalendar',
    isCustomer && isAhead && 'share',
    ...listContinuations(followUp, role, now),
    isCustomer && 'viewProvider',
    actions.includes('decline') && 'decline',
    cancelCommand,
    cancelCommand === 'skipVisit' && 'endSeries',
    !isCustomer && 'block',
  ];
  return commands.filter(command => command !== false);
}
