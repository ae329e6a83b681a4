import {userSchema, type FollowUp, type FollowUpRole, type User} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

const sessionSchema = z.object({
  /** Stored, so that a signed-in user's screens render before Firebase restores the session. */
  userId: z.string().nullable(),
  /** The last known user document; null for a guest, and until it first arrives. */
  user: userSchema.nullable(),
  /** This phone's mode. The account's value is adopted at sign-in only. */
  isProviderMode: z.boolean(),
});

export const useSessionStore = createPersistedStore('session', sessionSchema, {
  userId: null,
  user: null,
  isProviderMode: false,
});

export function updateSession(session: Partial<z.output<typeof sessionSchema>>): void {
  useSessionStore.setState(session);
}

/** Applies a committed change before the listener reports it, if `userId` is still signed in. */
export function applyUserChange(userId: string | null, fields: Partial<User>): void {
  const {user} = useSessionStore.getState();
  if (user?.id === userId) {
    updateSession({user: {...user, ...fields}});
  }
}

export function getUserId(): string | null {
  return useSessionStore.getState().userId;
}

/** Returns the signed-in user's role. The rules let only the two parties read `followUp`. */
export function getOwnRole(followUp: FollowUp): FollowUpRole {
  return getUserId() === followUp.providerUserId ? 'provider' : 'customer';
}

export function useUserId(): string | null {
  return useSessionStore(session => session.userId);
}

export function useUser(): User | null {
  return useSessionStore(session => session.user);
}

export function useOwnProviderId(): string | null {
  return useSessionStore(session => session.user?.providerId ?? null);
}

export function useIsProviderMode(): boolean {
  return useSessionStore(({isProviderMode, user}) => isProviderMode && Boolean(user?.providerId));
}
