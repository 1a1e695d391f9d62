import net from 'node:net';
import type { AcceptConnection, Connection, ServerChannel, TcpipRequestInfo } from 'ssh2';
import { Server } from 'ssh2';
import { closeServer, listenOnLoopback } from '../../loopback';
import type { DemoHome } from '../createDemoHome';
import type { DemoSecrets } from '../demo.types';
import { isLoginAuthorized } from './isLoginAuthorized';
import { trackProcessGroups } from './processGroups';
import { serveSession } from './serveSession';

function forwardPort(
  accept: AcceptConnection<ServerChannel>,
  reject: () => void,
  { destIP: host, destPort: port }: TcpipRequestInfo,
): void {
  const target = net.connect({ host, port, noDelay: true }).on('error', reject);
  target.on('connect', () => {
    const channel = accept();
    channel.on('close', () => target.destroy()).on('error', () => target.destroy());
    target.on('close', () => channel.end().resume());
    target.pipe(channel).pipe(target);
  });
}

/** The value of SSH_CONNECTION, from which mosh-server takes the address to bind. */
function describeConnection(socket: net.Socket): string {
  return [socket.remoteAddress, socket.remotePort, socket.localAddress, socket.localPort].join(' ');
}

/** Starts an SSH server on an ephemeral loopback port. Its logins are real shells in `home`. */
export async function startDemoSshServer(home: DemoHome, initialSecrets: DemoSecrets) {
  const processGroups = trackProcessGroups();
  const sockets = new Set<net.Socket>();
  const secrets = { ...initialSecrets };

  function serveConnection(connection: Connection, socket: net.Socket): void {
    const environment = { ...home.environment, SSH_CONNECTION: describeConnection(socket) };
    connection.on('error', () => socket.destroy());
    connection.on('authentication', (login) => {
      if (isLoginAuthorized(login, environment, secrets.password)) {
        login.accept();
      } else {
        login.reject(['publickey', 'password']);
      }
    });
    connection.on('session', (accept) => serveSession(accept(), environment, processGroups));
    connection.on('tcpip', forwardPort);
  }

  async function acceptSocket(socket: net.Socket): Promise<void> {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
    await home.provisionHome();
    const sshServer = new Server({ hostKeys: [secrets.hostKey] });
    sshServer.on('connection', (connection) => serveConnection(connection, socket));
    sshServer.injectSocket(socket);
  }

  function dropConnections(): void {
    sockets.forEach((socket) => socket.destroy());
  }

  const server = net.createServer({ noDelay: true }, (socket) => {
    acceptSocket(socket).catch((error: unknown) => {
      console.error(error);
      socket.destroy();
    });
  });

  return {
    port: await listenOnLoopback(server),
    dropConnections,
    /** Applies to later connections. */
    changeSecrets: (changes: Partial<DemoSecrets>) => {
      Object.assign(secrets, changes);
    },
    stop: async () => {
      dropConnections();
      processGroups.endGroups();
      await closeServer(server);
    },
  };
}
