import type {FollowUp, FollowUpRole} from '@havali/domain';
import {useSessionStore} from '../../store/sessionStore';

/** Returns the signed-in user's role. The rules let only the two parties read `followUp`. */
export function getOwnRole(followUp: FollowUp): FollowUpRole {
  return useSessionStore.getState().userId === followUp.providerUserId ? 'provider' : 'customer';
}
