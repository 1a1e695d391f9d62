import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, watch, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { WebSocketServer } from 'ws';

const HOT_RELOAD_SCRIPT = `new WebSocket('ws://' + location.host).onmessage = ({ data }) => {
  document.querySelector('h1').textContent = data;
};`;

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** Serves a page, and pushes its source over WebSocket when the file changes. POST echoes. */
export async function startDevServer(host = '127.0.0.1', port = 0) {
  const directory = mkdtempSync(path.join(tmpdir(), 'dev-server-'));
  const sourcePath = path.join(directory, 'heading.txt');
  const readSource = () => readFileSync(sourcePath, 'utf8');
  const editSource = (text: string) => writeFileSync(sourcePath, text);
  editSource('First version');

  const server = createServer(async (request, response) => {
    const page = `<h1>${readSource()}</h1><p>${request.url}</p><script>${HOT_RELOAD_SCRIPT}</script>`;
    response.writeHead(200, { 'Content-Type': 'text/html', Connection: 'close' });
    response.end(request.method === 'POST' ? await buffer(request) : page);
  });
  const webSocketServer = new WebSocketServer({ server });
  const { clients } = webSocketServer;
  const watcher = watch(sourcePath, () => clients.forEach((client) => client.send(readSource())));
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    editSource,
    getClientCount: () => clients.size,
    stop() {
      watcher.close();
      clients.forEach((client) => client.terminate());
      server.close().closeAllConnections();
      rmSync(directory, { recursive: true, force: true });
    },
  };
}
