import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';

const openServers: Server[] = [];

afterEach(() => {
  for (const server of openServers.splice(0)) {
    server.close().closeAllConnections();
  }
});

/** Serves `handleRequest` on a free loopback port until the test ends, and returns the base URL. */
export async function startLoopbackServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  openServers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}
