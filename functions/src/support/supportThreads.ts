import {AppError, type SupportMessage, type SupportThread} from '@havali/domain';
import type {CollectionReference, Transaction} from 'firebase-admin/firestore';
import {getCollection} from '../core/collections';
import type {Context} from '../core/context';

const MAX_REQUESTED_CITY_COUNT = 5;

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

function addRequestedCity(requestedCities: string[], cityName: string): string[] {
  return [...new Set([...requestedCities, cityName])].slice(-MAX_REQUESTED_CITY_COUNT);
}

/** `sentAt` strictly increases within a thread, so it both orders messages and serves as a cursor. */
export async function appendMessage(
  context: Context,
  draft: MessageDraft,
  transaction: Transaction,
  requestedCity?: string | null,
): Promise<SupportMessage> {
  const threadReference = getSupportThreads(context).doc(draft.userId);
  const thread = (await transaction.get(threadReference)).data();
  const lastSentAt = thread?.lastSentAt ?? 0;
  const requestedCities = requestedCity
    ? addRequestedCity(thread?.requestedCities ?? [], requestedCity)
    : thread?.requestedCities;
  const message = {...draft, sentAt: Math.max(context.clock.now(), lastSentAt + 1)};
  transaction.create(context.collections.supportMessages.doc(message.id), message);
  transaction.set(threadReference, {
    userId: message.userId,
    lastText: message.text,
    lastSentAt: message.sentAt,
    isAwaitingReply: !message.fromSupport,
    ...(requestedCities && {requestedCities}),
  });
  return message;
}
