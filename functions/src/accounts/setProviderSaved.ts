import {applySavedListChanges} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {requireUser} from '../core/caller';

/** Applies one change to the stored list, which another phone may have edited. */
export const setProviderSaved = defineUserCallable('setProviderSaved', (context, {id}, change) =>
  context.firestore.runTransaction(async transaction => {
    const user = await requireUser(context, id, transaction);
    const savedProviderIds = applySavedListChanges(user.savedProviderIds, [change]);
    transaction.update(context.collections.users.doc(id), {savedProviderIds});
    return {savedProviderIds};
  }),
);
