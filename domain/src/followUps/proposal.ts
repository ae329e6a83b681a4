import type {EpochMs} from '../time/durations';
import type {FollowUp} from './models';
import {getFollowUpDisplayState, isFollowUpUpcoming, listAllowedActions} from './stateTable';

export function canProposeTime(followUp: FollowUp, now: EpochMs): boolean {
  return isFollowUpUpcoming(followUp, now);
}

/** Returns the time that the provider has proposed, while the customer can accept it. */
export function findOpenProposal(followUp: FollowUp, now: EpochMs): EpochMs | null {
  const {proposedTime} = followUp;
  const isEditable = listAllowedActions(followUp, 'customer', now).includes('edit');
  return proposedTime && proposedTime > now && isEditable ? proposedTime : null;
}

/** Returns whether neither the requested time nor a proposed one can still be confirmed. */
export function isRequestExpired(followUp: FollowUp, now: EpochMs): boolean {
  return (
    getFollowUpDisplayState(followUp, now) === 'NotAnswered' &&
    findOpenProposal(followUp, now) === null
  );
}

/** Returns `isTimeChanged` after the customer saves `scheduledAt`. The provider's own proposal needs no acknowledgement. */
export function isTimeChangedByEdit(followUp: FollowUp, scheduledAt: EpochMs): boolean {
  const isMoved = followUp.isTimeChanged || scheduledAt !== followUp.scheduledAt;
  return followUp.state === 'Confirmed' && isMoved && scheduledAt !== followUp.proposedTime;
}

/** A proposal is the provider's answer. */
export function isUnansweredRequest({state, proposedTime}: FollowUp): boolean {
  return state === 'Pending' && !proposedTime;
}

export function removeProposal(followUp: FollowUp): FollowUp {
  const {proposedTime, ...otherFields} = followUp;
  return otherFields;
}
