import {parseLink} from './parseLink';

it.each([
  ['havali://', null],
  ['havali://provider/abc-1', {name: 'ProviderPage', params: {providerId: 'abc-1'}}],
  ['havali://provider/abc-1/', {name: 'ProviderPage', params: {providerId: 'abc-1'}}],
  ['havali://provider/abc-1?phone=1', {name: 'ProviderPage', params: {providerId: 'abc-1'}}],
  ['havali://follow-up/abc-1', {name: 'FollowUpDetail', params: {followUpId: 'abc-1'}}],
  ['havali://support', {name: 'SupportChat'}],
  ['havali://provider', {name: 'InvalidLink'}],
  ['havali://provider/a%2Fb', {name: 'InvalidLink'}],
  ['havali://unknown', {name: 'InvalidLink'}],
])('parses %s', (url, expectedRoute) => {
  expect(parseLink(url)).toEqual(expectedRoute);
});
