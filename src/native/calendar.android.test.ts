import CalendarEvents from 'react-native-calendar-events';
import {calendar} from './calendar';

jest.mock('react-native-calendar-events');

it.each([
  ['a first denial', 'denied', 'denied'],
  ['a permanent denial', 'blocked', 'restricted'],
])('reports %s of calendar access as %s', async (_label, expected, checkedStatus) => {
  CalendarEvents.requestPermissions.mockResolvedValue('denied');
  CalendarEvents.checkPermissions.mockResolvedValue(checkedStatus);

  expect(await calendar.requestPermission()).toBe(expected);
});
