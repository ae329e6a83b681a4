import type {ProviderProfile, User} from '@havali/domain';
import type {Context} from '../../functions/src/core/context';
import {saveProvider} from '../../functions/src/listings/saveProvider';
import {createProviderFixture, createUserFixture} from './fixtures';

export async function insertUser(context: Context, overrides: Partial<User> = {}) {
  const user = createUserFixture(overrides);
  await context.collections.users.doc(user.id).set(user);
  return user;
}

/** Inserts a provider with its listing index rows and its owner's user document. */
export async function insertProvider(
  context: Context,
  overrides: Partial<ProviderProfile> = {},
  ownerOverrides: Partial<User> = {},
) {
  const provider = createProviderFixture(overrides);
  const {id, userId, displayName} = provider;
  await insertUser(context, {id: userId, providerId: id, displayName, ...ownerOverrides});
  await context.firestore.runTransaction(transaction =>
    saveProvider(context, transaction, null, provider),
  );
  return provider;
}

/** Inserts a user and returns it as a caller with the admin claim. */
export async function insertAdminCaller(context: Context) {
  const {id} = await insertUser(context, {displayName: 'Operator'});
  return {userId: id, isAdmin: true, ipAddress: '127.0.0.1'};
}
