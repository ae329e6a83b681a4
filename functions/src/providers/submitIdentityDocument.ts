import {defineUserCallable} from '../core/callable';
import {saveProvider} from '../listings/saveProvider';
import {attachUpload, releaseUpload, requirePendingUpload} from '../media/uploads';
import {assertProviderStatus} from './assertProviderStatus';
import {readOwnDocument, runProviderTransaction} from './ownership';
import {createPendingDocument} from './pendingDocument';
import {withdrawNotifications} from './providerNotifications';

/** Replaces a Rejected provider's document, so a provider always has one. Idempotent on `id`. */
export const submitIdentityDocument = defineUserCallable(
  'submitIdentityDocument',
  (context, user, {id, fileKey}) =>
    runProviderTransaction(context, user, async (transaction, provider) => {
      const {identityDocuments} = context.collections;
      const sentDocument = await readOwnDocument(transaction, provider, identityDocuments.doc(id));
      if (sentDocument?.fileKey === fileKey) {
        return;
      }
      assertProviderStatus(provider, ['Rejected']);
      await requirePendingUpload(context, transaction, {
        userId: user.id,
        kind: 'identity',
        fileKey,
      });
      const previousDocuments = await transaction.get(
        identityDocuments.where('providerId', '==', provider.id),
      );

      await saveProvider(context, transaction, provider, {
        ...provider,
        status: 'PendingVerification',
        statusReason: null,
      });
      for (const document of previousDocuments.docs) {
        transaction.delete(document.ref);
        releaseUpload(context, transaction, user.id, document.data().fileKey);
      }
      transaction.create(
        identityDocuments.doc(id),
        createPendingDocument(context, provider, {id, fileKey}),
      );
      await withdrawNotifications(context, transaction, provider, {kinds: ['identityRejected']});
      await attachUpload(context, transaction, fileKey);
    }),
);
