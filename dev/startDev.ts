import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { once } from 'es-toolkit';
import { findProgram } from '../test/support/findProgram';
import { nodeSockets } from '../test/support/nodeSockets';
import { startRelay } from '../test/support/startRelay';
import type { BackendConfig } from './backendConfig';
import { BACKEND_CONFIG_PATH } from './backendConfig';
import { loadDemoSecrets } from './demo/demoSecrets';
import { describeDevServers } from './describeDevServers';
import { findFreePort, LOOPBACK_ADDRESS } from './loopback';
import { startBackend } from './startBackend';
import { startMetro } from './startMetro';

const PREFERRED_PORTS = { metro: 8081, preview: 8082, relay: 8787 };

interface Resource {
  stop: () => Promise<void>;
}

const resources: (Resource | Promise<Resource>)[] = [];

/** Registers a resource while it is still starting, so that an early Ctrl-C stops it too. */
function addResource<Started extends Resource>(
  resourcePromise: Promise<Started>,
): Promise<Started> {
  resources.push(resourcePromise);
  return resourcePromise;
}

const shutDown = once((error?: unknown) => {
  if (error) {
    console.error(error instanceof Error ? error.message : error);
  }
  Promise.allSettled(resources.map(async (resource) => (await resource).stop()))
    .then(() => process.exit(error ? 1 : 0))
    .catch(console.error);
});

async function publishConfig(config: BackendConfig): Promise<Resource> {
  const configPath = path.join(__dirname, 'public', BACKEND_CONFIG_PATH);
  await writeFile(configPath, JSON.stringify(config), { mode: 0o600 });
  return { stop: () => rm(configPath) };
}

async function startDev(): Promise<void> {
  const previewPort = await findFreePort(PREFERRED_PORTS.preview);
  const metroPort = await findFreePort(PREFERRED_PORTS.metro);
  const relay = await addResource(startRelay({ port: await findFreePort(PREFERRED_PORTS.relay) }));
  const backend = await addResource(
    startBackend({
      allowedOrigins: ['localhost', LOOPBACK_ADDRESS].map(
        (host) => `http://${host}:${previewPort}`,
      ),
      sockets: nodeSockets,
      relayUrl: relay.url,
      secrets: loadDemoSecrets(path.join(__dirname, '.state')),
    }),
  );
  await Promise.all(Object.values(backend.hosts).map((host) => host.provisionHome()));
  const hasTmux = findProgram('tmux') !== undefined;
  await addResource(
    publishConfig({
      ...backend.config,
      shouldOpenSessions: hasTmux,
      shouldStartAgents: hasTmux,
      shouldShowBanners: true,
    }),
  );

  const metros = [
    startMetro({
      label: 'preview',
      projectDirectory: __dirname,
      port: previewPort,
      expoArgs: ['--localhost'],
      environment: { EXPO_UNSTABLE_HEADLESS: '1' },
      onExit: shutDown,
    }),
    startMetro({
      label: 'phone',
      projectDirectory: path.dirname(__dirname),
      port: metroPort,
      expoArgs: ['--dev-client', ...process.argv.slice(2)],
      environment: { EXPO_PUBLIC_RELAY_URL: relay.url },
      onExit: shutDown,
    }),
  ];
  resources.push(...metros);
  await Promise.all(metros.map((metro) => metro.waitUntilListening()));

  const demoHost = backend.hosts.studio.config;
  console.log(describeDevServers({ previewPort, metroPort, relayUrl: relay.url, demoHost }));
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => shutDown());
}
startDev().catch(shutDown);
