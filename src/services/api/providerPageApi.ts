import {
  EMPTY_REVIEW_FILTER,
  PREVIEW_PHOTO_COUNT,
  listReviewConditions,
  type PortfolioItem,
  type ProviderProfile,
  type Review,
  type ReviewFilter,
} from '@havali/domain';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type {FirebaseClients} from '../firebaseClients';
import {convertDenialToNull, fetchDocument, fetchDocuments} from './firestoreReads';

export const REVIEW_PAGE_SIZE = 10;
// With the photos, the provider and the rules' two lookups of the provider, a page costs 10 reads.
export const FIRST_REVIEW_COUNT = 4;

/** The parts of a page that `ProviderProfile.version` covers. */
export interface ProviderContent {
  /** The first PREVIEW_PHOTO_COUNT items. */
  portfolio: PortfolioItem[];
  /** The newest FIRST_REVIEW_COUNT reviews. */
  reviews: Review[];
}

export function buildPortfolioQuery(firestore: Firestore, providerId: string): Query {
  return query(
    collection(firestore, 'portfolio'),
    where('providerId', '==', providerId),
    orderBy('order'),
  );
}

/** Selects visible reviews, newest first. */
export function buildReviewQuery(
  firestore: Firestore,
  providerId: string,
  maxCount: number,
  filter: ReviewFilter,
): Query {
  return query(
    collection(firestore, 'reviews'),
    where('providerId', '==', providerId),
    where('hidden', '==', false),
    ...listReviewConditions(filter).map(([fieldName, value]) => where(fieldName, '==', value)),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
}

/** Returns null for a provider that is not listed. */
export function fetchProvider(
  {publicFirestore}: FirebaseClients,
  providerId: string,
): Promise<ProviderProfile | null> {
  const reference = doc(publicFirestore, 'providers', providerId);
  return fetchDocument<ProviderProfile>(reference).catch(convertDenialToNull);
}

export function fetchPortfolio(
  {publicFirestore}: FirebaseClients,
  providerId: string,
  maxCount: number,
): Promise<PortfolioItem[]> {
  return fetchDocuments(query(buildPortfolioQuery(publicFirestore, providerId), limit(maxCount)));
}

export function fetchReviews(
  {publicFirestore}: FirebaseClients,
  providerId: string,
  maxCount: number,
  filter = EMPTY_REVIEW_FILTER,
): Promise<Review[]> {
  return fetchDocuments(buildReviewQuery(publicFirestore, providerId, maxCount, filter));
}

/** Returns null for a provider that is not listed. */
export function fetchProviderContent(
  firebase: FirebaseClients,
  providerId: string,
): Promise<ProviderContent | null> {
  return Promise.all([
    fetchPortfolio(firebase, providerId, PREVIEW_PHOTO_COUNT),
    fetchReviews(firebase, providerId, FIRST_REVIEW_COUNT),
  ]).then(([portfolio, reviews]) => ({portfolio, reviews}), convertDenialToNull);
}
