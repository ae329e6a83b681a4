import CalendarEvents from 'react-native-calendar-events';
import {calendar} from './calendar';

jest.mock('react-native-calendar-events');

const EVENT = {
  title: 'تعمیر آبگرمکن',
  notes: 'طبقهٔ سوم',
  startsAt: Date.parse('2027-06-01T06:30Z'),
  endsAt: Date.parse('2027-06-01T07:30Z'),
};
const READ_ONLY_CALENDAR = {id: 'holidays', allowsModifications: false, isPrimary: true};
const SECONDARY_CALENDAR = {id: 'secondary', allowsModifications: true, isPrimary: false};
const PRIMARY_CALENDAR = {id: 'primary', allowsModifications: true, isPrimary: true};

function getSavedDetails() {
  return CalendarEvents.saveEvent.mock.lastCall[1];
}

beforeEach(() => {
  jest.clearAllMocks();
  CalendarEvents.findCalendars.mockResolvedValue([PRIMARY_CALENDAR]);
  CalendarEvents.saveCalendar.mockResolvedValue('local');
});

describe('calendar permission', () => {
  it.each([
    ['authorized', true],
    ['undetermined', false],
    ['denied', false],
  ])('answers hasPermission for the status %s with %s', async (status, expected) => {
    CalendarEvents.checkPermissions.mockResolvedValue(status);

    expect(await calendar.hasPermission()).toBe(expected);
  });

  it('reports an accepted prompt as granted', async () => {
    CalendarEvents.requestPermissions.mockResolvedValue('authorized');

    expect(await calendar.requestPermission()).toBe('granted');
  });

  it('reports a cancelled prompt as denied', async () => {
    CalendarEvents.requestPermissions.mockRejectedValue(new Error('Request was cancelled'));

    expect(await calendar.requestPermission()).toBe('denied');
  });
});

describe('saveEvent', () => {
  it('keeps the digit groups of a Persian title and note left to right', async () => {
    await calendar.saveEvent({...EVENT, title: 'تلفن 0912 345 6789', notes: 'منزل 8877 6655'});

    expect(CalendarEvents.saveEvent.mock.lastCall).toMatchObject([
      'تلفن \u20660912\u00a0345\u00a06789\u2069',
      {notes: 'منزل \u20668877\u00a06655\u2069', description: 'منزل \u20668877\u00a06655\u2069'},
    ]);
  });

  it('saves UTC times in the Tehran time zone, with the notes for both platforms', async () => {
    await calendar.saveEvent(EVENT);

    expect(CalendarEvents.saveEvent).toHaveBeenCalledWith('تعمیر آبگرمکن', {
      calendarId: 'primary',
      startDate: '2027-06-01T06:30:00.000Z',
      endDate: '2027-06-01T07:30:00.000Z',
      timeZone: 'Asia/Tehran',
      notes: 'طبقهٔ سوم',
      description: 'طبقهٔ سوم',
    });
  });

  it.each([
    ['the primary calendar', [SECONDARY_CALENDAR, PRIMARY_CALENDAR], 'primary'],
    [
      'a writable calendar over a read-only one',
      [READ_ONLY_CALENDAR, SECONDARY_CALENDAR],
      'secondary',
    ],
    ['a new local calendar when none is writable', [READ_ONLY_CALENDAR], 'local'],
  ])('selects %s', async (_label, calendars, expectedId) => {
    CalendarEvents.findCalendars.mockResolvedValue(calendars);

    await calendar.saveEvent(EVENT);

    expect(getSavedDetails().calendarId).toBe(expectedId);
  });

  it('updates an event that still exists', async () => {
    CalendarEvents.findEventById.mockResolvedValue({id: '7'});

    await calendar.saveEvent(EVENT, '7');

    expect(getSavedDetails().id).toBe('7');
  });

  it('creates a new event when the user has deleted the earlier one', async () => {
    CalendarEvents.findEventById.mockResolvedValue(null);

    await calendar.saveEvent(EVENT, '7');

    expect(getSavedDetails()).not.toHaveProperty('id');
  });
});

describe('removeEvent', () => {
  it('removes an event that exists', async () => {
    CalendarEvents.findEventById.mockResolvedValue({id: '7'});

    await calendar.removeEvent('7');

    expect(CalendarEvents.removeEvent).toHaveBeenCalledWith('7');
  });

  it('ignores an event that the user has deleted', async () => {
    CalendarEvents.findEventById.mockResolvedValue(null);

    await calendar.removeEvent('7');

    expect(CalendarEvents.removeEvent).not.toHaveBeenCalled();
  });
});
