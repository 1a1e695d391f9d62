import http from 'node:http';
import net from 'node:net';
import type { Duplex } from 'node:stream';
import { noop } from 'es-toolkit';
import type { WebSocket } from 'ws';
import { WebSocketServer } from 'ws';
import { splitBytes } from '../../src/utils/splitBytes';
import { closeServer, listenOnLoopback, LOOPBACK_ADDRESS } from '../loopback';
import { TUNNEL_STAND_IN_HOSTNAME } from './routeTunnelHostname';

const LOGIN_PATH = '/cdn-cgi/access/login';
const SERVICE_TOKEN = { clientId: 'stand-in.access', clientSecret: 'stand-in-secret' };
const DEFAULT_PING_INTERVAL_MS = 54_000;
/** cloudflared before 2026.10.2 truncates a longer client message. */
const MAX_CLIENT_MESSAGE_BYTES = 16 * 1024;
/** A prime, so that message boundaries do not align with SSH packets. */
const MAX_SERVER_MESSAGE_BYTES = 4093;

interface TunnelStandInOptions {
  /** The loopback port that the tunnel's ingress rule targets. */
  targetPort: number;
  /** The answer to a missing or wrong token. Default: 302. */
  refusalStatus?: 302 | 401 | 403;
  pingIntervalMs?: number;
}

interface TunnelStandIn {
  hostname: string;
  port: number;
  clientId: string;
  clientSecret: string;
  /** While false, an authorized upgrade gets status 530, as when cloudflared is not running. */
  setDaemonConnected: (isConnected: boolean) => void;
  dropConnections: () => void;
  stop: () => Promise<void>;
}

function refuseUpgrade(socket: Duplex, status: number): void {
  const locationHeader = status === 302 ? `Location: ${LOGIN_PATH}\r\n` : '';
  socket.end(`HTTP/1.1 ${status} Refused\r\n${locationHeader}Content-Length: 0\r\n\r\n`);
}

function hasServiceToken({ headers }: http.IncomingMessage): boolean {
  return (
    headers['cf-access-client-id'] === SERVICE_TOKEN.clientId &&
    headers['cf-access-client-secret'] === SERVICE_TOKEN.clientSecret
  );
}

function forwardMessages(webSocket: WebSocket, target: net.Socket, pingIntervalMs: number): void {
  const pingTimer = setInterval(() => webSocket.ping(), pingIntervalMs);
  webSocket.on('close', () => clearInterval(pingTimer));
  webSocket.on('error', () => webSocket.terminate());
  webSocket.on('message', (message: Buffer, isBinary) => {
    if (isBinary) {
      target.write(message.subarray(0, MAX_CLIENT_MESSAGE_BYTES));
    }
  });
  target.on('data', (bytes) => {
    for (const message of splitBytes(bytes, MAX_SERVER_MESSAGE_BYTES)) {
      webSocket.send(message);
    }
  });
}

/** Imitates Cloudflare Access and cloudflared on loopback. Reach it with routeTunnelHostname. */
export async function startTunnelStandIn({
  targetPort,
  refusalStatus = 302,
  pingIntervalMs = DEFAULT_PING_INTERVAL_MS,
}: TunnelStandInOptions): Promise<TunnelStandIn> {
  const webSocketServer = new WebSocketServer({ noServer: true, perMessageDeflate: false });
  const clientSockets = new Set<net.Socket>();
  let isDaemonConnected = true;

  function connectTarget(request: http.IncomingMessage, socket: Duplex, head: Buffer): void {
    const target = net.connect({ host: LOOPBACK_ADDRESS, port: targetPort, noDelay: true });
    let isUpgraded = false;
    socket.on('close', () => target.destroy());
    // A close event follows every error. cloudflared ends TCP without sending a Close frame.
    target.on('error', noop);
    target.on('close', () => (isUpgraded ? socket.end() : refuseUpgrade(socket, 502)));
    target.on('connect', () => {
      webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
        isUpgraded = true;
        forwardMessages(webSocket, target, pingIntervalMs);
      });
    });
  }

  function dropConnections(): void {
    clientSockets.forEach((socket) => socket.destroy());
  }

  const server = http.createServer((request, response) => {
    response.writeHead(request.url === LOGIN_PATH ? 200 : 404, { 'Content-Type': 'text/html' });
    response.end();
  });
  server.on('connection', (socket) => {
    clientSockets.add(socket);
    socket.on('error', noop).on('close', () => clientSockets.delete(socket));
  });
  server.on('upgrade', (request, socket, head) => {
    if (!hasServiceToken(request)) {
      refuseUpgrade(socket, refusalStatus);
    } else if (isDaemonConnected) {
      connectTarget(request, socket, head);
    } else {
      refuseUpgrade(socket, 530);
    }
  });
  const port = await listenOnLoopback(server);

  return {
    ...SERVICE_TOKEN,
    hostname: TUNNEL_STAND_IN_HOSTNAME,
    port,
    setDaemonConnected(isConnected) {
      isDaemonConnected = isConnected;
    },
    dropConnections,
    async stop() {
      dropConnections();
      await closeServer(server);
    },
  };
}
