import {Platform} from 'react-native';
import {createDirectionsUrl, createSmsUrl} from './externalUrls';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', {lat: 35.7, lng: 51.4}, 'geo:35.7,51.4?q=35.7,51.4'],
  ['android', null, 'geo:0,0?q=%D9%88%D9%86%DA%A9%20%238'],
  ['ios', {lat: 35.7, lng: 51.4}, 'https://maps.apple.com/?daddr=35.7,51.4'],
  ['ios', null, 'https://maps.apple.com/?daddr=%D9%88%D9%86%DA%A9%20%238'],
])('on %s, directions to the position %j open %s', (platform, position, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createDirectionsUrl({text: 'ونک #8', position})).toBe(expectedUrl);
});

it.each([
  ['android', 'sms:09121234567?body=A%20%26%20B'],
  ['ios', 'sms:09121234567&body=A%20%26%20B'],
])('on %s, an SMS draft opens %s', (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createSmsUrl('09121234567', 'A & B')).toBe(expectedUrl);
});
