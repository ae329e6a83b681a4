import {AppError, summarizeRatings, type ProviderProfile} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {requireUser} from '../core/caller';
import {saveProvider} from '../listings/saveProvider';
import {attachUpload, requirePendingUpload} from '../media/uploads';
import {createPendingDocument} from './pendingDocument';
import {resolveProfileFields} from './resolveProfileFields';

/** Idempotent on `id`. */
export const registerProvider = defineUserCallable(
  'registerProvider',
  async (context, {id: userId}, {id, identityFileKey, ...fields}) => {
    const {identityDocuments, providers, users} = context.collections;
    const provider: ProviderProfile = {
      id,
      userId,
      ...(await resolveProfileFields(context, fields)),
      status: 'PendingVerification',
      statusReason: null,
      licenses: [],
      workingHours: null,
      isAway: false,
      ...summarizeRatings([0, 0, 0, 0, 0]),
      doneJobCount: 0,
      createdAt: context.clock.now(),
    };

    await context.firestore.runTransaction(async transaction => {
      const {providerId} = await requireUser(context, userId, transaction);
      if (providerId === id) {
        return;
      }
      if (providerId !== null) {
        throw new AppError('providerExists', `The caller already owns provider ${providerId}`);
      }
      if ((await transaction.get(providers.doc(id))).exists) {
        throw new AppError('forbidden', `Provider id ${id} belongs to another account`);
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
      attachUpload(context, transaction, provider.photoKey);
      attachUpload(context, transaction, identityFileKey);
    });
  },
);
