import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { noop } from 'es-toolkit';
import { closeServer, listenOnLoopback, LOOPBACK_ADDRESS } from '../../dev/loopback';

/** Forwards TCP to `targetPort` on loopback, and records every byte in both directions. */
export async function startRecordingProxy(targetPort: number) {
  const chunksBySocket = new Map<Socket, Buffer[]>();
  const server = createServer((client) => {
    const target = connect(targetPort, LOOPBACK_ADDRESS);
    for (const socket of [client, target]) {
      const chunks: Buffer[] = [];
      chunksBySocket.set(socket, chunks);
      socket.on('data', (chunk: Buffer) => chunks.push(chunk));
    }
    pipeline(client, target, client, noop);
  });
  const port = await listenOnLoopback(server);

  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    getTraffic: () => Buffer.concat([...chunksBySocket.values()].flat()),
    async stop(): Promise<void> {
      [...chunksBySocket.keys()].forEach((socket) => socket.destroy());
      await closeServer(server);
    },
  };
}
