import {
  HOUR_MS,
  OPEN_FOLLOW_UP_STATES,
  createFollowUpLink,
  getOtherParty,
  type FollowUp,
} from '@havali/domain';
import pLimit from 'p-limit';
import {i18n} from '../../i18n';
import type {CalendarService} from '../../services/device';
import {getCalendarLink, removeCalendarLink, setCalendarLink} from '../../store/followUpStore';
import {getOwnRole} from '../../store/sessionStore';
import {useSettingsStore} from '../../store/settingsStore';

// A follow-up has no end time, and a calendar event requires one.
const EVENT_DURATION_MS = HOUR_MS;

// Two overlapping writes for one follow-up would each create an event.
const runSerially = pLimit(1);

function serializeContact(followUp: FollowUp): string {
  const {name, phone} = getOtherParty(followUp, getOwnRole(followUp));
  return `${phone} ${name}`;
}

/** A closed app updates the event late, so its notes link to the current details. */
function describeNotes(followUp: FollowUp, phone: string): string {
  const t = i18n.getFixedT(useSettingsStore.getState().language);
  const details = `${phone}\n${followUp.note}`.trim();
  return `${details}\n\n${t('notifications.calendarHint')}\n${createFollowUpLink(followUp.id)}`;
}

async function writeEvent(calendar: CalendarService, followUp: FollowUp): Promise<void> {
  const {id, title, scheduledAt, revision} = followUp;
  const {name, phone} = getOtherParty(followUp, getOwnRole(followUp));
  const eventId = await calendar.saveEvent(
    {
      title: `${title} (${name})`,
      notes: describeNotes(followUp, phone),
      startsAt: scheduledAt,
      endsAt: scheduledAt + EVENT_DURATION_MS,
    },
    getCalendarLink(id)?.eventId,
  );
  setCalendarLink(id, {eventId, revision, contact: serializeContact(followUp)});
}

/** Adds the event, or updates it if it exists. Returns false when permission is refused. */
export async function addCalendarEvent(
  calendar: CalendarService,
  followUp: FollowUp,
): Promise<boolean> {
  const isGranted = (await calendar.requestPermission()) === 'granted';
  if (isGranted) {
    await runSerially(() => writeEvent(calendar, followUp));
  }
  return isGranted;
}

/** Makes a linked event match `followUp`, which is null when deleted. Never prompts. */
export function syncCalendarEvent(
  calendar: CalendarService,
  followUpId: string,
  followUp: FollowUp | null,
): Promise<void> {
  return runSerially(async () => {
    const link = getCalendarLink(followUpId);
    if (!link || !(await calendar.hasPermission())) {
      return;
    }
    if (!followUp || followUp.state === 'Cancelled' || followUp.state === 'Declined') {
      await calendar.removeEvent(link.eventId);
      removeCalendarLink(followUpId);
      return;
    }
    const hasNewContact =
      followUp.revision === link.revision && serializeContact(followUp) !== link.contact;
    if (followUp.revision > link.revision || hasNewContact) {
      await writeEvent(calendar, followUp);
    }
    // Done and Missed are final, and their events stay in the calendar as history.
    if (!OPEN_FOLLOW_UP_STATES.includes(followUp.state)) {
      removeCalendarLink(followUpId);
    }
  });
}
