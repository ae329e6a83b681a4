import type {AccountNotificationKind, ProviderProfile} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {ACKNOWLEDGED_FIELDS, getNotifications} from '../notifications/collection';

export interface ProviderNotification {
  kind: AccountNotificationKind;
  /** The id of the license or review that the notification is about. */
  subjectId?: string;
}

type NotificationFilter = {kinds: AccountNotificationKind[]} | {subjectId: string};

export function notifyProvider(
  context: Context,
  transaction: Transaction,
  provider: ProviderProfile,
  notification: ProviderNotification,
): void {
  context.pushSender.send(transaction, provider.userId, notification);
}

/**
 * Cancels the provider's undelivered notifications that match `filter`, and their SMS, in the commit
 * that makes their text false. It reads outside `transaction`, so it may follow a write.
 */
export async function withdrawNotifications(
  context: Context,
  transaction: Transaction,
  provider: ProviderProfile,
  filter: NotificationFilter,
): Promise<void> {
  // The order selects the index that the app's listener uses.
  const {docs} = await getNotifications(context.firestore)
    .where('recipientId', '==', provider.userId)
    .where('isAcknowledged', '==', false)
    .orderBy('createdAt')
    .get();
  const matches = docs.filter(snapshot =>
    'kinds' in filter
      ? filter.kinds.includes(snapshot.get('kind'))
      : filter.subjectId === snapshot.get('subjectId'),
  );
  for (const {ref} of matches) {
    transaction.update(ref, ACKNOWLEDGED_FIELDS);
  }
}

export function withdrawProfileChangeDecisions(
  context: Context,
  transaction: Transaction,
  provider: ProviderProfile,
): Promise<void> {
  return withdrawNotifications(context, transaction, provider, {
    kinds: ['profileChangeApproved', 'profileChangeRejected'],
  });
}
