import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

const MAX_RECORDED_ID_COUNT = 300;

const calendarLinkSchema = z.object({
  eventId: z.string(),
  /** The follow-up revision that the event shows. */
  revision: z.int(),
  /** The name and number that the event shows, which change without a new `revision`. */
  contact: z.string().optional(),
});

type CalendarLink = z.output<typeof calendarLinkSchema>;

const followUpStateSchema = z.object({
  /** By follow-up id. An event id is valid on one phone only, so the server does not store it. */
  calendarLinks: z.record(z.string(), calendarLinkSchema),
  shownNotificationIds: z.array(z.string()),
});

/** Outlives sign-out, because a link is needed until its event is removed. */
export const useFollowUpStore = createPersistedStore('followUps', followUpStateSchema, {
  calendarLinks: {},
  shownNotificationIds: [],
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

export function addShownNotificationId(notificationId: string): void {
  useFollowUpStore.setState(({shownNotificationIds}) => ({
    shownNotificationIds: [...shownNotificationIds, notificationId].slice(-MAX_RECORDED_ID_COUNT),
  }));
}
