import express from 'express';
import {parseGatewayConfig} from '../../functions/src/sms/gatewayConfig';
import {createHttpSmsSender} from '../../functions/src/sms/httpSmsSender';
import {startLoopbackServer} from '../../test/support/loopbackServer';
import {createSmsRouter} from './smsRouter';

const FIRST_MESSAGE = {phone: '09120000001', text: 'First\nmessage', idempotencyKey: 'key-1'};
const SECOND_MESSAGE = {phone: '09120000002', text: 'Second message', idempotencyKey: 'key-2'};

/** Starts an inbox, sends `messages` to it in order and returns its URL. */
async function createInbox(messages) {
  const url = await startLoopbackServer(express().use(createSmsRouter()));
  const sender = createHttpSmsSender(() => parseGatewayConfig(url, 'api-key'));
  for (const message of messages) {
    await sender.send({...message, parameters: {}});
  }
  return url;
}

async function fetchMessages(url) {
  return (await fetch(url)).json();
}

beforeEach(() => {
  jest.spyOn(console, 'log').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

describe('the dev SMS inbox', () => {
  it('lists messages newest first', async () => {
    const url = await createInbox([FIRST_MESSAGE, SECOND_MESSAGE]);

    expect(await fetchMessages(url)).toEqual([
      {phone: '09120000002', text: 'Second message', sentAt: expect.any(Number)},
      {phone: '09120000001', text: 'First\nmessage', sentAt: expect.any(Number)},
    ]);
  });

  it('filters by phone', async () => {
    const url = await createInbox([FIRST_MESSAGE, SECOND_MESSAGE]);

    expect(await fetchMessages(`${url}?phone=09120000002`)).toMatchObject([
      {text: 'Second message'},
    ]);
  });

  it('keeps the first message of an idempotency key', async () => {
    const url = await createInbox([FIRST_MESSAGE, {...FIRST_MESSAGE, text: 'Retry'}]);

    expect(await fetchMessages(url)).toMatchObject([{text: 'First\nmessage'}]);
  });

  it('prints a message on one line', async () => {
    await createInbox([FIRST_MESSAGE]);

    expect(console.log.mock.calls).toEqual([['SMS to 09120000001: First message']]);
  });

  it('refuses a message with an invalid phone', async () => {
    await expect(createInbox([{...FIRST_MESSAGE, phone: '123'}])).rejects.toThrow(
      'HTTP status 400',
    );
  });
});
