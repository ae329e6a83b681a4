import {useEffect} from 'react';
import {signOutUser} from '../../services/api/sessionApi';
import {useSessionStore, useUserId} from '../../store/sessionStore';
import {useCallable, type CallableMutation} from '../useCallable';
import {useLocale} from '../useLocale';
import {useServices} from '../useServices';
import {useToast} from '../useToast';

/**
 * The session ends on the response or when `useSessionSync` finds the user document missing,
 * whichever is first. The confirmation follows that event, so a lost response changes nothing.
 */
export function useDeleteAccount(): CallableMutation<'deleteAccount'> {
  const {firebase} = useServices();
  const {t} = useLocale();
  const toast = useToast();
  const userId = useUserId();
  const deletion = useCallable('deleteAccount', {
    async onSuccess() {
      // Another user may have signed in before a slow response.
      if (useSessionStore.getState().userId === userId) {
        await signOutUser(firebase);
      }
    },
  });

  const isRequested = !deletion.isIdle;
  useEffect(
    () =>
      useSessionStore.subscribe((session, previousSession) => {
        if (isRequested && session.userId !== previousSession.userId) {
          toast.showSuccess(t('deleteAccount.deleted'));
        }
      }),
    [isRequested, t, toast],
  );
  return deletion;
}
