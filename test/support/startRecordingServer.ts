import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export type RecordedRequest = Pick<IncomingMessage, 'method' | 'url' | 'headers'> & {
  body: string;
};
export type RecordingServer = Awaited<ReturnType<typeof startRecordingServer>>;

/** Starts an HTTP server on loopback that records every request before `respond` handles it. */
export async function startRecordingServer(
  respond: (request: RecordedRequest, response: ServerResponse) => unknown,
) {
  const requests: RecordedRequest[] = [];
  const server = createServer((incoming, response) => {
    text(incoming).then(
      (body) => {
        const request = {
          method: incoming.method,
          url: incoming.url,
          headers: incoming.headers,
          body,
        };
        requests.push(request);
        respond(request, response);
      },
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    async stop(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
