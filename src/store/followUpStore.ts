import type {ReportedAlarm} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

const MAX_RECORDED_ID_COUNT = 300;

const calendarLinkSchema = z.object({
  eventId: z.string(),
  /** The follow-up revision that the event shows. */
  revision: z.int(),
});

type CalendarLink = z.output<typeof calendarLinkSchema>;

const followUpStateSchema = z.object({
  /** By follow-up id. An event id is valid on one phone only, so the server does not store it. */
  calendarLinks: z.record(z.string(), calendarLinkSchema),
  /** Alarms that were set and not cancelled. One that the system no longer lists has fired. */
  scheduledAlarmIds: z.array(z.string()),
  shownNotificationIds: z.array(z.string()),
  /** The last queued report; null when there is none. */
  reportedAlarms: z.array(z.object({followUpId: z.string(), revision: z.int()})).nullable(),
});

type IdListName = 'scheduledAlarmIds' | 'shownNotificationIds';

export const useFollowUpStore = createPersistedStore('followUps', followUpStateSchema, {
  calendarLinks: {},
  scheduledAlarmIds: [],
  shownNotificationIds: [],
  reportedAlarms: null,
});

export function getCalendarLink(followUpId: string): CalendarLink | undefined {
  return useFollowUpStore.getState().calendarLinks[followUpId];
}

export function setCalendarLink(followUpId: string, link: CalendarLink): void {
  useFollowUpStore.setState(({calendarLinks}) => ({
    calendarLinks: {...calendarLinks, [followUpId]: link},
  }));
}

export function removeCalendarLink(followUpId: string): void {
  const {[followUpId]: removedLink, ...calendarLinks} = useFollowUpStore.getState().calendarLinks;
  useFollowUpStore.setState({calendarLinks});
}

function appendId(listName: IdListName, id: string): void {
  const ids = useFollowUpStore.getState()[listName];
  if (!ids.includes(id)) {
    useFollowUpStore.setState({[listName]: [...ids, id].slice(-MAX_RECORDED_ID_COUNT)});
  }
}

export function addShownNotificationId(notificationId: string): void {
  appendId('shownNotificationIds', notificationId);
}

export function addScheduledAlarmId(alarmId: string): void {
  appendId('scheduledAlarmIds', alarmId);
}

export function removeScheduledAlarmId(alarmId: string): void {
  useFollowUpStore.setState(({scheduledAlarmIds}) => ({
    scheduledAlarmIds: scheduledAlarmIds.filter(id => id !== alarmId),
  }));
}

export function setReportedAlarms(reportedAlarms: ReportedAlarm[] | null): void {
  useFollowUpStore.setState({reportedAlarms});
}
