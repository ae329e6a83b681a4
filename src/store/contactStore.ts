import {CLAIMED_CONTACT_EVENT_COUNT, type CallableInput, type ListingEntry} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore, itemListSchema} from './createPersistedStore';

const MAX_RECENT_PROVIDER_COUNT = 30;

export type QueuedContactEvent = CallableInput<'logContactEvent'>;

interface ContactState {
  /** Calls that the server has not acknowledged, oldest first. */
  outbox: QueuedContactEvent[];
  /** Calls stored as a guest, which the next account to sign in claims. */
  unclaimedEventIds: string[];
  /** Most recently called first. */
  recentProviders: ListingEntry[];
}

export const useContactStore = createPersistedStore<ContactState>(
  'contacts',
  {
    outbox: [],
    unclaimedEventIds: [],
    recentProviders: [],
  },
  {outbox: itemListSchema, unclaimedEventIds: z.array(z.string()), recentProviders: itemListSchema},
);

export function enqueueContactEvent(event: QueuedContactEvent, provider: ListingEntry): void {
  useContactStore.setState(({outbox, recentProviders}) => ({
    outbox: [...outbox, event],
    recentProviders: [provider, ...recentProviders.filter(({id}) => id !== provider.id)].slice(
      0,
      MAX_RECENT_PROVIDER_COUNT,
    ),
  }));
}

export function dequeueContactEvent(eventId: string): void {
  useContactStore.setState(({outbox}) => ({outbox: outbox.filter(({id}) => id !== eventId)}));
}

export function addUnclaimedEvent(eventId: string): void {
  useContactStore.setState(({unclaimedEventIds}) => ({
    unclaimedEventIds: [...new Set([...unclaimedEventIds, eventId])].slice(
      -CLAIMED_CONTACT_EVENT_COUNT.max,
    ),
  }));
}

export function removeUnclaimedEvents(eventIds: string[]): void {
  useContactStore.setState(({unclaimedEventIds}) => ({
    unclaimedEventIds: unclaimedEventIds.filter(id => !eventIds.includes(id)),
  }));
}

export function removeRecentProvider(providerId: string): void {
  useContactStore.setState(({recentProviders}) => ({
    recentProviders: recentProviders.filter(({id}) => id !== providerId),
  }));
}
