import {getErrorCode, type NotificationCheck} from '@havali/domain';
import {recordServerTime} from '../clockSync';
import type {SyncContext} from '../syncContext';

/** Returns null when the server gives no answer. */
export async function requestCheck(
  {services, reportError}: SyncContext,
  linkedFollowUpIds: string[],
): Promise<NotificationCheck | null> {
  const requestedAt = Date.now();
  try {
    const check = await services.pushService.checkNotifications(linkedFollowUpIds);
    recordServerTime(check.serverTime, requestedAt);
    return check;
  } catch (error) {
    if (getErrorCode(error) !== 'unreachable') {
      reportError(error);
    }
    return null;
  }
}
