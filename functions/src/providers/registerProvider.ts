import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {
  AppError,
  OPTIONAL_PROFILE_DEFAULTS,
  summarizeRatings,
  type ProviderProfile,
  type ProviderRegistration,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {defineUserCallable} from '../core/callable';
import {requireUser} from '../core/caller';
import {requireData} from '../core/collections';
import type {Context} from '../core/context';
import {saveProvider} from '../listings/saveProvider';
import {attachUpload, releaseUpload, requirePendingUpload} from '../media/uploads';
import {createPendingDocument} from './pendingDocument';
import {resolveProfileFields} from './resolveProfileFields';

/** Each call generates a new id, so an admin's decision on a replaced document fails. */
async function insertIdentityDocument(
  context: Context,
  transaction: Transaction,
  provider: ProviderProfile,
  fileKey: string,
): Promise<void> {
  const reference = context.collections.identityDocuments.doc();
  transaction.create(
    reference,
    createPendingDocument(context, provider, {id: reference.id, fileKey}),
  );
  await attachUpload(context, transaction, fileKey);
}

async function insertRegistration(
  context: Context,
  transaction: Transaction,
  provider: ProviderProfile,
  identityFileKey: string,
): Promise<void> {
  const {id, userId, photoKey} = provider;
  await requirePendingUpload(context, transaction, {userId, kind: 'profile', fileKey: photoKey});
  await requirePendingUpload(context, transaction, {
    userId,
    kind: 'identity',
    fileKey: identityFileKey,
  });

  await saveProvider(context, transaction, null, provider);
  transaction.update(context.collections.users.doc(userId), {providerId: id});
  await attachUpload(context, transaction, photoKey);
  await insertIdentityDocument(context, transaction, provider, identityFileKey);
}

/** Replaces `provider` with `correctedProvider`. Throws `providerExists` once an admin has decided. */
async function correctRegistration(
  context: Context,
  transaction: Transaction,
  provider: ProviderProfile,
  correctedProvider: ProviderProfile,
  identityFileKey: string,
): Promise<void> {
  const {id, userId, photoKey, status} = correctedProvider;
  const {docs: documents} = await transaction.get(
    context.collections.identityDocuments.where('providerId', '==', id),
  );
  const isDocumentNew = documents.every(document => document.data().fileKey !== identityFileKey);
  const isPhotoNew = photoKey !== provider.photoKey;
  if (!isDocumentNew && isDeepStrictEqual(provider, correctedProvider)) {
    return;
  }
  if (status !== 'PendingVerification') {
    throw new AppError('providerExists', `The caller already owns ${status} provider ${id}`);
  }
  if (isPhotoNew) {
    await requirePendingUpload(context, transaction, {userId, kind: 'profile', fileKey: photoKey});
  }
  if (isDocumentNew) {
    await requirePendingUpload(context, transaction, {
      userId,
      kind: 'identity',
      fileKey: identityFileKey,
    });
  }

  await saveProvider(context, transaction, provider, correctedProvider);
  if (isPhotoNew) {
    releaseUpload(context, transaction, userId, provider.photoKey);
    await attachUpload(context, transaction, photoKey);
  }
  if (isDocumentNew) {
    for (const document of documents) {
      transaction.delete(document.ref);
      releaseUpload(context, transaction, userId, document.data().fileKey);
    }
    await insertIdentityDocument(context, transaction, provider, identityFileKey);
  }
}

/**
 * Returns `id`, or the id of the user's existing profile. In that case the call is a retry, or a
 * form that was corrected after a lost response.
 */
export async function createProvider(
  context: Context,
  {id, userId}: Pick<ProviderProfile, 'id' | 'userId'>,
  {identityFileKey, ...fields}: ProviderRegistration,
): Promise<string> {
  const profileFields = await resolveProfileFields(context, fields);
  const newProvider: ProviderProfile = {
    id,
    userId,
    ...OPTIONAL_PROFILE_DEFAULTS,
    ...profileFields,
    status: 'PendingVerification',
    statusReason: null,
    licenses: [],
    workingHours: null,
    isAway: false,
    ...summarizeRatings([0, 0, 0, 0, 0]),
    doneFollowUpCount: 0,
    portfolioCount: 0,
    version: 1,
    createdAt: context.clock.now(),
  };

  return context.firestore.runTransaction(async transaction => {
    const {providerId} = await requireUser(context, userId, transaction);
    if (providerId === null) {
      await insertRegistration(context, transaction, newProvider, identityFileKey);
      return id;
    }
    const provider = requireData(
      await transaction.get(context.collections.providers.doc(providerId)),
    );
    const prices = provider.prices.filter(({skillId}) => fields.categoryIds.includes(skillId));
    const correctedProvider = {...provider, ...profileFields, prices};
    await correctRegistration(context, transaction, provider, correctedProvider, identityFileKey);
    return providerId;
  });
}

/** The server generates the id, so that no client can claim a deleted provider's shared links. */
export const registerProvider = defineUserCallable(
  'registerProvider',
  async (context, user, registration) => ({
    providerId: await createProvider(context, {id: randomUUID(), userId: user.id}, registration),
  }),
);
