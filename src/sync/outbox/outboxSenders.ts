import {callFunction} from '../../services/api/callFunction';
import {getUserId} from '../../store/sessionStore';
import {addAcknowledgedMessage} from '../../store/supportStore';
import {sendPreference} from '../account/preferences';
import {sendSavedProvider} from '../account/savedProviders';
import {sendFormImage} from '../media/formImages';
import {sendContactEvent} from '../providers/contactEvents';
import {sendPortfolioItem} from '../providers/portfolioUploads';
import type {SyncContext} from '../syncContext';
import type {OutboxItem, OutboxKind} from './outboxItems';

type Senders = {
  [Kind in OutboxKind]: (
    sync: SyncContext,
    item: OutboxItem<Kind>,
    signal: AbortSignal,
  ) => Promise<void>;
};

const SENDERS: Senders = {
  contactClaim: ({services}, {payload}, signal) =>
    callFunction(services.firebase, 'claimContactEvents', {ids: [payload.eventId]}, signal),
  contactEvent: sendContactEvent,
  formImage: sendFormImage,
  notificationAcknowledgement: ({services}, {payload}, signal) =>
    services.pushService.acknowledgeNotifications(payload.ids, signal),
  portfolioItem: sendPortfolioItem,
  preference: sendPreference,
  savedProvider: sendSavedProvider,
  async supportMessage({services}, {id, payload}, signal) {
    const input = {id, ...payload};
    const message = await callFunction(services.firebase, 'sendSupportMessage', input, signal);
    if (message.userId === getUserId()) {
      addAcknowledgedMessage(message);
    }
  },
};

export function sendOutboxItem<Kind extends OutboxKind>(
  sync: SyncContext,
  item: OutboxItem<Kind>,
  signal: AbortSignal,
): Promise<void> {
  return SENDERS[item.kind](sync, item, signal);
}
