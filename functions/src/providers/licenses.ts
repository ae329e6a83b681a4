import {AppError, MAX_LICENSE_COUNT} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {saveProvider} from '../listings/saveProvider';
import {attachUpload, releaseUpload, requirePendingUpload} from '../media/uploads';
import {readOwnDocument, runProviderTransaction} from './ownership';
import {createPendingDocument} from './pendingDocument';

/** Idempotent on `id`. A Rejected license counts towards the limit until it is deleted. */
export const addLicense = defineUserCallable('addLicense', (context, user, {id, title, fileKey}) =>
  runProviderTransaction(context, user, async (transaction, provider) => {
    const {licenses} = context.collections;
    if (await readOwnDocument(transaction, provider, licenses.doc(id))) {
      return;
    }
    const storedLicenses = await transaction.get(licenses.where('providerId', '==', provider.id));
    if (storedLicenses.size >= MAX_LICENSE_COUNT) {
      throw new AppError(
        'licenseLimitReached',
        `A provider has at most ${MAX_LICENSE_COUNT} licenses`,
      );
    }
    await requirePendingUpload(context, transaction, {userId: user.id, kind: 'license', fileKey});

    await saveProvider(context, transaction, provider, {
      ...provider,
      licenses: [...provider.licenses, {id, title, status: 'Pending'}],
    });
    transaction.create(licenses.doc(id), {
      ...createPendingDocument(context, provider, {id, fileKey}),
      title,
    });
    await attachUpload(context, transaction, fileKey);
  }),
);

/** Succeeds when the license does not exist. */
export const deleteLicense = defineUserCallable('deleteLicense', (context, user, {id}) =>
  runProviderTransaction(context, user, async (transaction, provider) => {
    const reference = context.collections.licenses.doc(id);
    const license = await readOwnDocument(transaction, provider, reference);
    if (license) {
      const licenses = provider.licenses.filter(summary => summary.id !== id);
      await saveProvider(context, transaction, provider, {...provider, licenses});
      transaction.delete(reference);
      releaseUpload(context, transaction, user.id, license.fileKey);
    }
  }),
);
