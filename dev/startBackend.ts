import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import type { BackendConfig } from './backendConfig';
import type { BridgeOptions } from './bridge/startBridge';
import { startBridge } from './bridge/startBridge';
import type { DemoSecrets } from './demo/demo.types';
import { BUILD_BOX, HOME_LAB, STUDIO } from './demo/demoHostDefinitions';
import { startDemoHost } from './demo/startDemoHost';
import { reserveClosedPort } from './loopback';
import { routeTunnelHostname } from './tunnel/routeTunnelHostname';
import { startTunnelStandIn } from './tunnel/startTunnelStandIn';

interface BackendOptions extends BridgeOptions {
  relayUrl: string;
  secrets: DemoSecrets;
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** Starts the demo hosts, the tunnel stand-in and the bridge, on ephemeral loopback ports. */
export async function startBackend({ allowedOrigins, sockets, relayUrl, secrets }: BackendOptions) {
  const [studio, buildBox, homeLab, closedPort] = await Promise.all([
    startDemoHost(STUDIO, secrets),
    startDemoHost(BUILD_BOX, secrets),
    startDemoHost(HOME_LAB, secrets),
    reserveClosedPort(),
  ]);
  const tunnel = await startTunnelStandIn({ targetPort: homeLab.port });
  const connectWebSocket = routeTunnelHostname(sockets.connectWebSocket, tunnel.port);
  const bridge = await startBridge({ allowedOrigins, sockets: { ...sockets, connectWebSocket } });

  const tunnelOnlyConfig = {
    ...homeLab.config,
    port: closedPort.port,
    tunnel: pick(tunnel, ['hostname', 'clientId', 'clientSecret']),
  };
  const config: BackendConfig = {
    runId: randomUUID(),
    bridgeUrl: bridge.url,
    relayUrl,
    hosts: [studio.config, buildBox.config, tunnelOnlyConfig],
  };

  return {
    config,
    hosts: { studio, buildBox, homeLab },
    tunnel,
    /** A loopback port that refuses connections. */
    closedPort: closedPort.port,
    stop: async () => {
      const servers = [bridge, tunnel, closedPort, studio, buildBox, homeLab];
      await Promise.all(servers.map((server) => server.stop()));
    },
  };
}
