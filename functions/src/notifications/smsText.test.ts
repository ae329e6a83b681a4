import {formatSmsText} from './smsText';

describe('formatSmsText', () => {
  it.each([
    ["before Tehran's midnight", '2027-01-09T20:29Z', '۱۹ دی ساعت ۲۳:۵۹'],
    ["at Tehran's midnight", '2027-01-09T20:30Z', '۲۰ دی ساعت ۰:۰۰'],
    ['before Nowruz', '2027-03-20T20:29Z', '۲۹ اسفند ساعت ۲۳:۵۹'],
    ['at Nowruz', '2027-03-20T20:30Z', '۱ فروردین ساعت ۰:۰۰'],
    ['in a leap Esfand', '2025-03-20T06:30Z', '۳۰ اسفند ساعت ۱۰:۰۰'],
    ['in summer', '2027-06-01T06:30Z', '۱۱ خرداد ساعت ۱۰:۰۰'],
  ])('gives the Jalali date and Tehran time %s', (_title, scheduledAt, expectedTime) => {
    const text = formatSmsText('followUpCancelled', Date.parse(scheduledAt), 'fa');

    expect(text).toBe(`حوالی: قرار ${expectedTime} لغو شد.`);
  });

  it('gives the Gregorian date and Tehran time in English', () => {
    const text = formatSmsText('followUpReminder', Date.parse('2027-01-09T21:00Z'), 'en');

    expect(text).toBe('Havali reminder: You have a job on 10 Jan at 0:30.');
  });

  it.each([
    'followUpRequested',
    'followUpConfirmed',
    'followUpDeclined',
    'followUpEdited',
    'followUpCancelled',
    'followUpReminder',
    'followUpNudge',
  ] as const)('fits the Persian %s text with the longest date in one segment', kind => {
    const text = formatSmsText(kind, Date.parse('2027-05-20T22:30+03:30'), 'fa');

    expect(text.length).toBeLessThanOrEqual(70);
  });
});
