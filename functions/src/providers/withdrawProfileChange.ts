import {defineUserCallable} from '../core/callable';
import {releaseUpload} from '../media/uploads';
import {runProviderTransaction} from './ownership';
import {withdrawProfileChangeDecisions} from './providerNotifications';

/** Deletes the change with `createdAt`. Succeeds if it has since been approved or replaced. */
export const withdrawProfileChange = defineUserCallable(
  'withdrawProfileChange',
  (context, user, {createdAt}) =>
    runProviderTransaction(context, user, async (transaction, provider) => {
      const reference = context.collections.profileChanges.doc(provider.id);
      const change = (await transaction.get(reference)).data();
      if (change?.createdAt !== createdAt) {
        return;
      }
      transaction.delete(reference);
      await withdrawProfileChangeDecisions(context, transaction, provider);
      if (change.fields.photoKey) {
        releaseUpload(context, transaction, user.id, change.fields.photoKey);
      }
    }),
);
