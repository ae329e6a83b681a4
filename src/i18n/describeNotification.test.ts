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

  expect(describeNotification(content, language).body).toBe(`${expectedTime}\nBoiler`);
});

it('names both times of a move', () => {
  const content = {
    ...createFollowUpNotification(
      'followUpMoved',
      'provider',
      createFollowUpFixture({title: 'Boiler'}),
    ),
    previous: createFollowUpFixture({scheduledAt: Date.parse('2027-01-12T16:00+03:30')}),
  };

  expect(describeNotification(content, 'en').body).toBe(
    'Now: Sunday 10 Jan at 10:00\nWas: Tuesday 12 Jan at 16:00\nBoiler',
  );
});

it.each([
  ['customer', 'The customer cancelled a job'],
  ['provider', 'The specialist cancelled your job'],
  ['system', 'Havali support cancelled your job'],
])('names the actor %s of a cancellation', (actor, expectedTitle) => {
  const content = createFollowUpNotification(
    'followUpCancelled',
    'provider',
    createFollowUpFixture(),
  );

  expect(describeNotification({...content, actor}, 'en').title).toBe(expectedTitle);
});

it('names who ended a series, and its first cancelled visit', () => {
  const followUp = createFollowUpFixture({title: 'Piano'});
  const content = createFollowUpNotification('followUpSeriesEnded', 'customer', followUp);

  expect(describeNotification({...content, actor: 'provider'}, 'en')).toEqual({
    title: 'The specialist ended a repeating job',
    body: 'Cancelled from: Sunday 10 Jan at 10:00\nPiano',
  });
});

it.each([
  ['profileChangeApproved', 'Your page now has your new details.'],
  ['reviewEdited', 'Read it again and reply from your dashboard.'],
])('describes %s without assuming a live page or a reply', (kind, expectedBody) => {
  expect(describeNotification({kind}, 'en').body).toBe(expectedBody);
});
