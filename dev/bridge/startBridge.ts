import { randomUUID } from 'node:crypto';
import http from 'node:http';
import { equalBytes } from '@noble/ciphers/utils.js';
import { WebSocketServer } from 'ws';
import { encodeUtf8 } from '../../src/utils/encoding';
import { closeServer, listenOnLoopback, LOOPBACK_ADDRESS } from '../loopback';
import type { SocketAdapters } from './bridgeProtocol';
import type { BridgeContext } from './serveSocket';
import { serveSocket } from './serveSocket';

export interface BridgeOptions {
  allowedOrigins: string[];
  sockets: SocketAdapters;
}

/** Gives a browser page TCP, UDP and WebSocket headers. The returned `url` includes the token. */
export async function startBridge({ allowedOrigins, sockets }: BridgeOptions) {
  const authorizedPath = `/?token=${randomUUID()}`;
  const context: BridgeContext = { sockets, pendingStreamsById: new Map() };
  const webSocketServer = new WebSocketServer({ noServer: true });
  const server = http.createServer((_request, response) => response.writeHead(426).end());

  function isAuthorized({ headers: { origin = '' }, url = '' }: http.IncomingMessage): boolean {
    return (
      allowedOrigins.includes(origin) && equalBytes(encodeUtf8(url), encodeUtf8(authorizedPath))
    );
  }

  server.on('upgrade', (request, socket, head) => {
    if (isAuthorized(request)) {
      webSocketServer.handleUpgrade(request, socket, head, (client) => {
        serveSocket(client, context);
      });
    } else {
      socket.on('error', () => socket.destroy());
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n', () => socket.destroy());
    }
  });
  const port = await listenOnLoopback(server);

  return {
    url: `ws://${LOOPBACK_ADDRESS}:${port}${authorizedPath}`,
    stop: () => {
      webSocketServer.clients.forEach((client) => client.terminate());
      webSocketServer.close();
      server.closeAllConnections();
      return closeServer(server);
    },
  };
}
