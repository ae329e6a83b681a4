import type {Review, User} from '@havali/domain';
import type {CollectionReference, DocumentReference, Transaction} from 'firebase-admin/firestore';
import {getCollection, requireData} from '../core/collections';
import {computeKeyedHash, type Context} from '../core/context';

/**
 * Enforces one review per phone number and provider. It outlives the author's account, so that
 * registering again edits the anonymised review instead of adding one.
 */
interface ReviewAuthorship {
  providerId: string;
  reviewId: string;
}

export function getReviewAuthorships(context: Context): CollectionReference<ReviewAuthorship> {
  return getCollection(context.firestore, 'reviewAuthorships');
}

export function getAuthorshipReference(
  context: Context,
  providerId: string,
  {phone}: User,
): DocumentReference<ReviewAuthorship> {
  return getReviewAuthorships(context).doc(computeKeyedHash(context, 'review', providerId, phone));
}

/** Returns the review written from the phone number of `author`, by any account. */
export async function findReviewByPhone(
  context: Context,
  transaction: Transaction,
  providerId: string,
  author: User,
): Promise<Review | null> {
  const reference = getAuthorshipReference(context, providerId, author);
  const authorship = (await transaction.get(reference)).data();
  return authorship
    ? requireData(await transaction.get(context.collections.reviews.doc(authorship.reviewId)))
    : null;
}
