import { once } from 'node:events';
import net from 'node:net';
import * as z from 'zod';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const addressSchema = z.object({ port: z.number() });

/** Resolves with the bound port, which is ephemeral by default. */
export async function listenOnLoopback(server: net.Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return addressSchema.parse(server.address()).port;
}

export async function closeServer(server: net.Server): Promise<void> {
  await once(server.close(), 'close');
}

/** Returns `preferredPort`, or an ephemeral port if it is in use. */
export async function findFreePort(preferredPort: number): Promise<number> {
  const server = net.createServer();
  const port = await listenOnLoopback(server, preferredPort).catch(() => listenOnLoopback(server));
  await closeServer(server);
  return port;
}

/** The client port of an open connection refuses connections, and is given to no other server. */
export async function reserveClosedPort() {
  const server = net.createServer((socket) => socket.resume());
  const client = net.connect(await listenOnLoopback(server), LOOPBACK_ADDRESS);
  await once(client, 'connect');
  return {
    port: addressSchema.parse(client.address()).port,
    stop: () => {
      client.destroy();
      return closeServer(server);
    },
  };
}
