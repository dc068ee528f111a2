import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

type Respond = (response: ServerResponse) => void;

export function respondWith(status: number, body: unknown): Respond {
  return (response) => response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

/** An HTTP server on 127.0.0.1 that records each request. */
export class LoopbackServer {
  readonly requests: { method?: string; url?: string; headers: IncomingHttpHeaders; body: string }[] = [];
  respond: Respond = respondWith(500, '');

  private readonly server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    this.requests.push({ method, url, headers, body: await text(request) });
    this.respond(response);
  });

  get origin() {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  start() {
    return new Promise<void>((resolve) => this.server.listen(0, '127.0.0.1', resolve));
  }

  stop() {
    this.server.closeAllConnections();
    return new Promise((resolve) => this.server.close(resolve));
  }
}
