import {isDeepStrictEqual} from 'node:util';
import {
  AppError,
  CLOSURE_REASONS,
  findNextVisitTime,
  hasPlannedVisits,
  removeProposal,
  type ClosureReason,
  type EpochMs,
  type FollowUp,
  type FollowUpAction,
  type FollowUpClosure,
  type FollowUpRole,
  type User,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {defineUserCallable} from '../core/callable';
import {requireData} from '../core/collections';
import type {Context} from '../core/context';
import {runQueuedTransaction} from '../core/queuedTransaction';
import {recordDoneFollowUp} from '../reviews/doneFollowUpCount';
import {
  assertActionAllowed,
  assertCurrentRevision,
  requireRole,
  requireVerifiedProvider,
} from './guards';
import {saveFollowUp} from './saveFollowUp';
import {cancelLaterVisits, createNextVisit} from './series';

type TransitionAction = Exclude<FollowUpAction, 'edit'>;

interface TransitionInput {
  id: string;
  revision?: number;
  reason?: ClosureReason | null;
  isSeriesEnd?: boolean | null;
}

const CHANGES_BY_ACTION: Record<TransitionAction, Partial<FollowUp>> = {
  confirm: {state: 'Confirmed'},
  decline: {state: 'Declined'},
  cancel: {state: 'Cancelled'},
  markDone: {state: 'Done'},
  acknowledgeTimeChange: {state: 'Confirmed', isTimeChanged: false},
};

function createClosure(
  followUp: FollowUp,
  actor: FollowUpRole,
  input: TransitionInput,
  now: EpochMs,
): FollowUpClosure {
  const {reason = null} = input;
  if (reason !== null && !CLOSURE_REASONS[actor].some(preset => preset === reason)) {
    throw new AppError('invalidInput', `A ${actor} cannot give the reason ${reason}`);
  }
  const isEndRequested = Boolean(followUp.series && input.isSeriesEnd);
  const isEndImplied = hasPlannedVisits(followUp) && findNextVisitTime(followUp, now) === null;
  return {actor, reason, isSeriesEnd: isEndRequested || isEndImplied};
}

/** A skip promises that the later visits stay, so it is not a retry of the other party's end of the series. */
function assertSeriesNotEnded(
  {id, closure}: FollowUp,
  {actor, isSeriesEnd}: FollowUpClosure,
): void {
  if (closure?.isSeriesEnd && closure.actor !== actor && !isSeriesEnd) {
    throw new AppError(
      'invalidState',
      `The ${closure.actor} has ended the series of follow-up ${id}`,
    );
  }
}

/** Does nothing when the follow-up already has the result of `action`, which makes a retry harmless. */
async function applyTransition(
  context: Context,
  user: User,
  action: TransitionAction,
  input: TransitionInput,
): Promise<void> {
  const {id, revision} = input;

  async function writeTransition(transaction: Transaction): Promise<void> {
    const followUp = requireData(await transaction.get(context.collections.followUps.doc(id)));
    const role = requireRole(followUp, user, action);
    if (revision !== undefined) {
      assertCurrentRevision(followUp, revision);
    }
    const isClosing = action === 'decline' || action === 'cancel';
    const closure = isClosing ? createClosure(followUp, role, input, context.clock.now()) : null;
    if (closure) {
      assertSeriesNotEnded(followUp, closure);
    }
    if (closure?.isSeriesEnd) {
      await cancelLaterVisits(context, transaction, followUp, closure);
    }
    const changedFollowUp = {...followUp, ...CHANGES_BY_ACTION[action]};
    if (isDeepStrictEqual(followUp, changedFollowUp)) {
      return;
    }
    assertActionAllowed(followUp, role, action, context.clock.now());

    if (changedFollowUp.state === 'Confirmed') {
      // A suspension commits before its cancellations do.
      await requireVerifiedProvider(context, transaction, followUp.providerId);
    }
    if (action === 'markDone') {
      await recordDoneFollowUp(context, transaction, followUp);
    }
    if (changedFollowUp.state !== 'Confirmed' && !closure?.isSeriesEnd) {
      await createNextVisit(context, transaction, followUp);
    }
    await saveFollowUp(context, transaction, {
      previous: followUp,
      source: {...removeProposal(changedFollowUp), ...(closure && {closure})},
      actor: role,
    });
  }

  // Only markDone changes the provider.
  if (action === 'markDone') {
    const {providerId} = requireData(await context.collections.followUps.doc(id).get());
    await runQueuedTransaction(context, providerId, writeTransition);
  } else {
    await context.firestore.runTransaction(writeTransition);
  }
}

export const confirmFollowUp = defineUserCallable('confirmFollowUp', (context, user, input) =>
  applyTransition(context, user, 'confirm', input),
);

export const declineFollowUp = defineUserCallable('declineFollowUp', (context, user, input) =>
  applyTransition(context, user, 'decline', input),
);

export const cancelFollowUp = defineUserCallable('cancelFollowUp', (context, user, input) =>
  applyTransition(context, user, 'cancel', input),
);

export const markFollowUpDone = defineUserCallable('markFollowUpDone', (context, user, input) =>
  applyTransition(context, user, 'markDone', input),
);

export const acknowledgeTimeChange = defineUserCallable(
  'acknowledgeTimeChange',
  (context, user, input) => applyTransition(context, user, 'acknowledgeTimeChange', input),
);
