import {getLatestScheduleTime, type FollowUp, type ReportedAlarm} from '@havali/domain';
import type {DocumentReference} from 'firebase-admin/firestore';
import {defineUserCallable} from '../core/callable';
import {getCollection} from '../core/collections';
import {computeKeyedHash, type Context} from '../core/context';

/** Holds no user id, so that account deletion has nothing to remove. */
interface AlarmReport {
  alarms: ReportedAlarm[];
  /** A Firestore TTL policy deletes the document after this time. */
  expiresAt: Date;
}

function getAlarmReport(context: Context, userId: string): DocumentReference<AlarmReport> {
  const reportId = computeKeyedHash(context, 'alarmReport', userId);
  return getCollection<AlarmReport>(context.firestore, 'alarmReports').doc(reportId);
}

export async function hasReportedAlarm(
  context: Context,
  userId: string,
  {id, revision}: Pick<FollowUp, 'id' | 'revision'>,
): Promise<boolean> {
  const alarms = (await getAlarmReport(context, userId).get()).data()?.alarms ?? [];
  return alarms.some(alarm => alarm.followUpId === id && alarm.revision === revision);
}

export const reportAlarms = defineUserCallable('reportAlarms', async (context, user, {alarms}) => {
  const expiresAt = new Date(getLatestScheduleTime(context.clock.now()));
  await getAlarmReport(context, user.id).set({alarms, expiresAt});
});
