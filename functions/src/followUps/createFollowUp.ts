import {
  FIRST_REVISION,
  createSeries,
  getProviderContactFields,
  type FollowUpSource,
} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {requireDisplayName, requireUser} from '../core/caller';
import {consumeRateLimit} from '../core/rateLimit';
import {FOLLOW_UP_CHANGE_LIMIT} from './changeRateLimit';
import {applyFollowUpEdit} from './editFollowUp';
import {assertValidSchedule, requireAvailableProvider} from './guards';
import {enforceRequestLimits} from './requestLimits';
import {saveFollowUp} from './saveFollowUp';

/**
 * A repeated `id` is an edit of the stored revision. A retry thus changes nothing, and a form that
 * was corrected after a lost response keeps its corrections.
 */
export const createFollowUp = defineUserCallable(
  'createFollowUp',
  async (context, user, {id, providerId, categoryId, recurrence, ...values}) => {
    await consumeRateLimit(context, FOLLOW_UP_CHANGE_LIMIT, user.phone);
    await context.firestore.runTransaction(async transaction => {
      const customer = await requireUser(context, user.id, transaction);
      const existingFollowUp = (
        await transaction.get(context.collections.followUps.doc(id))
      ).data();
      if (existingFollowUp) {
        const edit = {customer, revision: existingFollowUp.revision, values, recurrence};
        await applyFollowUpEdit(context, transaction, existingFollowUp, edit);
        return;
      }

      const now = context.clock.now();
      assertValidSchedule(values.scheduledAt, now);
      const provider = await requireAvailableProvider(context, transaction, providerId, customer);
      await enforceRequestLimits(context, transaction, customer.id, providerId);
      const {address, ...fields} = values;
      const source: FollowUpSource = {
        ...fields,
        ...(categoryId && {categoryId}),
        ...(recurrence && {series: createSeries(id, recurrence)}),
        id,
        customerId: customer.id,
        customerName: requireDisplayName(customer),
        customerPhone: customer.phone,
        providerId,
        providerUserId: provider.userId,
        ...getProviderContactFields(provider),
        state: 'Pending',
        revision: FIRST_REVISION,
        isTimeChanged: false,
        createdAt: now,
        updatedAt: now,
      };
      await saveFollowUp(context, transaction, {source, actor: 'customer', address});
    });
  },
);
