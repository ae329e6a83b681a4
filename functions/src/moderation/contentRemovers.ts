import type {ContentKind, Review} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {saveDisplayName} from '../accounts/updateDisplayName';
import {applyProfileChange} from '../admin/applyProfileChange';
import {requireProvider} from '../admin/requireProvider';
import {requireData} from '../core/collections';
import type {Context} from '../core/context';
import {saveProvider} from '../listings/saveProvider';
import {attachUpload} from '../media/uploads';
import {removeLicense} from '../providers/licenses';
import {removePortfolioItem} from '../providers/portfolio';
import {withdrawProfileChangeDecisions} from '../providers/providerNotifications';
import {raiseProviderVersion} from '../providers/raiseProviderVersion';
import {uploadNeutralPhoto} from './neutralPhoto';

// A profile needs a name and a photo, so neutral ones replace those that are removed.
const NEUTRAL_PROVIDER_NAME = 'متخصص حوالی';
const NEUTRAL_USER_NAME = 'کاربر حوالی';

interface Removal {
  authorId: string | null;
  /** A published image that the removal released. */
  fileKey?: string;
}

type ContentRemover = (context: Context, transaction: Transaction, id: string) => Promise<Removal>;

function updateReview(
  context: Context,
  transaction: Transaction,
  {id, providerId}: Review,
  fields: Partial<Pick<Review, 'text' | 'reply'>>,
): void {
  transaction.update(context.collections.reviews.doc(id), fields);
  raiseProviderVersion(context, transaction, providerId);
}

/** Each reads and then writes. None changes a rating or a provider's status. */
export const CONTENT_REMOVERS: Record<ContentKind, ContentRemover> = {
  async name(context, transaction, id) {
    const provider = await requireProvider(context, transaction, id);
    await applyProfileChange(context, transaction, provider, {displayName: NEUTRAL_PROVIDER_NAME});
    await withdrawProfileChangeDecisions(context, transaction, provider);
    return {authorId: provider.userId};
  },

  async photo(context, transaction, id) {
    const provider = await requireProvider(context, transaction, id);
    const photoKey = await uploadNeutralPhoto(context, provider.userId);
    await applyProfileChange(context, transaction, provider, {photoKey});
    await withdrawProfileChangeDecisions(context, transaction, provider);
    await attachUpload(context, transaction, photoKey);
    return {authorId: provider.userId, fileKey: provider.photoKey};
  },

  async description(context, transaction, id) {
    const provider = await requireProvider(context, transaction, id);
    await saveProvider(context, transaction, provider, {...provider, description: ''});
    return {authorId: provider.userId};
  },

  async license(context, transaction, id) {
    const license = requireData(await transaction.get(context.collections.licenses.doc(id)));
    const provider = await requireProvider(context, transaction, license.providerId);
    await removeLicense(context, transaction, provider, license);
    return {authorId: provider.userId};
  },

  async portfolioPhoto(context, transaction, id) {
    const reference = context.collections.portfolio.doc(id);
    const item = requireData(await transaction.get(reference));
    const provider = await requireProvider(context, transaction, item.providerId);
    await removePortfolioItem(context, transaction, provider, item);
    return {authorId: provider.userId, fileKey: item.imageKey};
  },

  async caption(context, transaction, id) {
    const reference = context.collections.portfolio.doc(id);
    const {providerId} = requireData(await transaction.get(reference));
    const {userId} = await requireProvider(context, transaction, providerId);
    transaction.update(reference, {caption: ''});
    raiseProviderVersion(context, transaction, providerId);
    return {authorId: userId};
  },

  async reviewText(context, transaction, id) {
    const review = requireData(await transaction.get(context.collections.reviews.doc(id)));
    updateReview(context, transaction, review, {text: ''});
    return {authorId: review.authorId};
  },

  /** Replaces the account's name, from which every review of that author takes its own. */
  async reviewerName(context, transaction, id) {
    const {authorId} = requireData(await transaction.get(context.collections.reviews.doc(id)));
    if (authorId !== null) {
      await saveDisplayName(context, transaction, authorId, NEUTRAL_USER_NAME);
    }
    return {authorId};
  },

  async reply(context, transaction, id) {
    const review = requireData(await transaction.get(context.collections.reviews.doc(id)));
    const {userId} = await requireProvider(context, transaction, review.providerId);
    updateReview(context, transaction, review, {reply: null});
    return {authorId: userId};
  },
};
