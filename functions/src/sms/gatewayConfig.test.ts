import {parseGatewayConfig} from './gatewayConfig';

const GATEWAY_URL = 'https://sms.example.test/send';
const form = {to: '{phone}', message: '{text}'};

describe('parseGatewayConfig', () => {
  it.each([
    [{form, method: 'SEND'}, 'request.method'],
    [{form, body: {}}, 'Unrecognized key: "body"'],
    [{form, json: form}, 'form and json exclude each other'],
    [{form, method: 'GET'}, 'GET takes no body'],
    [{form, url: 'https://{phone}.example.test'}, 'request.url'],
    [{form, headers: {'X-Text': '{text}'}}, 'request.headers cannot use {text}'],
    [{form: {to: '{mobile}'}}, 'request cannot use {mobile}'],
    [{form: {...form, code: '{parameters.code}'}}, 'request cannot use {parameters.code}'],
    [{form: {message: '{text}'}}, 'request must use {phone}'],
    [{form, templates: {signInCode: {method: 'GET'}}}, 'templates.signInCode: GET takes no body'],
    [{templates: {signinCode: {}}}, 'templates.signinCode names no message'],
    [
      {templates: {signInCode: {query: {token: '{parameters.token}'}}}},
      'templates.signInCode cannot use {parameters.token}',
    ],
  ])('rejects %j with "%s"', (settings, expectedMessage) => {
    expect(() => parseGatewayConfig(GATEWAY_URL, 'api-key', settings)).toThrow(expectedMessage);
  });

  it('rejects an apiKey with a line break without quoting it', () => {
    expect(() => parseGatewayConfig(GATEWAY_URL, 'api\nkey')).toThrow(
      new Error('apiKey must be printable ASCII'),
    );
  });
});
