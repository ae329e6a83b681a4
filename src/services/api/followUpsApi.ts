import {
  USER_ID_FIELD_BY_ROLE,
  type FollowUp,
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

/** Reports null for a follow-up that is deleted or belongs to others; the rules deny both alike. */
export function watchFollowUp(
  {firestore}: FirebaseClients,
  followUpId: string,
): Subscribe<FollowUp | null> {
  const subscribe = watchDocument<FollowUp>(doc(firestore, 'followUps', followUpId));
  return (onData, onError) =>
    subscribe(onData, error => (error.code === 'forbidden' ? onData(null) : onError(error)));
}

export function sendCommand(
  firebase: FirebaseClients,
  command: ServerCommand,
  {id, revision}: FollowUp,
): Promise<void> {
  switch (command) {
    case 'confirm':
      return callFunction(firebase, 'confirmFollowUp', {id, revision});
    case 'acknowledgeTimeChange':
      return callFunction(firebase, 'acknowledgeTimeChange', {id, revision});
    case 'decline':
      return callFunction(firebase, 'declineFollowUp', {id});
    case 'cancel':
      return callFunction(firebase, 'cancelFollowUp', {id});
    case 'markDone':
      return callFunction(firebase, 'markFollowUpDone', {id});
    case 'block':
      return callFunction(firebase, 'blockCustomer', {followUpId: id});
  }
}
