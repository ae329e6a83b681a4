import {createFollowUpNotification} from '@havali/domain';
import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {createSmsContent} from './smsTemplates';

function createNotification(kind, scheduledAt: string) {
  return createFollowUpNotification(
    kind,
    'provider',
    createFollowUpFixture({scheduledAt: Date.parse(scheduledAt)}),
  );
}

it.each([
  ["before Tehran's midnight", '2027-01-09T20:29Z', '۱۹ دی ساعت ۲۳:۵۹'],
  ["at Tehran's midnight", '2027-01-09T20:30Z', '۲۰ دی ساعت ۰:۰۰'],
  ['before Nowruz', '2027-03-20T20:29Z', '۲۹ اسفند ساعت ۲۳:۵۹'],
  ['at Nowruz', '2027-03-20T20:30Z', '۱ فروردین ساعت ۰:۰۰'],
  ['in a leap Esfand', '2025-03-20T06:30Z', '۳۰ اسفند ساعت ۱۰:۰۰'],
  ['in summer', '2027-06-01T06:30Z', '۱۱ خرداد ساعت ۱۰:۰۰'],
])('gives the Jalali date and Tehran time %s', (_title, scheduledAt, expectedTime) => {
  const {text} = createSmsContent(createNotification('followUpCancelled', scheduledAt), 'fa');

  expect(text).toBe(`حوالی: پشتیبانی قرار ${expectedTime} را لغو کرد.`);
});

it('returns the template and its parameters beside the text', () => {
  expect(
    createSmsContent(createNotification('followUpReminder', '2027-01-09T21:00Z'), 'en'),
  ).toEqual({
    templateName: 'followUpReminder',
    language: 'en',
    parameters: {date: '10 Jan', time: '0:30'},
    text: 'Havali reminder: You have a job on 10 Jan at 0:30.',
  });
});

it.each([
  ...[
    'followUpRequested',
    'followUpMoved',
    'followUpEdited',
    'followUpDone',
    'followUpProposed',
    'followUpProposalAccepted',
    'followUpSeriesEnded',
    'followUpReminder',
    'followUpNudge',
  ].map(kind => createNotification(kind, '2027-05-20T22:30+03:30')),
  {kind: 'profileChangeApproved'},
  {kind: 'supportReplied'},
])('fits the longest Persian $kind text in one segment', content => {
  expect(createSmsContent(content, 'fa').text.length).toBeLessThanOrEqual(70);
});
