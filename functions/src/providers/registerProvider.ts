import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {
  AppError,
  OPTIONAL_PROFILE_DEFAULTS,
  summarizeRatings,
  type ProviderProfile,
  type ProviderRegistration,
} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {requireUser} from '../core/caller';
import type {Context} from '../core/context';
import {saveProvider} from '../listings/saveProvider';
import {attachUpload, requirePendingUpload} from '../media/uploads';
import {createPendingDocument} from './pendingDocument';
import {resolveProfileFields} from './resolveProfileFields';

/** Returns `id`, or the existing profile's id when `registration` repeats the one that created it. */
export async function createProvider(
  context: Context,
  {id, userId}: Pick<ProviderProfile, 'id' | 'userId'>,
  {identityFileKey, ...fields}: ProviderRegistration,
): Promise<string> {
  const {identityDocuments, providers, users} = context.collections;
  const profileFields = await resolveProfileFields(context, fields);
  const provider: ProviderProfile = {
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
    if (providerId !== null) {
      const existingProvider = (await transaction.get(providers.doc(providerId))).data();
      // With other values, a success would claim that they were stored.
      if (isDeepStrictEqual(existingProvider, {...existingProvider, ...profileFields})) {
        return providerId;
      }
      throw new AppError('providerExists', `The caller already owns provider ${providerId}`);
    }
    await requirePendingUpload(context, transaction, {
      userId,
      kind: 'profile',
      fileKey: provider.photoKey,
    });
    await requirePendingUpload(context, transaction, {
      userId,
      kind: 'identity',
      fileKey: identityFileKey,
    });

    await saveProvider(context, transaction, null, provider);
    const document = identityDocuments.doc();
    transaction.create(
      document,
      createPendingDocument(context, provider, {id: document.id, fileKey: identityFileKey}),
    );
    transaction.update(users.doc(userId), {providerId: id});
    await attachUpload(context, transaction, provider.photoKey);
    await attachUpload(context, transaction, identityFileKey);
    return id;
  });
}

/** The server generates the id, so that no client can claim a deleted provider's shared links. */
export const registerProvider = defineUserCallable(
  'registerProvider',
  async (context, user, registration) => ({
    providerId: await createProvider(context, {id: randomUUID(), userId: user.id}, registration),
  }),
);
