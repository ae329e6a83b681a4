import {FieldValue} from 'firebase-admin/firestore';
import {getAgendaEntries} from '../agenda/collection';
import {getAuditLog} from '../core/auditLog';
import type {Context} from '../core/context';
import {getFollowUpAddresses} from '../followUps/addresses';
import {cancelOpenFollowUps} from '../followUps/cancelOpenFollowUps';
import {getBlocks} from '../moderation/blocks';
import {getReports} from '../moderation/reports';
import {getNotifications} from '../notifications/collection';
import {getReviewAuthorships} from '../reviews/authorships';
import {updateAuthorReviews} from '../reviews/updateAuthorReviews';
import {getSupportThreads} from '../support/supportThreads';
import {deleteDocuments, unlinkDocuments} from './pagedWrites';

/** Removes the user from documents that other users and admins still need. No rating changes. */
export async function anonymizeSharedData(context: Context, userId: string): Promise<void> {
  const {contactEvents} = context.collections;
  const auditLog = getAuditLog(context);
  await context.firestore.runTransaction(transaction =>
    updateAuthorReviews(context, transaction, userId, {authorId: null, authorName: null}),
  );
  await unlinkDocuments(contactEvents.where('customerId', '==', userId), {customerId: null});
  await unlinkDocuments(getBlocks(context).where('customerId', '==', userId), {
    customerId: null,
    customerName: null,
  });
  await unlinkDocuments(getReports(context).where('reporterId', '==', userId), {
    reporterId: null,
    text: '',
  });
  await unlinkDocuments(auditLog.where('subjectUserId', '==', userId), {subjectUserId: null});
  await unlinkDocuments(auditLog.where('adminId', '==', userId), {adminId: null});
}

/** Deletes the documents that depend on a provider profile, which must already be deleted. */
export async function eraseProviderData(context: Context, providerId: string): Promise<void> {
  const {collections} = context;
  await cancelOpenFollowUps(context, {providerId});
  const dependentCollections = [
    collections.followUps,
    getFollowUpAddresses(context),
    collections.identityDocuments,
    collections.licenses,
    collections.portfolio,
    collections.contactEvents,
    collections.reviews,
    getReviewAuthorships(context),
    getReports(context),
  ];
  for (const collection of dependentCollections) {
    await deleteDocuments(collection.where('providerId', '==', providerId));
  }
  await collections.profileChanges.doc(providerId).delete();
  await collections.callStatistics.doc(providerId).delete();
  await unlinkDocuments(collections.users.where('savedProviderIds', 'array-contains', providerId), {
    savedProviderIds: FieldValue.arrayRemove(providerId),
  });
}

/** Call it after `eraseProviderData`, whose cancellations create notifications for this user too. */
export async function eraseUserData(context: Context, userId: string): Promise<void> {
  const {followUps, supportMessages} = context.collections;
  await cancelOpenFollowUps(context, {customerId: userId});
  await deleteDocuments(followUps.where('customerId', '==', userId));
  await deleteDocuments(getFollowUpAddresses(context).where('customerId', '==', userId));
  await deleteDocuments(getAgendaEntries(context).where('userId', '==', userId));
  await deleteDocuments(getNotifications(context.firestore).where('recipientId', '==', userId));
  await deleteDocuments(getBlocks(context).where('providerUserId', '==', userId));
  await deleteDocuments(supportMessages.where('userId', '==', userId));
  await getSupportThreads(context).doc(userId).delete();
}
