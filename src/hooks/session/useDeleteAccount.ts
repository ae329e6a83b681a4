import {useEffect} from 'react';
import {useSessionStore, useUserId} from '../../store/sessionStore';
import {updateSettings, useSettingsStore} from '../../store/settingsStore';
import {endSession} from '../../sync/account/session';
import {useCallable, type CallableMutation} from '../useCallable';
import {useLocale} from '../useLocale';
import {useSync} from '../useSync';
import {useToast} from '../useToast';

/**
 * The session ends on the response or when `startSessionSync` finds the user document missing,
 * whichever is first. The confirmation follows that event, so a lost response changes nothing.
 */
export function useDeleteAccount(): CallableMutation<'deleteAccount'> {
  const sync = useSync();
  const {t} = useLocale();
  const toast = useToast();
  const userId = useUserId();
  const deletion = useCallable('deleteAccount', {onSuccess: () => endSession(sync, userId)});

  const isRequested = !deletion.isIdle;
  useEffect(
    () =>
      useSessionStore.subscribe((session, previousSession) => {
        const isRevoked = useSettingsStore.getState().signOutReason === 'phoneChanged';
        if (isRequested && !isRevoked && session.userId !== previousSession.userId) {
          updateSettings({signOutReason: 'requested'});
          toast.showSuccess(t('deleteAccount.deleted'));
        }
      }),
    [isRequested, t, toast],
  );
  return deletion;
}
