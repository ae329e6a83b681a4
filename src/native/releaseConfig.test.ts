import {parseReleaseConfig} from './releaseConfig';

const CONFIG = {
  firebase: {apiKey: 'api-key', appId: 'app-id', projectId: 'project-id'},
  mediaBaseUrl: 'https://media.example.test/havali',
  pagesUrl: 'https://example.test',
  bugsnagApiKey: '',
};

describe('parseReleaseConfig', () => {
  it('accepts a configuration without a Bugsnag key', () => {
    expect(parseReleaseConfig(CONFIG)).toEqual(CONFIG);
  });

  it('removes a trailing slash from mediaBaseUrl', () => {
    const config = parseReleaseConfig({...CONFIG, mediaBaseUrl: 'https://media.example.test/'});

    expect(config.mediaBaseUrl).toBe('https://media.example.test');
  });

  it.each([
    [{pagesUrl: ''}, 'pagesUrl must be an https:// URL'],
    [{mediaBaseUrl: ''}, 'mediaBaseUrl must be an https:// URL'],
    [{pagesUrl: 'http://example.test'}, 'pagesUrl must be an https:// URL'],
    [{bugsnagApiKey: 'abc'}, 'bugsnagApiKey must be empty or 32 hexadecimal digits'],
    [
      {firebase: {apiKey: ' ', appId: 'app-id'}},
      'firebase.apiKey must be set; firebase.projectId must be set',
    ],
  ])('rejects %j with "%s"', (overrides, expectedMessage) => {
    expect(() => parseReleaseConfig({...CONFIG, ...overrides})).toThrow(
      `Invalid release.config.json: ${expectedMessage}`,
    );
  });
});
