import type {SavedListChange} from '@havali/domain';
import {useMemo} from 'react';
import {commitSavedListChanges} from '../../services/api/savedProvidersApi';
import type {Services} from '../../services/createServices';
import {removeCommittedChanges, useSavedStore} from '../../store/savedStore';
import {updateSession, useSessionStore, useUserId} from '../../store/sessionStore';
import {useBackgroundSync} from '../useBackgroundSync';

interface PendingCommit {
  userId: string;
  changes: SavedListChange[];
}

async function commitChanges(
  {firebase}: Services,
  {userId, changes}: PendingCommit,
): Promise<void> {
  const savedProviderIds = await commitSavedListChanges(firebase, userId, changes);
  const {user} = useSessionStore.getState();
  // The listener reports the commit slightly later; without this the list would briefly revert.
  if (user?.id === userId) {
    updateSession({user: {...user, savedProviderIds}});
  }
  removeCommittedChanges(changes);
}

/** Merges edits made offline or as a guest into the account's saved list. */
export function useSavedProviderSync(): void {
  const userId = useUserId();
  const changes = useSavedStore(state => state.changes);
  const pendingCommit = useMemo(
    () => (userId !== null && changes.length > 0 ? {userId, changes} : undefined),
    [userId, changes],
  );
  useBackgroundSync(pendingCommit, commitChanges);
}
