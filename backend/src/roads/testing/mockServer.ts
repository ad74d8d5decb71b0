import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface MockServer {
  url: string;
  /** The path of each call so far. */
  calls: string[];
  close: () => void;
}

type Reply = [status: number, body: unknown];

export async function mockServer(
  answer: (url: URL, body: string) => Promise<Reply> | Reply
): Promise<MockServer> {
  const calls: string[] = [];
  const server = createServer(async (request, response) => {
    const url = new URL(request.url ?? '', 'http://localhost');
    calls.push(url.pathname);
    const [status, body] = await answer(url, await text(request));
    response
      .writeHead(status)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls,
    close: () => server.close().closeAllConnections(),
  };
}
