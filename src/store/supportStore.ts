import {supportMessageSchema, type EpochMs, type SupportMessage} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

const supportStateSchema = z.object({
  draftText: z.string(),
  /** Stored messages that the thread's listener has not delivered yet, oldest first. */
  acknowledgedMessages: z.array(supportMessageSchema),
});

export const useSupportStore = createPersistedStore('support', supportStateSchema, {
  draftText: '',
  acknowledgedMessages: [],
});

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

export function addAcknowledgedMessage(message: SupportMessage): void {
  useSupportStore.setState(({acknowledgedMessages}) => ({
    acknowledgedMessages: [...acknowledgedMessages.filter(({id}) => id !== message.id), message],
  }));
}

export function removeDeliveredMessages(lastDeliveredAt: EpochMs): void {
  useSupportStore.setState(({acknowledgedMessages}) => ({
    acknowledgedMessages: acknowledgedMessages.filter(({sentAt}) => sentAt > lastDeliveredAt),
  }));
}
