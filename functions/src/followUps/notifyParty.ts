import {
  createFollowUpNotification,
  getPartyUserId,
  type FollowUp,
  type FollowUpNotificationKind,
  type FollowUpRole,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';

export function notifyParty(
  context: Context,
  transaction: Transaction,
  followUp: FollowUp,
  role: FollowUpRole,
  kind: FollowUpNotificationKind,
): void {
  const content = createFollowUpNotification(kind, role, followUp);
  context.pushSender.send(transaction, getPartyUserId(followUp, role), content);
}
