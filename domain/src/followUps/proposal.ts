import type {EpochMs} from '../time/durations';
import type {FollowUp} from './models';
import {isFollowUpUpcoming, listAllowedActions} from './stateTable';

export function canProposeTime(followUp: FollowUp, now: EpochMs): boolean {
  return isFollowUpUpcoming(followUp, now);
}

/** Returns the time that the provider has proposed, while the customer can accept it. */
export function findOpenProposal(followUp: FollowUp, now: EpochMs): EpochMs | null {
  const {proposedTime} = followUp;
  const isEditable = listAllowedActions(followUp, 'customer', now).includes('edit');
  return proposedTime && proposedTime > now && isEditable ? proposedTime : null;
}

export function removeProposal(followUp: FollowUp): FollowUp {
  const {proposedTime, ...otherFields} = followUp;
  return otherFields;
}
