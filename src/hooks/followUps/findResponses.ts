import {
  getFollowUpDisplayState,
  type EpochMs,
  type FollowUp,
  type FollowUpAction,
  type FollowUpDisplayState,
  type FollowUpRole,
} from '@havali/domain';
import {getOwnRole} from './getOwnRole';

type ResponsePair = [primary: FollowUpAction, secondary: FollowUpAction];

const RESPONSES: Record<FollowUpRole, Partial<Record<FollowUpDisplayState, ResponsePair>>> = {
  customer: {AwaitingDone: ['markDone', 'edit']},
  provider: {Pending: ['confirm', 'decline'], TimeChanged: ['acknowledgeTimeChange', 'cancel']},
};

/** Returns the two actions to choose from when `followUp` is waiting for the signed-in user. */
export function findResponses(followUp: FollowUp, now: EpochMs): ResponsePair | undefined {
  return RESPONSES[getOwnRole(followUp)][getFollowUpDisplayState(followUp, now)];
}
