import {
  AppError,
  type ApprovalDecision,
  type ApprovalStatus,
  type IdentityDocument,
} from '@havali/domain';
import type {DocumentReference, Transaction} from 'firebase-admin/firestore';
import {defineAdminCallable} from '../core/callable';
import {requireData} from '../core/collections';
import {saveProvider} from '../listings/saveProvider';
import {applyProfileChange} from './applyProfileChange';
import {assertFingerprint} from './fingerprint';
import {recordProviderAction} from './recordProviderAction';
import {requireProvider} from './requireProvider';

async function requirePendingSubmission<Data extends {status: ApprovalStatus}>(
  transaction: Transaction,
  reference: DocumentReference<Data>,
): Promise<Data> {
  const submission = requireData(await transaction.get(reference));
  if (submission.status !== 'Pending') {
    throw new AppError(
      'invalidState',
      `Document ${reference.path} is already ${submission.status}`,
    );
  }
  return submission;
}

function getDecisionFields(
  decision: ApprovalDecision,
): Pick<IdentityDocument, 'status' | 'rejectReason'> {
  return {
    status: decision.status,
    rejectReason: decision.status === 'Rejected' ? decision.reason : null,
  };
}

export const decideIdentityDocument = defineAdminCallable(
  'decideIdentityDocument',
  (context, admin, {id, fingerprint, decision}) =>
    context.firestore.runTransaction(async transaction => {
      const reference = context.collections.identityDocuments.doc(id);
      const {providerId, fileKey} = await requirePendingSubmission(transaction, reference);
      const provider = await requireProvider(context, transaction, providerId);
      assertFingerprint({...provider, fileKey}, fingerprint);

      const isApproved = decision.status === 'Approved';
      const decisionFields = getDecisionFields(decision);
      await saveProvider(context, transaction, provider, {
        ...provider,
        status: isApproved ? 'Verified' : 'Rejected',
        statusReason: decisionFields.rejectReason,
      });
      transaction.update(reference, decisionFields);
      await recordProviderAction(context, transaction, {
        admin,
        provider,
        action: 'decideIdentityDocument',
        details: {documentId: id, status: decision.status},
        notification: {kind: isApproved ? 'identityApproved' : 'identityRejected'},
      });
    }),
);

export const decideLicense = defineAdminCallable(
  'decideLicense',
  (context, admin, {id, fingerprint, decision}) =>
    context.firestore.runTransaction(async transaction => {
      const reference = context.collections.licenses.doc(id);
      const license = await requirePendingSubmission(transaction, reference);
      const provider = await requireProvider(context, transaction, license.providerId);
      assertFingerprint(license, fingerprint);

      const {status} = decision;
      const licenses =
        status === 'Approved'
          ? provider.licenses.map(summary => (summary.id === id ? {...summary, status} : summary))
          : provider.licenses.filter(summary => summary.id !== id);
      await saveProvider(context, transaction, provider, {...provider, licenses});
      transaction.update(reference, getDecisionFields(decision));
      await recordProviderAction(context, transaction, {
        admin,
        provider,
        action: 'decideLicense',
        details: {licenseId: id, status},
        notification: {
          kind: status === 'Approved' ? 'licenseApproved' : 'licenseRejected',
          subjectId: id,
        },
      });
    }),
);

export const decideProfileChange = defineAdminCallable(
  'decideProfileChange',
  (context, admin, {id, fingerprint, decision}) =>
    context.firestore.runTransaction(async transaction => {
      const reference = context.collections.profileChanges.doc(id);
      const {providerId, fields} = await requirePendingSubmission(transaction, reference);
      const provider = await requireProvider(context, transaction, providerId);
      assertFingerprint(fields, fingerprint);

      const isApproved = decision.status === 'Approved';
      if (isApproved) {
        await applyProfileChange(context, transaction, provider, fields);
        transaction.delete(reference);
      } else {
        transaction.update(reference, getDecisionFields(decision));
      }
      await recordProviderAction(context, transaction, {
        admin,
        provider,
        action: 'decideProfileChange',
        details: {status: decision.status},
        notification: {kind: isApproved ? 'profileChangeApproved' : 'profileChangeRejected'},
      });
    }),
);
