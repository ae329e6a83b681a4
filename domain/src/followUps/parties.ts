import type {ReviewedFields} from '../providers/models';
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

/** Returns the copy of a provider's contact details that a follow-up stores. */
export function getProviderContactFields({
  displayName,
  contactPhone,
  photoKey,
}: ReviewedFields): Pick<FollowUp, 'providerName' | 'providerPhone' | 'providerPhotoKey'> {
  return {providerName: displayName, providerPhone: contactPhone, providerPhotoKey: photoKey};
}

export interface PartyContact {
  name: string;
  phone: string;
  photoKey?: string;
}

/** Returns the contact details that the party with `role` sees. */
export function getOtherParty(followUp: FollowUp, role: FollowUpRole): PartyContact {
  return role === 'customer'
    ? {
        name: followUp.providerName,
        phone: followUp.providerPhone,
        photoKey: followUp.providerPhotoKey,
      }
    : {name: followUp.customerName, phone: followUp.customerPhone};
}
