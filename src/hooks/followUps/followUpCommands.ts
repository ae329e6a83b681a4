import {
  isFollowUpUpcoming,
  listAllowedActions,
  type EpochMs,
  type FollowUp,
  type FollowUpAction,
} from '@havali/domain';
import {callFunction} from '../../services/api/callFunction';
import type {FirebaseClients} from '../../services/firebaseClients';
import {getOwnRole} from './getOwnRole';

export type ServerCommand = Exclude<FollowUpAction, 'edit'> | 'block';

/** An action of the state table, or one that leaves the follow-up unchanged. */
export type FollowUpCommand = ServerCommand | 'edit' | 'addToCalendar' | 'review' | 'viewProvider';

/** Returns what the signed-in user can do with `followUp`, destructive commands last. */
export function listCommands(followUp: FollowUp, now: EpochMs): FollowUpCommand[] {
  const role = getOwnRole(followUp);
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

export function sendCommand(
  firebase: FirebaseClients,
  command: ServerCommand,
  {id, revision}: FollowUp,
): Promise<void> {
  switch (command) {
    case 'confirm':
      return callFunction(firebase, 'confirmFollowUp', {id, revision});
    case 'acknowledgeTimeChange':
      return callFunction(firebase, 'acknowledgeTimeChange', {id, revision});
    case 'decline':
      return callFunction(firebase, 'declineFollowUp', {id});
    case 'cancel':
      return callFunction(firebase, 'cancelFollowUp', {id});
    case 'markDone':
      return callFunction(firebase, 'markFollowUpDone', {id});
    case 'block':
      return callFunction(firebase, 'blockCustomer', {followUpId: id});
  }
}
