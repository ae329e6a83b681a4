import type {CallableName, EpochMs} from '@havali/domain';
import type {CollectionReference, Transaction} from 'firebase-admin/firestore';
import {getCollection} from './collections';
import type {Context} from './context';

/** Holds ids only, so that account deletion has no names or free text to remove. */
export interface AuditEntry {
  /** Null after the admin's account is deleted. */
  adminId: string | null;
  action: CallableName;
  /** The affected account; null when there is none, or after it is deleted. */
  subjectUserId: string | null;
  /** Ids and decisions, such as `{licenseId, status}`. Never a user id. */
  details: Record<string, string | number | boolean>;
  at: EpochMs;
}

export function getAuditLog(context: Context): CollectionReference<AuditEntry> {
  return getCollection(context.firestore, 'auditLog');
}

/** With `transaction`, the entry commits together with the change that it records. */
export async function writeAuditEntry(
  context: Context,
  entry: Omit<AuditEntry, 'at'>,
  transaction?: Transaction,
): Promise<void> {
  const reference = getAuditLog(context).doc();
  const data = {...entry, at: context.clock.now()};
  await (transaction ? transaction.create(reference, data) : reference.create(data));
}
