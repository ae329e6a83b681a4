import type {SupportMessage} from '@havali/domain';
import {useEffect, useMemo} from 'react';
import {useNow} from '../../store/clockStore';
import {removeDeliveredMessages, useSupportStore} from '../../store/supportStore';
import type {OutboxItem} from '../../sync/outbox/outboxItems';
import {useOutboxItems} from '../useOutbox';
import {useSync} from '../useSync';

export interface ThreadMessage extends Omit<SupportMessage, 'userId'> {
  /** Present while the message is Queued or has failed. */
  outboxItem?: OutboxItem<'supportMessage'>;
}

/** Combines `deliveredMessages` (newest first) with those that only this phone has, oldest first. */
export function useThreadMessages(deliveredMessages: SupportMessage[]): ThreadMessage[] {
  const {outbox, reportError} = useSync();
  const outboxItems = useOutboxItems('supportMessage');
  const acknowledgedMessages = useSupportStore(state => state.acknowledgedMessages);
  const now = useNow();
  const lastDeliveredAt = deliveredMessages.at(0)?.sentAt ?? 0;
  useEffect(() => removeDeliveredMessages(lastDeliveredAt), [lastDeliveredAt]);
  // A delivered message whose response was lost would count as unsent, and delay the next one.
  useEffect(() => {
    const deliveredIds = deliveredMessages.map(({id}) => id);
    outbox.removeItemsById('supportMessage', deliveredIds).catch(reportError);
  }, [deliveredMessages, outbox, reportError]);

  return useMemo(() => {
    const sentMessages = [...deliveredMessages]
      .reverse()
      .concat(acknowledgedMessages.filter(({sentAt}) => sentAt > lastDeliveredAt));
    // The listener can deliver a message before its acknowledgement arrives.
    const sentIds = new Set(sentMessages.map(({id}) => id));
    const queuedMessages = outboxItems
      .filter(({id}) => !sentIds.has(id))
      .map((outboxItem): ThreadMessage => ({
        id: outboxItem.id,
        text: outboxItem.payload.text,
        fromSupport: false,
        sentAt: now,
        outboxItem,
      }));
    return [...sentMessages, ...queuedMessages];
  }, [deliveredMessages, acknowledgedMessages, outboxItems, lastDeliveredAt, now]);
}
