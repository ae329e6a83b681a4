import type {ListingEntry, SavedListChange} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore, itemListSchema} from './createPersistedStore';

interface SavedState {
  /** Edits not yet merged into an account, oldest first. For a guest this is the whole list. */
  changes: SavedListChange[];
  /** The cards as they were when saved, which keep the providers callable offline. */
  entries: ListingEntry[];
}

export const useSavedStore = createPersistedStore<SavedState>(
  'saved',
  {changes: [], entries: []},
  {
    changes: z.array(z.object({providerId: z.string(), isSaved: z.boolean()})),
    entries: itemListSchema,
  },
);

function recordChange(providerId: string, savedEntry: ListingEntry | null): void {
  useSavedStore.setState(({changes, entries}) => {
    const otherChanges = changes.filter(change => change.providerId !== providerId);
    const otherEntries = entries.filter(({id}) => id !== providerId);
    return {
      changes: [...otherChanges, {providerId, isSaved: savedEntry !== null}],
      entries: savedEntry ? [...otherEntries, savedEntry] : otherEntries,
    };
  });
}

export function addSavedProvider(entry: ListingEntry): void {
  recordChange(entry.id, entry);
}

export function removeSavedProvider(providerId: string): void {
  recordChange(providerId, null);
}

export function removeCommittedChanges(committedChanges: SavedListChange[]): void {
  useSavedStore.setState(({changes}) => ({
    changes: changes.filter(change => !committedChanges.includes(change)),
  }));
}
