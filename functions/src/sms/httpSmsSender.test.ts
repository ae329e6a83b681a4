import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {startLoopbackServer} from '../../../test/support/loopbackServer';
import {parseGatewayConfig} from './gatewayConfig';
import {createHttpSmsSender} from './httpSmsSender';

const MESSAGE = {
  phone: '09123456789',
  text: 'کد ورود\nCode: 123456',
  parameters: {},
  idempotencyKey: 'key-1',
};

async function createSender(handleRequest, timeoutMs?) {
  const baseUrl = await startLoopbackServer(handleRequest);
  return createHttpSmsSender(() => parseGatewayConfig(`${baseUrl}/send`, 'api-key'), timeoutMs);
}

describe('createHttpSmsSender', () => {
  it('posts the message with the API key and the idempotency key', async () => {
    const requests = [];
    const sender = await createSender(async (request, response) => {
      const {method, url, headers} = request;
      requests.push({method, url, headers, body: await json(request)});
      response.writeHead(202).end();
    });

    await sender.send(MESSAGE);

    expect(requests).toMatchObject([
      {
        method: 'POST',
        url: '/send',
        headers: {
          authorization: 'Bearer api-key',
          'content-type': 'application/json',
          'idempotency-key': 'key-1',
        },
        body: {phone: '09123456789', text: 'کد ورود\nCode: 123456'},
      },
    ]);
  });

  it.each([401, 429, 500])(
    'rejects on status %i without quoting the response body',
    async status => {
      const sender = await createSender((request, response) =>
        request.pipe(response.writeHead(status)),
      );

      await expect(sender.send(MESSAGE)).rejects.toThrow(
        new Error(`The SMS gateway responded with HTTP status ${status}`),
      );
    },
  );

  it.each([
    [503, 'SmsRefusedError'],
    [504, 'Error'],
  ])('reports status %i as %s', async (status, name) => {
    const sender = await createSender((_, response) => response.writeHead(status).end());

    await expect(sender.send(MESSAGE)).rejects.toMatchObject({name});
  });

  it('reports a stopped gateway as a refusal', async () => {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const config = parseGatewayConfig(`http://127.0.0.1:${server.address().port}`, 'api-key');
    await once(server.close(), 'close');

    await expect(createHttpSmsSender(() => config).send(MESSAGE)).rejects.toMatchObject({
      name: 'SmsRefusedError',
    });
  });

  it('does not follow a redirect', async () => {
    const sender = await createSender((_, response) =>
      response.writeHead(307, {Location: '/other'}).end(),
    );

    await expect(sender.send(MESSAGE)).rejects.toThrow('HTTP status 307');
  });

  it('rejects when the gateway drops the connection', async () => {
    const sender = await createSender(request => request.socket.destroy());

    await expect(sender.send(MESSAGE)).rejects.toThrow('fetch failed');
  });

  it('times out when the gateway never responds', async () => {
    const sender = await createSender(() => {}, 50);

    await expect(sender.send(MESSAGE)).rejects.toMatchObject({name: 'TimeoutError'});
  });

  it('times out when the response body stalls', async () => {
    const sender = await createSender((_, response) => response.writeHead(200).write('{'), 200);

    await expect(sender.send(MESSAGE)).rejects.toMatchObject({name: 'TimeoutError'});
  });

  it('reads no configuration before the first send', () => {
    const getConfig = jest.fn();

    createHttpSmsSender(getConfig);

    expect(getConfig).not.toHaveBeenCalled();
  });
});
