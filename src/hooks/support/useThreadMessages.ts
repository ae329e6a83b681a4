import type {SupportMessage} from '@havali/domain';
import {useEffect, useMemo} from 'react';
import {useNow} from '../../store/clockStore';
import {removeDeliveredMessages, useSupportStore} from '../../store/supportStore';

export interface ThreadMessage extends Omit<SupportMessage, 'userId'> {
  localStatus: 'Queued' | 'Sent';
}

/** Combines `deliveredMessages` (newest first) with those that only this phone has, oldest first. */
export function useThreadMessages(deliveredMessages: SupportMessage[]): ThreadMessage[] {
  const outbox = useSupportStore(state => state.outbox);
  const acknowledgedMessages = useSupportStore(state => state.acknowledgedMessages);
  const now = useNow();
  const lastDeliveredAt = deliveredMessages.at(0)?.sentAt ?? 0;
  useEffect(() => removeDeliveredMessages(lastDeliveredAt), [lastDeliveredAt]);

  return useMemo(() => {
    const sentMessages = [...deliveredMessages]
      .reverse()
      .concat(acknowledgedMessages.filter(({sentAt}) => sentAt > lastDeliveredAt))
      .map((message): ThreadMessage => ({...message, localStatus: 'Sent'}));
    // The listener can deliver a message before its acknowledgement arrives.
    const sentIds = new Set(sentMessages.map(({id}) => id));
    const queuedMessages = outbox
      .filter(({id}) => !sentIds.has(id))
      .map((message): ThreadMessage => ({
        ...message,
        fromSupport: false,
        sentAt: now,
        localStatus: 'Queued',
      }));
    return [...sentMessages, ...queuedMessages];
  }, [deliveredMessages, acknowledgedMessages, outbox, lastDeliveredAt, now]);
}
