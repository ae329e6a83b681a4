import {findTextDirection, formatBidirectionalText} from './direction';

it.each([
  ['سلام Sara', 'rtl'],
  ['۱۲ Sara سلام', 'ltr'],
  ['12 «سلام»', 'rtl'],
  ['۰۹۱۲', null],
  ['\u2067سارا\u2069, Vanak', 'ltr'],
  ['\u2067سارا \u2066Sara\u2069 کمالی\u2069, Vanak', 'ltr'],
])('finds the direction of %s as %s', (text, expectedDirection) => {
  expect(findTextDirection(text)).toBe(expectedDirection);
});

it.each([
  ['۰۹۱۲ ۳۴۵ ۶۷۸۹', '۰۹۱۲\u00a0۳۴۵\u00a0۶۷۸۹'],
  ['+98 912-345-6789', '+98\u00a0912-345-6789'],
  ['(021) 88776655', '(021)\u00a088776655'],
  ['6037-9911-2233-4455', '6037-9911-2233-4455'],
  ['٠٩١٢-٣٤٥٦٧٨٩', '٠٩١٢\u200e-٣٤٥٦٧٨٩\u200e'],
])('isolates %s in Persian text', (number, expectedNumber) => {
  expect(formatBidirectionalText(`شماره ${number} است`)).toBe(
    `شماره \u2066${expectedNumber}\u2069 است`,
  );
});

it.each(['ساعت ۱۰-۱۲', 'تلفن 09123456789', 'Call 0912 345 6789'])('leaves %s unchanged', text => {
  expect(formatBidirectionalText(text)).toBe(text);
});
