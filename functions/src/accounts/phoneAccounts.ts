import {randomUUID} from 'node:crypto';
import {AppError, NEW_USER_FIELDS, type User} from '@havali/domain';
import type {DocumentReference, Transaction} from 'firebase-admin/firestore';
import {getCollection} from '../core/collections';
import {computeKeyedHash, type Context} from '../core/context';

/** Enforces one account per phone number, since Firestore has no unique constraint. */
interface PhoneAccount {
  userId: string;
}

type Registration = Pick<User, 'phone' | 'displayName' | 'language'>;

export function getPhoneAccountReference(
  context: Context,
  phone: string,
): DocumentReference<PhoneAccount> {
  return getCollection<PhoneAccount>(context.firestore, 'phoneAccounts').doc(
    computeKeyedHash(context, 'phoneAccount', phone),
  );
}

/** With `transaction`, the account cannot change before the commit. */
export async function findUserByPhone(
  context: Context,
  phone: string,
  transaction?: Transaction,
): Promise<User | undefined> {
  const query = context.collections.users.where('phone', '==', phone);
  return (await (transaction ? transaction.get(query) : query.get())).docs.at(0)?.data();
}

export async function requireUserByPhone(
  context: Context,
  phone: string,
  transaction?: Transaction,
): Promise<User> {
  const user = await findUserByPhone(context, phone, transaction);
  if (!user) {
    throw new AppError('notFound', `No account has phone ${phone}`);
  }
  return user;
}

function buildUser(context: Context, registration: Registration): User {
  return {
    ...NEW_USER_FIELDS,
    ...registration,
    id: randomUUID(),
    providerId: null,
    createdAt: context.clock.now(),
  };
}

/** An existing account takes `registration.displayName` only if it has no name yet. */
export function findOrCreateUser(context: Context, registration: Registration): Promise<User> {
  const {users} = context.collections;
  const accountReference = getPhoneAccountReference(context, registration.phone);
  return context.firestore.runTransaction(async transaction => {
    const account = (await transaction.get(accountReference)).data();
    const existingUser = account && (await transaction.get(users.doc(account.userId))).data();
    if (existingUser) {
      const displayName = existingUser.displayName ?? registration.displayName;
      transaction.update(users.doc(existingUser.id), {displayName});
      return {...existingUser, displayName};
    }
    const user = buildUser(context, registration);
    transaction.create(users.doc(user.id), user);
    transaction.set(accountReference, {userId: user.id});
    return user;
  });
}
