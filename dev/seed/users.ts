import {NEW_USER_FIELDS, type ProviderProfile, type User} from '@havali/domain';
import {getPhoneAccountReference} from '../../functions/src/accounts/phoneAccounts';
import type {Context} from '../../functions/src/core/context';
import {writeInBatches} from './writeDocuments';

type UserFields = Pick<User, 'id' | 'phone' | 'displayName' | 'createdAt'> & Partial<User>;

export function createUser(fields: UserFields): User {
  return {
    ...NEW_USER_FIELDS,
    cityId: 'tehran',
    providerId: null,
    ...fields,
  };
}

export function createOwner(provider: ProviderProfile): User {
  const {id, userId, contactPhone, displayName, cityId, createdAt} = provider;
  return createUser({
    id: userId,
    phone: contactPhone,
    displayName,
    cityId,
    createdAt,
    providerId: id,
    isProviderMode: true,
  });
}

/** Also maps each phone number to its account, so that every seeded user can sign in. */
export function writeUsers(context: Context, users: User[]): Promise<void> {
  return writeInBatches(context.firestore, users, (batch, user) => {
    batch.set(context.collections.users.doc(user.id), user);
    batch.set(getPhoneAccountReference(context, user.phone), {userId: user.id});
  });
}
