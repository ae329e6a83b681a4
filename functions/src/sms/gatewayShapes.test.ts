import {text as readText} from 'node:stream/consumers';
import {startLoopbackServer} from '../../../test/support/loopbackServer';
import {createCodeMessage} from '../accounts/codeMessage';
import {parseGatewayConfig} from './gatewayConfig';
import {createHttpSmsSender} from './httpSmsSender';

const CODE_MESSAGE = createCodeMessage('09123456789', '012345', 'fa');
const SPECIAL_TEXT = 'سلام & to=1 + 100% "a" \\ {apiKey} $&\n#';
const TEXT_MESSAGE = {...CODE_MESSAGE, templateName: 'followUpReminder', text: SPECIAL_TEXT};

async function startGateway({path, ...settings}, responseBody) {
  const requests = [];
  const baseUrl = await startLoopbackServer(async (request, response) => {
    requests.push({url: request.url, headers: request.headers, body: await readText(request)});
    response.end(responseBody);
  });
  const config = parseGatewayConfig(baseUrl + path, 'a/b+c=', settings);
  return {requests, sender: createHttpSmsSender(() => config)};
}

describe('a gateway with the key in the path, a form body and a status in the response', () => {
  const SETTINGS = {
    path: '/v1/{apiKey}/send.json',
    form: {receptor: '{phone}', message: '{text}'},
    success: {jsonFields: {'return.status': 200}},
  };
  const ACCEPTED_BODY = '{"return": {"status": 200}}';

  it('receives the key as one path segment', async () => {
    const {sender, requests} = await startGateway(SETTINGS, ACCEPTED_BODY);

    await sender.send(CODE_MESSAGE);

    expect(requests[0].url).toBe('/v1/a%2Fb%2Bc%3D/send.json');
  });

  it('receives special characters unchanged', async () => {
    const {sender, requests} = await startGateway(SETTINGS, ACCEPTED_BODY);

    await sender.send(TEXT_MESSAGE);

    expect(requests[0].headers['content-type']).toMatch('application/x-www-form-urlencoded');
    expect(Object.fromEntries(new URLSearchParams(requests[0].body))).toEqual({
      receptor: '09123456789',
      message: SPECIAL_TEXT,
    });
  });

  it('refuses with another status in an HTTP 200 response', async () => {
    const {sender} = await startGateway(SETTINGS, '{"return": {"status": 418}}');

    await expect(sender.send(CODE_MESSAGE)).rejects.toMatchObject({
      name: 'SmsRefusedError',
      message: 'The SMS gateway responded with 418 in return.status; expected 200',
    });
  });

  it('leaves the outcome unknown when its response is not JSON', async () => {
    const {sender} = await startGateway(SETTINGS, '<html>09123456789');

    await expect(sender.send(CODE_MESSAGE)).rejects.toMatchObject({
      name: 'Error',
      message: 'The response body of the SMS gateway is not JSON',
    });
  });
});

describe('a gateway with a key header and registered templates', () => {
  const parameters = [{name: 'CODE', value: '{parameters.code}'}];
  const SETTINGS = {
    path: '/send',
    headers: {'X-API-Key': '{apiKey}'},
    json: {mobiles: ['+{internationalPhone}'], message: '{text}'},
    templates: {
      'signInCode.fa': {json: {mobile: '{phone}', templateId: 101, parameters}},
      signInCode: {json: {mobile: '{phone}', templateId: 102, parameters}},
    },
  };

  it.each([
    ['fa', 101],
    ['en', 102],
  ])('receives a code in language %s through template %i', async (language, templateId) => {
    const {sender, requests} = await startGateway(SETTINGS, '');

    await sender.send({...CODE_MESSAGE, language});

    expect(requests[0].headers['x-api-key']).toBe('a/b+c=');
    expect(JSON.parse(requests[0].body)).toEqual({
      mobile: '09123456789',
      templateId,
      parameters: [{name: 'CODE', value: '012345'}],
    });
  });

  it('receives a message without a registered template as unchanged text', async () => {
    const {sender, requests} = await startGateway(SETTINGS, '');

    await sender.send(TEXT_MESSAGE);

    expect(JSON.parse(requests[0].body)).toEqual({
      mobiles: ['+989123456789'],
      message: SPECIAL_TEXT,
    });
  });
});

describe('a gateway with a query string and a plain response', () => {
  const SETTINGS = {path: '/send', method: 'GET', query: {to: '{phone}', text: '{text}'}};

  it.each([{statuses: [202]}, {bodyPrefix: 'OK'}])('refuses unless %j holds', async success => {
    const {sender} = await startGateway({...SETTINGS, success}, 'ERROR');

    await expect(sender.send(CODE_MESSAGE)).rejects.toMatchObject({name: 'SmsRefusedError'});
  });
});
