import {
  USER_ID_FIELD_BY_ROLE,
  type FollowUp,
  type FollowUpRole,
  type FollowUpTab,
} from '@havali/domain';
import {
  collection,
  doc,
  getCountFromServer,
  limit,
  orderBy,
  query,
  where,
  type Query,
} from 'firebase/firestore';
import type {FirebaseClients} from '../firebaseClients';
import {awaitServerResponse, watchDocument, watchDocuments, type Subscribe} from './firestoreReads';

export interface FollowUpFilter {
  userId: string;
  role: FollowUpRole;
  tab: FollowUpTab;
}

function buildQuery({firestore}: FirebaseClients, {userId, role, tab}: FollowUpFilter): Query {
  const isUpcoming = tab === 'upcoming';
  return query(
    collection(firestore, 'followUps'),
    where(USER_ID_FIELD_BY_ROLE[role], '==', userId),
    where('isUpcoming', '==', isUpcoming),
    orderBy('scheduledAt', isUpcoming ? 'asc' : 'desc'),
  );
}

export function watchFollowUps(
  firebase: FirebaseClients,
  filter: FollowUpFilter,
  maxCount: number,
): Subscribe<FollowUp[]> {
  return watchDocuments(query(buildQuery(firebase, filter), limit(maxCount)));
}

export async function countFollowUps(
  firebase: FirebaseClients,
  filter: FollowUpFilter,
): Promise<number> {
  const request = getCountFromServer(buildQuery(firebase, filter));
  return (await awaitServerResponse(firebase.firestore, request)).data().count;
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
