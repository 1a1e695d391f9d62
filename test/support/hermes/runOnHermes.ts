import { spawn } from 'node:child_process';
import dgram from 'node:dgram';
import net from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { decodeBase64 } from '../../../src/utils/encoding';
import { createHeadlessScreen } from '../createHeadlessScreen';
import { waitUntil } from '../waitUntil';
import type { SmokeOptions } from './smokeClient';

const PACKAGE_DIRECTORY = path.dirname(require.resolve('hermes-engine-cli/package.json'));
const BINARY_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const RUN_TIMEOUT_MS = 100_000;

/** The package has no Linux binary for Arm. */
export const hasHermes = process.platform === 'darwin' || process.arch === 'x64';

/**
 * Runs `bundle` on Hermes until its terminal shows `expectedText`, and returns that screen. Node
 * supplies only timers and sockets.
 */
export async function runOnHermes(bundle: string, options: SmokeOptions, expectedText: string) {
  const hermes = spawn(path.join(PACKAGE_DIRECTORY, BINARY_DIRECTORY, 'hermes'));
  const tcpSocket = new net.Socket();
  const udpSocket = dgram.createSocket('udp4');
  const screen = createHeadlessScreen();
  const timers: unknown[] = [];
  let failure: string | undefined;

  const evaluateSource = (source: string) => hermes.stdin.write(`${source}\n`);
  const bindCallback = (callbackId: number) => (bytes?: Buffer) =>
    evaluateSource(`invokeCallback(${callbackId}, '${bytes?.toString('base64') ?? ''}')`);
  const rejectRun = (reason: unknown) => (failure ??= String(reason));
  const hostFunctions: Record<string, (...args: any[]) => unknown> = {
    setTimeout: (id, delayMs) => timers.push(setTimeout(bindCallback(id), delayMs)),
    setInterval: (id, delayMs) => timers.push(setInterval(bindCallback(id), delayMs)),
    connectTcp: (id, host, port) => tcpSocket.connect(port, host).on('data', bindCallback(id)),
    writeTcp: (base64) => tcpSocket.write(decodeBase64(base64)),
    receiveDatagrams: (id) => udpSocket.on('message', bindCallback(id)),
    sendDatagram: (base64, address, port) => udpSocket.send(decodeBase64(base64), port, address),
    writeOutput: (base64) => screen.write(decodeBase64(base64)),
    rejectRun,
  };

  [hermes, hermes.stdin, tcpSocket, udpSocket].forEach((emitter: NodeJS.EventEmitter) =>
    emitter.on('error', rejectRun),
  );
  const outputLines = createInterface(hermes.stdout).on('line', (line) => {
    const [, call] = line.split('callHost ');
    if (call) {
      const [functionName, ...args] = JSON.parse(call);
      hostFunctions[functionName]!(...args);
    } else if (!line.endsWith('undefined')) {
      // The REPL prints the result of each line, which is undefined unless the line threw.
      rejectRun(line);
    }
  });
  evaluateSource(`var smokeOptions = ${JSON.stringify(options)}`);
  evaluateSource(`void globalThis.eval(${JSON.stringify(bundle)})`);

  try {
    await waitUntil(() => failure ?? screen.readText().includes(expectedText), RUN_TIMEOUT_MS);
    if (failure) {
      throw new Error(`the client failed on Hermes: ${failure}`);
    }
    return screen.readLines();
  } finally {
    outputLines.close();
    timers.forEach((timer) => clearTimeout(timer as number));
    hermes.kill('SIGKILL');
    tcpSocket.destroy();
    udpSocket.close();
  }
}
