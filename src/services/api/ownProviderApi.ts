import type {
  License,
  PortfolioItem,
  ProfileChange,
  ProviderProfile,
  Review,
  ReviewFilter,
} from '@havali/domain';
import {collection, doc, query, where} from 'firebase/firestore';
import type {FirebaseClients} from '../firebaseClients';
import {watchDocument, watchDocuments, type Subscribe} from './firestoreReads';
import {buildPortfolioQuery, buildReviewQuery} from './providerPageApi';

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
  return watchDocuments(buildPortfolioQuery(firestore, providerId));
}

export function watchOwnReviews(
  {firestore}: FirebaseClients,
  providerId: string,
  maxCount: number,
  filter: ReviewFilter,
): Subscribe<Review[]> {
  return watchDocuments(buildReviewQuery(firestore, providerId, maxCount, filter));
}

export function watchOwnLicenses(
  {firestore}: FirebaseClients,
  userId: string,
): Subscribe<License[]> {
  return watchDocuments(query(collection(firestore, 'licenses'), where('userId', '==', userId)));
}
