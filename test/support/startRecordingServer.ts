import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { listenOnLoopback, LOOPBACK_ADDRESS } from '../../dev/loopback';

type RecordedRequest = Pick<IncomingMessage, 'method' | 'url' | 'headers'> & {
  body: string;
};
export type RecordingServer = Awaited<ReturnType<typeof startRecordingServer>>;

/** Starts an HTTP server on loopback that records every request before `sendResponse` handles it. */
export async function startRecordingServer(
  sendResponse: (request: RecordedRequest, response: ServerResponse) => unknown,
) {
  const requests: RecordedRequest[] = [];
  const server = createServer((incomingMessage, response) => {
    text(incomingMessage).then(
      (body) => {
        const request = {
          method: incomingMessage.method,
          url: incomingMessage.url,
          headers: incomingMessage.headers,
          body,
        };
        requests.push(request);
        sendResponse(request, response);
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
