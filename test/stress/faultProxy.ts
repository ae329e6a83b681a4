import {once} from 'node:events';
import {
  createServer,
  request as createRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import {DEV_HOST} from '../../dev/ports';

export const FAULTS = ['refused', 'stalled', 'cutAfterCommit', 'html403'] as const;

type Fault = (typeof FAULTS)[number];

const FORBIDDEN_PAGE = '<!DOCTYPE html><title>Error 403 (Forbidden)</title>';

const openProxies: FaultProxy[] = [];

afterEach(() => openProxies.splice(0).forEach(proxy => proxy.stopListening()));

/** An HTTP proxy between two loopback ports. */
export class FaultProxy {
  port = 0;
  private fault: Fault | null = null;
  private readonly server = createServer((request, response) =>
    this.handleRequest(request, response),
  );
  /** The responses that are still being relayed from the target. */
  private readonly relayedResponses = new Set<ServerResponse>();

  constructor(private readonly targetPort: number) {
    openProxies.push(this);
  }

  /** Forwards new requests. A stalled connection stays stalled, as it does behind a filter. */
  async startForwarding() {
    this.fault = null;
    if (!this.server.listening) {
      await once(this.server.listen(this.port, DEV_HOST), 'listening');
      this.port = this.server.address().port;
    }
  }

  /** Applies to open connections too, such as Firestore's long polls. */
  injectFault(fault: Fault) {
    this.fault = fault;
    this.relayedResponses.clear();
    if (fault === 'refused') {
      this.stopListening();
    } else if (fault !== 'stalled') {
      this.server.closeAllConnections();
    }
  }

  stopListening() {
    this.server.close().closeAllConnections();
  }

  private handleRequest(request: IncomingMessage, response: ServerResponse) {
    switch (this.fault) {
      case 'stalled':
        break;
      case 'html403':
        response.writeHead(403, {'Content-Type': 'text/html'}).end(FORBIDDEN_PAGE);
        break;
      case 'cutAfterCommit':
        this.forwardRequest(request, response, () => response.destroy());
        break;
      default:
        this.relayResponse(request, response);
    }
  }

  private relayResponse(request: IncomingMessage, response: ServerResponse) {
    this.relayedResponses.add(response);
    this.forwardRequest(request, response, ({statusCode, headers}, body) => {
      if (this.relayedResponses.delete(response)) {
        response.writeHead(statusCode, headers).end(body);
      }
    });
  }

  /** Calls `onAnswer` once the target has sent its whole response. */
  private forwardRequest(
    request: IncomingMessage,
    response: ServerResponse,
    onAnswer: (answer: IncomingMessage, body: Buffer) => void,
  ) {
    const {method, url: path, headers} = request;
    const upstream = createRequest({
      host: DEV_HOST,
      port: this.targetPort,
      agent: false,
      method,
      path,
      headers,
    });
    response.on('close', () => upstream.destroy());
    upstream.on('error', () => response.destroy());
    upstream.on('response', answer => {
      const chunks: Buffer[] = [];
      answer.on('data', chunk => chunks.push(chunk));
      answer.on('end', () => onAnswer(answer, Buffer.concat(chunks)));
    });
    request.pipe(upstream);
  }
}
