import type {EpochMs, SupportMessage} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore, itemListSchema} from './createPersistedStore';

export type QueuedMessage = Pick<SupportMessage, 'id' | 'text'>;

interface SupportState {
  draftText: string;
  /** Messages that the server has not acknowledged, oldest first. */
  outbox: QueuedMessage[];
  /** Acknowledged messages that the thread's listener has not delivered yet, oldest first. */
  acknowledgedMessages: SupportMessage[];
}

export const useSupportStore = createPersistedStore<SupportState>(
  'support',
  {
    draftText: '',
    outbox: [],
    acknowledgedMessages: [],
  },
  {draftText: z.string(), outbox: itemListSchema, acknowledgedMessages: itemListSchema},
);

export function setDraftText(draftText: string): void {
  useSupportStore.setState({draftText});
}

/** Appends `text` to the draft. The returned function undoes that, unless the draft has changed. */
export function prefillDraft(text: string): () => void {
  const typedText = useSupportStore.getState().draftText;
  const prefilledText = typedText.includes(text) ? typedText : `${typedText}\n${text}`.trimStart();
  setDraftText(prefilledText);
  return () => {
    if (useSupportStore.getState().draftText === prefilledText) {
      setDraftText(typedText);
    }
  };
}

/** Clears the draft in the same write, so that a restart finds the text exactly once. */
export function enqueueMessage(message: QueuedMessage): void {
  useSupportStore.setState(({outbox}) => ({draftText: '', outbox: [...outbox, message]}));
}

/** Ignores a `message` that is not queued: a repeated response, or one that follows a sign-out. */
export function acknowledgeMessage(message: SupportMessage): void {
  const {outbox, acknowledgedMessages} = useSupportStore.getState();
  if (outbox.at(0)?.id === message.id) {
    useSupportStore.setState({
      outbox: outbox.slice(1),
      acknowledgedMessages: [...acknowledgedMessages, message],
    });
  }
}

export function removeDeliveredMessages(lastDeliveredAt: EpochMs): void {
  useSupportStore.setState(({acknowledgedMessages}) => ({
    acknowledgedMessages: acknowledgedMessages.filter(({sentAt}) => sentAt > lastDeliveredAt),
  }));
}
