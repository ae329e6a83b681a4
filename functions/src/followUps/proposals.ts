import {
  AppError,
  canProposeTime,
  removeProposal,
  type EpochMs,
  type FollowUp,
} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {requireData} from '../core/collections';
import {consumeRateLimit} from '../core/rateLimit';
import {FOLLOW_UP_CHANGE_LIMIT} from './changeRateLimit';
import {
  assertActionAllowed,
  assertCurrentRevision,
  assertValidSchedule,
  requireAvailableProvider,
  requireRole,
  requireVerifiedProvider,
} from './guards';
import {saveFollowUp} from './saveFollowUp';

function isAgreedTime({state, isTimeChanged, scheduledAt}: FollowUp, time: EpochMs): boolean {
  return state === 'Confirmed' && !isTimeChanged && scheduledAt === time;
}

/** Changes neither the stored time nor its reminders. */
export const proposeFollowUpTime = defineUserCallable(
  'proposeFollowUpTime',
  async (context, user, {id, revision, proposedTime}) => {
    await consumeRateLimit(context, FOLLOW_UP_CHANGE_LIMIT, user.phone);
    await context.firestore.runTransaction(async transaction => {
      const previous = requireData(await transaction.get(context.collections.followUps.doc(id)));
      const actor = requireRole(previous, user, 'confirm');
      // The second condition is a retry that arrives after the customer has accepted.
      if (previous.proposedTime === proposedTime || isAgreedTime(previous, proposedTime)) {
        return;
      }
      const now = context.clock.now();
      assertCurrentRevision(previous, revision);
      if (!canProposeTime(previous, now)) {
        throw new AppError('invalidState', `Follow-up ${id} is not upcoming`);
      }
      if (proposedTime === previous.scheduledAt) {
        throw new AppError(
          'invalidInput',
          `proposedTime must differ from scheduledAt ${proposedTime}`,
        );
      }
      assertValidSchedule(proposedTime, now);
      await requireVerifiedProvider(context, transaction, previous.providerId);
      await saveFollowUp(context, transaction, {
        previous,
        source: {...previous, proposedTime},
        actor,
      });
    });
  },
);

/** The customer's edit and the provider's confirmation in one commit. */
export const acceptProposedTime = defineUserCallable(
  'acceptProposedTime',
  (context, user, {id, proposedTime}) =>
    context.firestore.runTransaction(async transaction => {
      const previous = requireData(await transaction.get(context.collections.followUps.doc(id)));
      const actor = requireRole(previous, user, 'edit');
      if (isAgreedTime(previous, proposedTime)) {
        return;
      }
      const now = context.clock.now();
      assertActionAllowed(previous, actor, 'edit', now);
      if (previous.proposedTime !== proposedTime) {
        // A block withdraws proposals, so it never refuses one that is stored.
        await requireAvailableProvider(context, transaction, previous.providerId, user);
        throw new AppError(
          'staleRevision',
          `proposedTime must be ${previous.proposedTime}; received ${proposedTime}`,
        );
      }
      assertValidSchedule(proposedTime, now);
      await requireVerifiedProvider(context, transaction, previous.providerId);
      const source: FollowUp = {
        ...removeProposal(previous),
        scheduledAt: proposedTime,
        state: 'Confirmed',
        isTimeChanged: false,
        revision: previous.revision + 1,
      };
      await saveFollowUp(context, transaction, {previous, source, actor});
    }),
);
