/** The program that Hermes runs: it types one line into a remote shell, over SSH or mosh. */
import './installGlobals';
import { noop } from 'es-toolkit';
import { browserCryptoProvider } from '../../../dev/standIns/browserCryptoProvider';
import { createByteStream } from '../../../src/protocols/byteStream';
import { connectMosh } from '../../../src/protocols/mosh/connectMosh';
import { bootstrapMosh } from '../../../src/protocols/mosh/moshServer';
import type { OpenDatagramSocket } from '../../../src/protocols/socket.types';
import { connectSsh } from '../../../src/protocols/ssh/connectSsh';
import { openSshTerminal } from '../../../src/protocols/ssh/openSshTerminal';
import type { SshConnection } from '../../../src/protocols/ssh/ssh.types';
import type { TerminalTransportHandlers } from '../../../src/protocols/terminalTransport.types';
import { createRunCommand } from '../../../src/services/remoteCommand/createRunCommand';
import { decodeBase64, encodeBase64, encodeUtf8 } from '../../../src/utils/encoding';
import { callHost, registerCallback } from './hostBridge';

export interface SmokeOptions {
  protocol: 'ssh' | 'mosh';
  host: string;
  port: number;
  username: string;
  privateKeyText: string;
  inputText: string;
}

declare const smokeOptions: SmokeOptions;

const SIZE = { columns: 80, rows: 24 };
const MOSH_TIMEOUT_MS = 60_000;

const handlers: TerminalTransportHandlers = {
  onOutput: (bytes) => callHost('writeOutput', encodeBase64(bytes)),
  onLinkChange: noop,
  onRoundTrip: noop,
  onEnd: (end) => callHost('rejectRun', `the transport ended: ${JSON.stringify(end)}`),
};

function connectTcp(host: string, port: number) {
  const { stream, emitData } = createByteStream({
    write: (bytes) => callHost('writeTcp', encodeBase64(bytes)),
    pause: noop,
    resume: noop,
    close: noop,
  });
  const callbackId = registerCallback((base64) => emitData(decodeBase64(base64)));
  callHost('connectTcp', callbackId, host, port);
  return stream;
}

const openDatagramSocket: OpenDatagramSocket = async ({ address, port, onMessage }) => {
  const callbackId = registerCallback((base64) => onMessage(decodeBase64(base64)));
  callHost('receiveDatagrams', callbackId);
  return {
    send: (datagram) => callHost('sendDatagram', encodeBase64(datagram), address, port),
    close: noop,
  };
};

async function openMoshTerminal(connection: SshConnection, address: string) {
  return connectMosh({
    record: await bootstrapMosh({ runCommand: createRunCommand(connection.openSession), address }),
    saveRecord: () => Promise.resolve(),
    openDatagramSocket,
    size: SIZE,
    handlers,
    timeoutMs: MOSH_TIMEOUT_MS,
  });
}

async function runClient({ protocol, host, port, inputText, ...login }: SmokeOptions) {
  const connection = await connectSsh({
    ...login,
    stream: connectTcp(host, port),
    crypto: browserCryptoProvider,
    verifyHostKey: () => Promise.resolve(),
  });
  const transport =
    protocol === 'mosh'
      ? await openMoshTerminal(connection, host)
      : await openSshTerminal(connection, { size: SIZE }, handlers);
  transport.write(encodeUtf8(inputText));
}

setTimeout(() => {
  runClient(smokeOptions).catch((error) => callHost('rejectRun', (error.cause ?? error).stack));
});
