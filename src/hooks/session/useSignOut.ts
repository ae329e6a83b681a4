import {SECOND_MS} from '@havali/domain';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import {callFunction} from '../../services/api/callFunction';
import {getUserId} from '../../store/sessionStore';
import {endSession} from '../../sync/account/session';
import {useIsOnline} from '../useIsOnline';
import {useSync} from '../useSync';

const ALARM_REPORT_TIMEOUT_MS = 5 * SECOND_MS;

/** Returns a mutation that ends the session and erases the user's data. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const sync = useSync();
  const isOnline = useIsOnline();
  return useMutation({
    async mutationFn() {
      if (isOnline) {
        // The report makes the server send reminders by SMS. Its failure must not prevent sign-out.
        const report = callFunction(sync.services.firebase, 'reportAlarms', {alarms: []});
        await Promise.allSettled([pTimeout(report, {milliseconds: ALARM_REPORT_TIMEOUT_MS})]);
      }
      await endSession(sync, getUserId());
    },
  });
}
