import type {ReportedAlarm} from '@havali/domain';
import pLimit from 'p-limit';
import {useEffect, useState} from 'react';
import type {Services} from '../../services/createServices';
import {setReportedAlarms, useFollowUpStore} from '../../store/followUpStore';
import {useSessionStore, useUserId} from '../../store/sessionStore';
import {useAllUpcomingFollowUps} from '../followUps/useFollowUps';
import {useBackgroundSync} from '../useBackgroundSync';
import {useLocale} from '../useLocale';
import {useServices} from '../useServices';
import {runSerially} from './notificationQueue';
import {reconcileAlarms} from './reconcileAlarms';
import {useAreNotificationsEnabled, useNotificationAccess} from './useNotificationAccess';

// A report replaces the previous one, so two must not overtake each other.
const sendSerially = pLimit(1);

function sendAlarmReport({pushService}: Services, alarms: ReportedAlarm[]): Promise<void> {
  return sendSerially(async () => {
    if (JSON.stringify(alarms) !== JSON.stringify(useFollowUpStore.getState().reportedAlarms)) {
      // If the response is lost, the server may hold either report.
      setReportedAlarms(null);
      await pushService.reportAlarms(alarms);
      const isSignedIn = useSessionStore.getState().userId !== null;
      setReportedAlarms(isSignedIn ? alarms : null);
    }
  });
}

/** Reconciles the alarms at launch, on foreground and on every change, and reports what changed. */
export function useAlarmSync(): void {
  const {pushService, notifier, crashReporter} = useServices();
  const {language} = useLocale();
  const userId = useUserId();
  const followUps = useAllUpcomingFollowUps();
  const {data: access, dataUpdatedAt: accessCheckedAt} = useNotificationAccess();
  const isEnabled = useAreNotificationsEnabled();
  const [report, setReport] = useState<ReportedAlarm[]>();

  useEffect(() => {
    if (userId === null || !followUps || !access) {
      return undefined;
    }
    // Without permission an alarm would fire unseen, yet suppress the SMS.
    const areNotificationsEnabled = isEnabled && access.permission === 'granted';
    const user = {id: userId, language, areNotificationsEnabled};
    let isCurrent = true;
    runSerially(() => reconcileAlarms(pushService, followUps, user, Date.now()))
      .then(alarms => isCurrent && setReport(alarms))
      .catch(error => crashReporter.reportError(error));
    return () => {
      isCurrent = false;
      setReport(undefined);
    };
  }, [userId, followUps, language, isEnabled, access, accessCheckedAt, pushService, crashReporter]);

  // A reconciliation that overlaps sign-out would otherwise leave that user's alarms behind.
  useEffect(() => {
    if (userId === null) {
      runSerially(() => notifier.clearAll()).catch(error => crashReporter.reportError(error));
    }
  }, [userId, notifier, crashReporter]);

  useBackgroundSync(report, sendAlarmReport);
}
