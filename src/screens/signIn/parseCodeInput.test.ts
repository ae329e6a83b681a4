import {parseCodeInput} from './parseCodeInput';

it.each([
  ['a typed digit', '12', '123', '123'],
  ['a deleted digit', '123', '12', '12'],
  ['a letter', '12', '12a', '12'],
  ['a seventh digit', '123456', '1234567', '123456'],
  ['Persian digits', '', '۱۲۳۴۵۶', '123456'],
  ['a code with spaces', '', ' 123 456 ', '123456'],
  ['a code pasted after typed digits', '98', '98123456', '123456'],
  ['a whole SMS', '', 'کد ورود به حوالی\nCode: 123456\nاین کد را به کسی ندهید.', '123456'],
])('parses %s', (_description, previousCode, text, expectedCode) => {
  expect(parseCodeInput(previousCode, text)).toBe(expectedCode);
});
