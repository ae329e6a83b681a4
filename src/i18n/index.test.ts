import {i18n} from '.';

it.each([
  ['سارا', '\u2067سارا\u2069 is no longer blocked'],
  ['Sara', 'Sara is no longer blocked'],
])('keeps an English sentence that starts with %s left to right', (name, expectedText) => {
  expect(i18n.t('blockedCustomers.unblocked', {name, lng: 'en'})).toBe(expectedText);
});
