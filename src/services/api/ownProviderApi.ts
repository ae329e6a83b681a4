import type {License, PortfolioItem, ProfileChange, ProviderProfile} from '@havali/domain';
import {collection, doc, orderBy, query, where} from 'firebase/firestore';
import type {FirebaseClients} from '../firebaseClients';
import {watchDocument, watchDocuments, type Subscribe} from './firestoreReads';

export function watchOwnProvider(
  {firestore}: FirebaseClients,
  providerId: string,
): Subscribe<ProviderProfile | null> {
  return watchDocument(doc(firestore, 'providers', providerId));
}

export function watchProfileChange(
  {firestore}: FirebaseClients,
  providerId: string,
): Subscribe<ProfileChange | null> {
  return watchDocument(doc(firestore, 'profileChanges', providerId));
}

export function watchOwnPortfolio(
  {firestore}: FirebaseClients,
  providerId: string,
): Subscribe<PortfolioItem[]> {
  return watchDocuments(
    query(
      collection(firestore, 'portfolio'),
      where('providerId', '==', providerId),
      orderBy('order'),
    ),
  );
}

export function watchOwnLicenses(
  {firestore}: FirebaseClients,
  userId: string,
): Subscribe<License[]> {
  return watchDocuments(query(collection(firestore, 'licenses'), where('userId', '==', userId)));
}
