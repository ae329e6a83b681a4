import {defineAdminCallable} from '../core/callable';
import {cancelOpenFollowUps} from '../followUps/cancelOpenFollowUps';
import {saveProvider} from '../listings/saveProvider';
import {assertProviderStatus} from '../providers/assertProviderStatus';
import {recordProviderAction} from './recordProviderAction';
import {requireProvider} from './requireProvider';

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
      await recordProviderAction(context, transaction, {
        admin,
        provider,
        action: 'suspendProvider',
        notificationKind: 'providerSuspended',
      });
    });
    await cancelOpenFollowUps(context, {providerId});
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
      await recordProviderAction(context, transaction, {
        admin,
        provider,
        action: 'reinstateProvider',
        notificationKind: 'providerReinstated',
      });
    }),
);
