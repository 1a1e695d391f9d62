import dgram from 'node:dgram';
import { once } from 'node:events';
import net from 'node:net';
import { randomInt, retry } from 'es-toolkit';
import { closeServer, listenOnLoopback, LOOPBACK_ADDRESS } from '../../dev/loopback';

const MIN_PORT = 20_000;
/** The kernel can give a port from here upwards to any socket as soon as it is released. */
const MIN_EPHEMERAL_PORT = 32_768;
const MAX_RETRY_COUNT = 20;

async function claimPort(port: number): Promise<number> {
  // Holding the UDP port of the same number excludes the other test processes.
  await once(dgram.createSocket('udp4').unref().bind(port, LOOPBACK_ADDRESS), 'listening');
  const server = net.createServer();
  await listenOnLoopback(server, port);
  await closeServer(server);
  return port;
}

/** Returns a closed TCP port that no other test takes until this process exits. */
export function reservePort(): Promise<number> {
  return retry(() => claimPort(randomInt(MIN_PORT, MIN_EPHEMERAL_PORT)), MAX_RETRY_COUNT);
}
