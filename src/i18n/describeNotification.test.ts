import {createFollowUpNotification} from '@havali/domain';
import {createFollowUpFixture} from '../../test/support/followUpFixtures';
import {describeNotification} from './describeNotification';

it.each([
  ['2027-06-01T06:30Z', 'en', 'Tuesday 1 Jun at 10:00'],
  ['2027-01-09T20:45Z', 'en', 'Sunday 10 Jan at 0:15'],
  ['2025-03-20T20:29Z', 'fa', 'پنجشنبه ۳۰ اسفند، ساعت ۲۳:۵۹'],
  ['2025-03-20T20:30Z', 'fa', 'جمعه ۱ فروردین، ساعت ۰:۰۰'],
])('states %s in Tehran time in language %s', (instant, language, expectedTime) => {
  const followUp = createFollowUpFixture({title: 'Boiler', scheduledAt: Date.parse(instant)});
  const content = createFollowUpNotification('followUpReminder', 'customer', followUp);

  expect(describeNotification(content, language).text).toBe(`${expectedTime}\nBoiler`);
});
