import type {CallStatistics} from '@havali/domain';
import {doc} from 'firebase/firestore';
import type {FirebaseClients} from '../firebaseClients';
import {watchDocument, type Subscribe} from './firestoreReads';

export function watchCallStatistics(
  {firestore}: FirebaseClients,
  providerId: string,
): Subscribe<CallStatistics | null> {
  return watchDocument(doc(firestore, 'callStatistics', providerId));
}
