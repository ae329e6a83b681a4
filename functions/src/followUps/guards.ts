import {
  AppError,
  MAX_SCHEDULE_AHEAD_DAY_COUNT,
  canRolePerformAction,
  findFollowUpRole,
  findScheduleError,
  getFollowUpDisplayState,
  listAllowedActions,
  type EpochMs,
  type FollowUp,
  type FollowUpAction,
  type FollowUpRole,
  type ProviderProfile,
  type User,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {isCustomerBlocked} from '../moderation/blocks';

/** Returns the role of `user`, or throws `forbidden` when no state allows them `action`. */
export function requireRole(followUp: FollowUp, user: User, action: FollowUpAction): FollowUpRole {
  const role = findFollowUpRole(followUp, user.id);
  if (role === null || !canRolePerformAction(role, action)) {
    throw new AppError(
      'forbidden',
      `The caller's role in follow-up ${followUp.id} does not permit ${action}`,
    );
  }
  return role;
}

export function assertActionAllowed(
  followUp: FollowUp,
  role: FollowUpRole,
  action: FollowUpAction,
  now: EpochMs,
): void {
  if (!listAllowedActions(followUp, role, now).includes(action)) {
    const state = getFollowUpDisplayState(followUp, now);
    throw new AppError('invalidState', `State ${state} does not allow ${action}`);
  }
}

export function assertCurrentRevision(followUp: FollowUp, revision: number): void {
  if (revision !== followUp.revision) {
    throw new AppError(
      'staleRevision',
      `revision must be ${followUp.revision}; received ${revision}`,
    );
  }
}

export function assertValidSchedule(scheduledAt: EpochMs, now: EpochMs): void {
  const errorCode = findScheduleError(scheduledAt, now);
  if (errorCode) {
    throw new AppError(
      errorCode,
      `scheduledAt must be within ${MAX_SCHEDULE_AHEAD_DAY_COUNT} days after ${now}; received ${scheduledAt}`,
    );
  }
}

export async function requireVerifiedProvider(
  context: Context,
  transaction: Transaction,
  providerId: string,
): Promise<ProviderProfile> {
  const provider = (await transaction.get(context.collections.providers.doc(providerId))).data();
  if (provider?.status !== 'Verified') {
    throw new AppError('providerUnavailable', `Provider ${providerId} is not Verified`);
  }
  return provider;
}

/** Returns the provider, or throws unless `customer` may request a time from them. */
export async function requireAvailableProvider(
  context: Context,
  transaction: Transaction,
  providerId: string,
  customer: User,
): Promise<ProviderProfile> {
  const provider = await requireVerifiedProvider(context, transaction, providerId);
  if (provider.userId === customer.id) {
    throw new AppError('ownProfile', `Provider ${providerId} belongs to the caller`);
  }
  if (await isCustomerBlocked(context, transaction, providerId, customer)) {
    throw new AppError('blockedByProvider', `Provider ${providerId} has blocked the caller`);
  }
  return provider;
}
