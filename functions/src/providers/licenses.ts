import {AppError, MAX_LICENSE_COUNT, type License, type ProviderProfile} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {defineUserCallable} from '../core/callable';
import type {Context} from '../core/context';
import {saveProvider} from '../listings/saveProvider';
import {attachUpload, releaseUpload, requirePendingUpload} from '../media/uploads';
import {readOwnDocument, runProviderTransaction} from './ownership';
import {createPendingDocument} from './pendingDocument';
import {withdrawNotifications} from './providerNotifications';

/**
 * A repeated `id` with other values is a form that was corrected after a lost response: it replaces
 * the license, which is then Pending. A Rejected license counts towards the limit until it is deleted.
 */
export const addLicense = defineUserCallable(
  'addLicense',
  (context, user, {id, type, title, fileKey}) =>
    runProviderTransaction(context, user, async (transaction, provider) => {
      const {licenses} = context.collections;
      const replacedLicense = await readOwnDocument(transaction, provider, licenses.doc(id));
      const hasSameImage = replacedLicense?.fileKey === fileKey;
      if (hasSameImage && replacedLicense.type === type && replacedLicense.title === title) {
        return;
      }
      const storedLicenses = await transaction.get(licenses.where('providerId', '==', provider.id));
      if (!replacedLicense && storedLicenses.size >= MAX_LICENSE_COUNT) {
        throw new AppError(
          'licenseLimitReached',
          `A provider has at most ${MAX_LICENSE_COUNT} licenses`,
        );
      }
      if (!hasSameImage) {
        await requirePendingUpload(context, transaction, {
          userId: user.id,
          kind: 'license',
          fileKey,
        });
      }

      const otherLicenses = provider.licenses.filter(summary => summary.id !== id);
      await saveProvider(context, transaction, provider, {
        ...provider,
        licenses: [...otherLicenses, {id, type, title, status: 'Pending'}],
      });
      if (replacedLicense && !hasSameImage) {
        releaseUpload(context, transaction, user.id, replacedLicense.fileKey);
      }
      if (replacedLicense) {
        await withdrawNotifications(context, transaction, provider, {subjectId: id});
      }
      transaction.set(licenses.doc(id), {
        ...createPendingDocument(context, provider, {id, fileKey}),
        type,
        title,
      });
      await attachUpload(context, transaction, fileKey);
    }),
);

/** It reads and then writes, like `saveProvider`. */
export async function removeLicense(
  context: Context,
  transaction: Transaction,
  provider: ProviderProfile,
  {id, fileKey}: License,
): Promise<void> {
  const licenses = provider.licenses.filter(summary => summary.id !== id);
  await saveProvider(context, transaction, provider, {...provider, licenses});
  transaction.delete(context.collections.licenses.doc(id));
  releaseUpload(context, transaction, provider.userId, fileKey);
  await withdrawNotifications(context, transaction, provider, {subjectId: id});
}

/** Succeeds when the license does not exist. */
export const deleteLicense = defineUserCallable('deleteLicense', (context, user, {id}) =>
  runProviderTransaction(context, user, async (transaction, provider) => {
    const reference = context.collections.licenses.doc(id);
    const license = await readOwnDocument(transaction, provider, reference);
    if (license) {
      await removeLicense(context, transaction, provider, license);
    }
  }),
);
