import {randomUUID} from 'node:crypto';
import {
  createFollowUpNotification,
  type AccountNotificationKind,
  type FollowUp,
  type FollowUpNotificationKind,
} from '@havali/domain';

function createStoredFields(recipientId: string) {
  return {id: randomUUID(), recipientId, isAcknowledged: false, createdAt: Date.now()};
}

export function createAccountNotificationFixture(
  kind: AccountNotificationKind,
  recipientId = 'customer-1',
) {
  return {...createStoredFields(recipientId), kind};
}

/** Returns a stored notification to the customer of `followUp`. */
export function createFollowUpNotificationFixture(
  kind: FollowUpNotificationKind,
  followUp: FollowUp,
) {
  return {
    ...createStoredFields(followUp.customerId),
    ...createFollowUpNotification(kind, 'customer', followUp),
  };
}
