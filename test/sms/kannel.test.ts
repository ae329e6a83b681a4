import {readFileSync} from 'node:fs';
import {createCodeMessage} from '../../functions/src/accounts/codeMessage';
import {createSmsContent} from '../../functions/src/notifications/smsTemplates';
import {parseGatewayConfig} from '../../functions/src/sms/gatewayConfig';
import {createHttpSmsSender} from '../../functions/src/sms/httpSmsSender';
import {KANNEL_PORTS, startKannel, stopKannel} from './kannel';

/** Uses the Kannel example of the operator's manual as written. */
function createSender(apiKey = 'test&key') {
  const manual = readFileSync('docs/sms-gateway.md', 'utf8');
  const [, settings] = manual.match(/### Kannel.*?SMS_GATEWAY_REQUEST='(.*?)'/s);
  const url = `http://127.0.0.1:${KANNEL_PORTS.sendSms}/cgi-bin/sendsms`;
  return createHttpSmsSender(() => parseGatewayConfig(url, apiKey, JSON.parse(settings)));
}

let kannel;

beforeAll(async () => {
  kannel = await startKannel();
});

afterAll(stopKannel);

it('delivers a Persian sign-in code', async () => {
  await createSender().send(createCodeMessage('09120000001', '482913', 'fa'));

  expect(await kannel.receiveText('09120000001')).toBe(
    'کد ورود به حوالی\nCode: 482913\nاین کد را به کسی ندهید.',
  );
});

it('delivers a Persian reminder', async () => {
  const followUp = {scheduledAt: Date.parse('2027-01-12T06:30Z')};
  const content = createSmsContent({kind: 'followUpReminder', followUp}, 'fa');

  await createSender().send({...content, phone: '09120000002', idempotencyKey: 'key-1'});

  expect(await kannel.receiveText('09120000002')).toBe(content.text);
});

it('reports a wrong password as a refusal', async () => {
  const result = createSender('wrong-key').send(createCodeMessage('09120000003', '482913', 'fa'));

  await expect(result).rejects.toMatchObject({name: 'SmsRefusedError'});
});

it.each(Object.entries(KANNEL_PORTS))('binds the %s port to loopback', (_, port) => {
  // Addresses are little-endian hexadecimal, and state 0A is LISTEN.
  const expectedSocket = `0100007F:${port.toString(16).toUpperCase()} 00000000:0000 0A`;

  expect(readFileSync('/proc/net/tcp', 'utf8')).toContain(expectedSocket);
});
