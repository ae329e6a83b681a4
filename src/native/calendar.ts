import {formatBidirectionalText, TEHRAN_TIME_ZONE} from '@havali/domain';
import {Platform} from 'react-native';
import CalendarEvents, {type CalendarOptions} from 'react-native-calendar-events';
import {displayName} from '../../app.json';
import type {CalendarService} from '../services/device';

const LOCAL_CALENDAR: CalendarOptions = {
  title: displayName,
  name: displayName,
  ownerAccount: displayName,
  source: {name: displayName, isLocalAccount: true},
  accessLevel: 'owner',
  entityType: 'event',
  color: 'green',
};

async function hasEvent(eventId: string): Promise<boolean> {
  return Boolean(await CalendarEvents.findEventById(eventId));
}

/** Without a calendarId, Android writes to calendar 1, which can be read-only or absent. */
async function getOrCreateCalendarId(): Promise<string> {
  const calendars = await CalendarEvents.findCalendars();
  const writableCalendars = calendars.filter(({allowsModifications}) => allowsModifications);
  if (writableCalendars.length === 0) {
    return CalendarEvents.saveCalendar(LOCAL_CALENDAR);
  }
  return (writableCalendars.find(({isPrimary}) => isPrimary) ?? writableCalendars[0]).id;
}

export const calendar: CalendarService = {
  async hasPermission() {
    return (await CalendarEvents.checkPermissions()) === 'authorized';
  },

  async requestPermission() {
    // Android rejects when the prompt is interrupted before the user answers.
    const status = await CalendarEvents.requestPermissions().catch(() => 'undetermined');
    if (status === 'authorized') {
      return 'granted';
    }
    if (status === 'undetermined') {
      return 'denied';
    }
    // iOS prompts once. Android reports a permanent denial only through checkPermissions.
    const isBlocked =
      Platform.OS === 'ios' || (await CalendarEvents.checkPermissions()) === 'restricted';
    return isBlocked ? 'blocked' : 'denied';
  },

  async saveEvent({title, notes, startsAt, endsAt}, eventId) {
    const isUpdate = eventId !== undefined && (await hasEvent(eventId));
    const target = isUpdate ? {id: eventId} : {calendarId: await getOrCreateCalendarId()};
    const formattedNotes = formatBidirectionalText(notes);
    return CalendarEvents.saveEvent(formatBidirectionalText(title), {
      ...target,
      startDate: new Date(startsAt).toISOString(),
      endDate: new Date(endsAt).toISOString(),
      timeZone: TEHRAN_TIME_ZONE,
      // iOS reads notes; Android reads description.
      notes: formattedNotes,
      description: formattedNotes,
    });
  },

  async removeEvent(eventId) {
    if (await hasEvent(eventId)) {
      await CalendarEvents.removeEvent(eventId);
    }
  },
};
