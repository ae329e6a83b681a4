import {AppError, type SupportMessage, type SupportThread} from '@havali/domain';
import type {CollectionReference, Transaction} from 'firebase-admin/firestore';
import {getCollection} from '../core/collections';
import type {Context} from '../core/context';

type MessageDraft = Omit<SupportMessage, 'sentAt'>;

export function getSupportThreads(context: Context): CollectionReference<SupportThread> {
  return getCollection(context.firestore, 'supportThreads');
}

/** Returns the message that an earlier attempt stored, or throws if another sender owns its id. */
export async function findStoredMessage(
  context: Context,
  {id, userId, fromSupport}: MessageDraft,
  transaction?: Transaction,
): Promise<SupportMessage | undefined> {
  const reference = context.collections.supportMessages.doc(id);
  const message = (await (transaction ? transaction.get(reference) : reference.get())).data();
  if (message && (message.userId !== userId || message.fromSupport !== fromSupport)) {
    throw new AppError('forbidden', `Support message ${id} belongs to another sender`);
  }
  return message;
}

/** `sentAt` strictly increases within a thread, so it both orders messages and serves as a cursor. */
export async function appendMessage(
  context: Context,
  draft: MessageDraft,
  transaction: Transaction,
): Promise<SupportMessage> {
  const threadReference = getSupportThreads(context).doc(draft.userId);
  const lastSentAt = (await transaction.get(threadReference)).data()?.lastSentAt ?? 0;
  const message = {...draft, sentAt: Math.max(context.clock.now(), lastSentAt + 1)};
  transaction.create(context.collections.supportMessages.doc(message.id), message);
  transaction.set(threadReference, {
    userId: message.userId,
    lastText: message.text,
    lastSentAt: message.sentAt,
    isAwaitingReply: !message.fromSupport,
  });
  return message;
}
