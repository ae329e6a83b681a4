import {getErrorCode, type PortfolioItem, type ProviderProfile, type Review} from '@havali/domain';
import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
} from 'firebase/firestore';
import type {FirebaseClients} from '../firebaseClients';
import {fetchDocument, fetchDocuments} from './firestoreReads';

export const REVIEW_PAGE_SIZE = 10;

export interface ProviderPageRequest {
  providerId: string;
  /** The owner can also read a page that is not Verified. */
  isOwner: boolean;
}

export type ReviewCursor = Pick<Review, 'createdAt' | 'id'>;

function selectFirestore(firebase: FirebaseClients, {isOwner}: ProviderPageRequest): Firestore {
  return isOwner ? firebase.firestore : firebase.publicFirestore;
}

/** Returns null for a provider that does not exist or is not listed; the rules deny both alike. */
export async function fetchProvider(
  firebase: FirebaseClients,
  request: ProviderPageRequest,
): Promise<ProviderProfile | null> {
  try {
    return await fetchDocument(
      doc(selectFirestore(firebase, request), 'providers', request.providerId),
    );
  } catch (error) {
    if (getErrorCode(error) === 'forbidden') {
      return null;
    }
    throw error;
  }
}

export function fetchPortfolio(
  firebase: FirebaseClients,
  request: ProviderPageRequest,
): Promise<PortfolioItem[]> {
  return fetchDocuments(
    query(
      collection(selectFirestore(firebase, request), 'portfolio'),
      where('providerId', '==', request.providerId),
      orderBy('order'),
    ),
  );
}

/** Returns up to REVIEW_PAGE_SIZE visible reviews that are older than `cursor`, newest first. */
export function fetchReviewPage(
  firebase: FirebaseClients,
  request: ProviderPageRequest,
  cursor: ReviewCursor | null,
): Promise<Review[]> {
  return fetchDocuments(
    query(
      collection(selectFirestore(firebase, request), 'reviews'),
      where('providerId', '==', request.providerId),
      where('hidden', '==', false),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(cursor ? [startAfter(cursor.createdAt, cursor.id)] : []),
      limit(REVIEW_PAGE_SIZE),
    ),
  );
}
