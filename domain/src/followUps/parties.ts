import {FOLLOW_UP_ROLES, type FollowUp, type FollowUpRole} from './models';

/** The field that holds each party's user id. The rules require every query to filter on one. */
export const USER_ID_FIELD_BY_ROLE = {customer: 'customerId', provider: 'providerUserId'} as const;

export function getPartyUserId(followUp: FollowUp, role: FollowUpRole): string {
  return followUp[USER_ID_FIELD_BY_ROLE[role]];
}

/** Returns null when `userId` is neither party. */
export function findFollowUpRole(followUp: FollowUp, userId: string): FollowUpRole | null {
  return FOLLOW_UP_ROLES.find(role => getPartyUserId(followUp, role) === userId) ?? null;
}

export function getOtherRole(role: FollowUpRole): FollowUpRole {
  return role === 'customer' ? 'provider' : 'customer';
}
