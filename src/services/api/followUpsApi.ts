import {
  USER_ID_FIELD_BY_ROLE,
  hasPlannedVisits,
  type ClosureReason,
  type FollowUp,
  type FollowUpAddress,
  type FollowUpRole,
  type FollowUpTab,
  type ServerCommand,
} from '@havali/domain';
import {collection, doc, limit, orderBy, query, where} from 'firebase/firestore';
import type {FirebaseClients} from '../firebaseClients';
import {callFunction} from './callFunction';
import {watchDocument, watchDocuments, type Subscribe} from './firestoreReads';

export interface FollowUpFilter {
  userId: string;
  role: FollowUpRole;
  tab: FollowUpTab;
}

/** The first upcoming page also supplies the alarms, so it exceeds MAX_ALARM_COUNT. */
export const FIRST_PAGE_SIZES: Record<FollowUpTab, number> = {upcoming: 100, past: 20};

export function watchFollowUps(
  {firestore}: FirebaseClients,
  {userId, role, tab}: FollowUpFilter,
  maxCount = FIRST_PAGE_SIZES[tab],
): Subscribe<FollowUp[]> {
  const isUpcoming = tab === 'upcoming';
  return watchDocuments(
    query(
      collection(firestore, 'followUps'),
      where(USER_ID_FIELD_BY_ROLE[role], '==', userId),
      where('isUpcoming', '==', isUpcoming),
      orderBy('scheduledAt', isUpcoming ? 'asc' : 'desc'),
      limit(maxCount),
    ),
  );
}

/** Reports null for a document that is deleted or belongs to another user; the rules deny both. */
export function watchPrivateDocument<Data>(
  {firestore}: FirebaseClients,
  collectionName: string,
  id: string,
): Subscribe<Data | null> {
  const subscribe = watchDocument<Data>(doc(firestore, collectionName, id));
  return (onData, onError) =>
    subscribe(onData, error => (error.code === 'forbidden' ? onData(null) : onError(error)));
}

export function watchFollowUp(
  firebase: FirebaseClients,
  followUpId: string,
): Subscribe<FollowUp | null> {
  return watchPrivateDocument(firebase, 'followUps', followUpId);
}

/** One query for all of them, so that the phone's cached copy drops an address when its access ends. */
export function watchSharedAddresses(
  {firestore}: FirebaseClients,
  userId: string,
): Subscribe<FollowUpAddress[]> {
  return watchDocuments(
    query(collection(firestore, 'followUpAddresses'), where('readerId', '==', userId)),
  );
}

export interface CommandRequest {
  command: ServerCommand;
  followUp: FollowUp;
  reason?: ClosureReason | null;
}

export function sendCommand(
  firebase: FirebaseClients,
  {command, followUp, reason}: CommandRequest,
): Promise<void> {
  const {id, revision, scheduledAt, proposedTime = scheduledAt} = followUp;
  switch (command) {
    case 'confirm':
      return callFunction(firebase, 'confirmFollowUp', {id, revision});
    case 'acknowledgeTimeChange':
      return callFunction(firebase, 'acknowledgeTimeChange', {id, revision});
    case 'acceptProposal':
      return callFunction(firebase, 'acceptProposedTime', {id, proposedTime});
    case 'decline':
      return callFunction(firebase, 'declineFollowUp', {id, reason});
    case 'cancel':
      // Without `isSeriesEnd`, a confirmation that arrives first would turn this into a skipped visit.
      return callFunction(firebase, 'cancelFollowUp', {
        id,
        reason,
        isSeriesEnd: hasPlannedVisits(followUp),
      });
    case 'skipVisit':
      return callFunction(firebase, 'cancelFollowUp', {id, reason});
    case 'endSeries':
      return callFunction(firebase, 'cancelFollowUp', {id, reason, isSeriesEnd: true});
    case 'markDone':
      return callFunction(firebase, 'markFollowUpDone', {id});
    case 'block':
      return callFunction(firebase, 'blockCustomer', {followUpId: id});
  }
}
