import { createServer } from 'node:net';
import { listenOnLoopback } from '../../dev/loopback';

/** Runs `callback` with a port that accepts connections and never answers, which holds a loading state. */
export async function withSilentServer(callback: (port: number) => Promise<void>): Promise<void> {
  const server = createServer((socket) => socket.on('error', () => socket.destroy()).resume());
  try {
    await callback(await listenOnLoopback(server));
  } finally {
    server.close();
  }
}
