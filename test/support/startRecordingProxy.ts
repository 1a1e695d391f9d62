import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { noop } from 'es-toolkit';

/** Forwards TCP to `targetPort` on loopback, and records every byte in both directions. */
export async function startRecordingProxy(targetPort: number) {
  const chunksBySocket = new Map<Socket, Buffer[]>();
  const server = createServer((client) => {
    const target = connect(targetPort, '127.0.0.1');
    for (const socket of [client, target]) {
      const chunks: Buffer[] = [];
      chunksBySocket.set(socket, chunks);
      socket.on('data', (chunk: Buffer) => chunks.push(chunk));
    }
    pipeline(client, target, client, noop);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    getTraffic: () => Buffer.concat([...chunksBySocket.values()].flat()),
    async stop(): Promise<void> {
      [...chunksBySocket.keys()].forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
