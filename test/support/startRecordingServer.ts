import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { listenOnLoopback, LOOPBACK_ADDRESS } from '../../dev/loopback';

type RecordedRequest = Pick<IncomingMessage, 'method' | 'url' | 'headers'> & {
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
  const port = await listenOnLoopback(server);

  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    requests,
    async stop(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
