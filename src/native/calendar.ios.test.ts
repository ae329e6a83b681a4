import CalendarEvents from 'react-native-calendar-events';
import {calendar} from './calendar';

jest.mock('react-native-calendar-events');

it('reports the first denial of calendar access as blocked', async () => {
  CalendarEvents.requestPermissions.mockResolvedValue('denied');

  expect(await calendar.requestPermission()).toBe('blocked');
});
