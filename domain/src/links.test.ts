import {convertToAppLink} from './links';

it.each([
  ['https://havali.example/provider/p1', 'havali://provider/p1'],
  ['https://havali.example/provider/p1?lang=en', 'havali://provider/p1?lang=en'],
  ['https://havali.example.test/provider/p1', 'https://havali.example.test/provider/p1'],
  ['havali://support', 'havali://support'],
])('convertToAppLink maps %s to %s', (url, expectedLink) => {
  expect(convertToAppLink(url, 'https://havali.example')).toBe(expectedLink);
});
