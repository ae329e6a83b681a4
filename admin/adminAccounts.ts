import {normalizePhoneNumber} from '@havali/domain';
import type {UserRecord} from 'firebase-admin/auth';
import {findUserByPhone, getPhoneAccountReference} from '../functions/src/accounts/phoneAccounts';
import type {Caller} from '../functions/src/core/caller';
import type {Context} from '../functions/src/core/context';

export function parsePhoneNumber(phoneInput: string): string {
  const phone = normalizePhoneNumber(phoneInput);
  if (phone === null) {
    throw new Error(`phone must have the form 09XXXXXXXXX; received ${phoneInput}`);
  }
  return phone;
}

async function requireAuthUser(context: Context, phoneInput: string): Promise<UserRecord> {
  const phone = parsePhoneNumber(phoneInput);
  const user = await findUserByPhone(context, phone);
  if (!user) {
    throw new Error(`No account has phone ${phone}; sign in to the app with it first`);
  }
  return context.auth.getUser(user.id);
}

export async function setAdminClaim(
  context: Context,
  phone: string,
  isAdmin: boolean,
): Promise<void> {
  const {uid, customClaims} = await requireAuthUser(context, phone);
  await context.auth.setCustomUserClaims(uid, {...customClaims, admin: isAdmin});
}

/** Returns the caller that an ID token of the account with `phone` would produce. */
export async function resolveCaller(context: Context, phone: string): Promise<Caller> {
  const {uid, customClaims} = await requireAuthUser(context, phone);
  return {userId: uid, isAdmin: customClaims?.admin === true, ipAddress: 'unknown'};
}

/** With another key than the functions have, lookups by phone number would silently find nothing. */
export async function assertHashSecret(context: Context): Promise<void> {
  const account = (await context.firestore.collection('phoneAccounts').limit(1).get()).docs.at(0);
  const user = account && (await context.collections.users.doc(account.get('userId')).get()).data();
  if (user && getPhoneAccountReference(context, user.phone).id !== account.id) {
    throw new Error('HASH_SECRET differs from the value with which accounts were stored');
  }
}
