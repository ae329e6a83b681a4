import {defineUserCallable} from '../core/callable';
import {requireAvailableProvider} from './guards';
import {assertBelowRequestLimits} from './requestLimits';

/** Rejects as `createFollowUp` would for any form values, so that the app can report the error early. */
export const checkFollowUpEligibility = defineUserCallable(
  'checkFollowUpEligibility',
  (context, user, {providerId}) =>
    context.firestore.runTransaction(
      async transaction => {
        await requireAvailableProvider(context, transaction, providerId, user);
        await assertBelowRequestLimits(context, user.id, providerId);
      },
      {readOnly: true},
    ),
);
