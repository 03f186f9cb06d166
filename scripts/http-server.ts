import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface HttpServer {
  url: string;
  close: () => void;
}

/** A `port` of 0 takes a free one. */
export async function startHttpServer(
  listener: RequestListener,
  host = '127.0.0.1',
  port = 0,
): Promise<HttpServer> {
  const server = createServer(listener).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
