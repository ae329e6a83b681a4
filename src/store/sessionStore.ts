import type {User} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

interface Session {
  /** Stored, so that a signed-in user's screens render before Firebase restores the session. */
  userId: string | null;
  /** The last known user document; null for a guest, and until it first arrives. */
  user: User | null;
  isProviderMode: boolean;
  areNotificationsEnabled: boolean;
}

export const useSessionStore = createPersistedStore<Session>(
  'session',
  {
    userId: null,
    user: null,
    isProviderMode: false,
    areNotificationsEnabled: true,
  },
  {
    userId: z.string().nullable(),
    user: z.object({id: z.string(), savedProviderIds: z.array(z.string())}).nullable(),
    isProviderMode: z.boolean(),
    areNotificationsEnabled: z.boolean(),
  },
);

export function updateSession(session: Partial<Session>): void {
  useSessionStore.setState(session);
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
