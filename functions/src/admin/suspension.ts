import type {EpochMs} from '@havali/domain';
import type {CollectionReference} from 'firebase-admin/firestore';
import {defineAdminCallable} from '../core/callable';
import {getCollection} from '../core/collections';
import type {Context} from '../core/context';
import {sweepDocuments} from '../core/sweepDocuments';
import {cancelOpenFollowUps} from '../followUps/cancelOpenFollowUps';
import {saveProvider} from '../listings/saveProvider';
import {assertProviderStatus} from '../providers/assertProviderStatus';
import {withdrawNotifications} from '../providers/providerNotifications';
import {recordProviderAction} from './recordProviderAction';
import {requireProvider} from './requireProvider';

/** Exists, under the provider's id, from the suspension's commit until no follow-up is open. */
interface PendingSuspension {
  suspendedAt: EpochMs;
}

function getPendingSuspensions(context: Context): CollectionReference<PendingSuspension> {
  return getCollection(context.firestore, 'pendingSuspensions');
}

/** Idempotent, so `resumeSuspensions` may overlap a running `suspendProvider`. */
async function finishSuspension(context: Context, providerId: string): Promise<void> {
  await cancelOpenFollowUps(context, {providerId}, 'system');
  await getPendingSuspensions(context).doc(providerId).delete();
}

export function resumeSuspensions(context: Context): Promise<number> {
  return sweepDocuments(getPendingSuspensions(context), ({id}) => finishSuspension(context, id));
}

/** A repeated call replaces the reason and cancels any follow-up that the first call left open. */
export const suspendProvider = defineAdminCallable(
  'suspendProvider',
  async (context, admin, {providerId, reason}) => {
    await context.firestore.runTransaction(async transaction => {
      const provider = await requireProvider(context, transaction, providerId);
      // Reinstatement sets Verified, so only a provider with an approved document can be suspended.
      assertProviderStatus(provider, ['Verified', 'Suspended']);
      await saveProvider(context, transaction, provider, {
        ...provider,
        status: 'Suspended',
        statusReason: reason,
      });
      transaction.set(getPendingSuspensions(context).doc(providerId), {
        suspendedAt: context.clock.now(),
      });
      await withdrawNotifications(context, transaction, provider, {kinds: ['identityApproved']});
      await recordProviderAction(context, transaction, {
        admin,
        provider,
        action: 'suspendProvider',
        notification: {kind: 'providerSuspended'},
      });
    });
    await finishSuspension(context, providerId);
  },
);

export const reinstateProvider = defineAdminCallable(
  'reinstateProvider',
  (context, admin, {providerId}) =>
    context.firestore.runTransaction(async transaction => {
      const provider = await requireProvider(context, transaction, providerId);
      assertProviderStatus(provider, ['Suspended']);
      await saveProvider(context, transaction, provider, {
        ...provider,
        status: 'Verified',
        statusReason: null,
      });
      transaction.delete(getPendingSuspensions(context).doc(providerId));
      await recordProviderAction(context, transaction, {
        admin,
        provider,
        action: 'reinstateProvider',
        notification: {kind: 'providerReinstated'},
      });
    }),
);
