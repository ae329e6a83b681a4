import {SECOND_MS} from '@havali/domain';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import {callFunction} from '../../services/api/callFunction';
import {signOutUser} from '../../services/api/sessionApi';
import {useIsOnline} from '../useIsOnline';
import {useServices} from '../useServices';

const ALARM_REPORT_TIMEOUT_MS = 5 * SECOND_MS;

/** Returns a mutation that ends the session; `useSessionSync` then erases the user's data. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const {firebase} = useServices();
  const isOnline = useIsOnline();
  return useMutation({
    async mutationFn() {
      if (isOnline) {
        // The report makes the server send reminders by SMS. Its failure must not prevent sign-out.
        const report = callFunction(firebase, 'reportAlarms', {alarms: []});
        await Promise.allSettled([pTimeout(report, {milliseconds: ALARM_REPORT_TIMEOUT_MS})]);
      }
      await signOutUser(firebase);
    },
  });
}
