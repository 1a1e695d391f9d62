import { once } from 'node:events';
import net from 'node:net';
import { createInterface } from 'node:readline';
import { noop } from 'es-toolkit';
import {
  encodeHandshakeFrame,
  HANDSHAKE_FORMAT,
  PACKET_FORMAT,
} from '../../../src/protocols/et/etFraming';
import {
  CONNECT_STATUS,
  decodeCatchUp,
  decodeMessage,
  decodeSequenceHeader,
  encodeCatchUp,
  encodeSequenceHeader,
} from '../../../src/protocols/et/etMessages';
import type { FrameFormat } from '../../../src/protocols/frameReader';
import { createFrameReader } from '../../../src/protocols/frameReader';
import { encodeFields } from '../../../src/protocols/protobufFields';
import { decodeUtf8 } from '../../../src/utils/encoding';
import type { StandInSession, TerminalRegistration } from './standInSession';
import { createStandInSession } from './standInSession';

const CATCH_UP_FORMAT = { ...HANDSHAKE_FORMAT, maxLength: 128 * 1024 * 1024 };

export interface DaemonAddress {
  host: string;
  port: number;
  fifoPath: string;
}

/** Serves one client connection: yields the format of each frame that it needs next. */
function* serveClient(
  socket: net.Socket,
  sessions: Map<string, StandInSession>,
): Generator<FrameFormat, undefined, Uint8Array> {
  const writeMessage = (message: Uint8Array) => socket.write(encodeHandshakeFrame(message));
  const request = decodeMessage(yield HANDSHAKE_FORMAT);
  const session = sessions.get(decodeUtf8(request.getBytes(1)));
  if (!session) {
    writeMessage(encodeFields([[1, CONNECT_STATUS.invalidKey]]));
    socket.end();
    return;
  }

  if (session.hasConnected()) {
    session.destroySocket();
    writeMessage(encodeFields([[1, CONNECT_STATUS.returningClient]]));
    writeMessage(encodeSequenceHeader(session.getReceivedCount()));
    const clientCount = decodeSequenceHeader(yield HANDSHAKE_FORMAT);
    writeMessage(encodeCatchUp(session.getPacketsAfter(clientCount)));
    session.attachSocket(socket);
    decodeCatchUp(yield CATCH_UP_FORMAT).forEach(session.receivePacket);
  } else {
    writeMessage(encodeFields([[1, CONNECT_STATUS.newClient]]));
    session.attachSocket(socket);
  }
  while (true) {
    session.receivePacket(yield PACKET_FORMAT);
  }
}

/** An in-process etserver with the behaviour of 6.x, except that output never blocks. */
export async function startStandInDaemon({ host, port, fifoPath }: DaemonAddress) {
  const sessions = new Map<string, StandInSession>();
  const sockets = new Set<net.Socket>();

  function trackSocket(socket: net.Socket): void {
    sockets.add(socket);
    socket.on('error', noop).on('close', () => sockets.delete(socket));
  }

  const clientServer = net.createServer({ noDelay: true }, (socket) => {
    trackSocket(socket);
    const frameReader = createFrameReader();
    const client = serveClient(socket, sessions);
    let format = client.next().value;
    socket.on('data', (buffer) => {
      frameReader.appendBytes(new Uint8Array(buffer));
      let frame = format && frameReader.readFrame(format);
      while (frame) {
        format = client.next(frame).value;
        frame = format && frameReader.readFrame(format);
      }
    });
  });

  const terminalServer = net.createServer((socket) => {
    trackSocket(socket);
    const lines = createInterface({ input: socket }).on('error', noop);
    lines.once('line', (line) => {
      const registration: TerminalRegistration = JSON.parse(line);
      const session = createStandInSession(registration, () => socket.destroy());
      sessions.set(registration.clientId, session);
      socket.on('close', () => {
        sessions.delete(registration.clientId);
        session.end();
      });
      socket.write('\n');
    });
  });

  await once(clientServer.listen(port, host), 'listening');
  await once(terminalServer.listen(fifoPath), 'listening');
  return {
    async stop(): Promise<void> {
      const closePromises = [clientServer, terminalServer].map((server) =>
        once(server.close(), 'close'),
      );
      sockets.forEach((socket) => socket.destroy());
      await Promise.all(closePromises);
    },
  };
}
