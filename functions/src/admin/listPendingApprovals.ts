import {
  pickReviewedFields,
  type ApprovalDetails,
  type EpochMs,
  type PendingApproval,
  type ProviderProfile,
} from '@havali/domain';
import type {CollectionReference} from 'firebase-admin/firestore';
import pMap, {pMapSkip} from 'p-map';
import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';
import type {Context} from '../core/context';
import {getProviderHistoryReference} from '../moderation/providerHistory';
import {computeFingerprint} from './fingerprint';

const MAX_COUNT_PER_KIND = 100;

async function readPendingApprovals<Data extends {providerId: string; createdAt: EpochMs}>(
  context: Context,
  collection: CollectionReference<Data>,
  getDetails: (data: Data, provider: ProviderProfile) => ApprovalDetails | Promise<ApprovalDetails>,
): Promise<PendingApproval[]> {
  const pending = await collection
    .where('status', '==', 'Pending')
    .orderBy('createdAt')
    .limit(MAX_COUNT_PER_KIND)
    .get();
  return pMap(pending.docs, async snapshot => {
    const data = snapshot.data();
    const provider = (await context.collections.providers.doc(data.providerId).get()).data();
    const owner = provider && (await context.collections.users.doc(provider.userId).get()).data();
    // Both are missing while the account is being deleted.
    if (!provider || !owner) {
      return pMapSkip;
    }
    const history = await getProviderHistoryReference(context, owner.phone).get();
    return {
      ...(await getDetails(data, provider)),
      id: snapshot.id,
      providerId: provider.id,
      provider: pickReviewedFields(provider),
      language: owner.language,
      history: history.data() ?? null,
      createdAt: data.createdAt,
    };
  });
}

async function findIdentityDocumentId(
  context: Context,
  providerId: string,
): Promise<string | null> {
  const documents = await context.collections.identityDocuments
    .where('providerId', '==', providerId)
    .limit(1)
    .get();
  return documents.docs.at(0)?.id ?? null;
}

/** Returns the oldest MAX_COUNT_PER_KIND submissions of each kind, oldest first. */
export const listPendingApprovals = defineAdminCallable(
  'listPendingApprovals',
  async (context, admin) => {
    await writeAuditEntry(context, {
      adminId: admin.id,
      action: 'listPendingApprovals',
      subjectUserId: null,
      details: {},
    });
    const {identityDocuments, licenses, profileChanges} = context.collections;
    const approvals = await Promise.all([
      readPendingApprovals(context, identityDocuments, ({fileKey}, provider) => ({
        kind: 'identity',
        fingerprint: computeFingerprint({...provider, fileKey}),
      })),
      readPendingApprovals(context, licenses, license => ({
        kind: 'license',
        fingerprint: computeFingerprint(license),
        type: license.type,
        title: license.title,
      })),
      readPendingApprovals(context, profileChanges, async ({fields, providerId}) => ({
        kind: 'profileChange',
        fingerprint: computeFingerprint(fields),
        fields,
        identityDocumentId: await findIdentityDocumentId(context, providerId),
      })),
    ]);
    return approvals.flat().sort((first, second) => first.createdAt - second.createdAt);
  },
);
