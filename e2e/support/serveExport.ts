import path from 'node:path';
import { context } from 'esbuild';
import { LOOPBACK_ADDRESS } from '../../dev/loopback';

/** Uses esbuild's file server, because `expo serve` listens on every interface. */
async function serveExport(): Promise<void> {
  const servedir = path.resolve(__dirname, '../../dev/dist');
  const { port } = await (await context({})).serve({ servedir, host: LOOPBACK_ADDRESS, port: 0 });
  console.log(`Serving http://${LOOPBACK_ADDRESS}:${port}`);
}

serveExport();
