import dgram from 'node:dgram';
import { once } from 'node:events';
import { symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { endMoshServer } from '../../src/protocols/mosh/moshServer';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { findProgram } from '../support/findProgram';
import type { MoshHost } from '../support/mosh/createMoshHost';
import { createMoshHost } from '../support/mosh/createMoshHost';
import { waitUntil } from '../support/waitUntil';

describeWithPrograms('starting and ending mosh-server', ['mosh-server'], () => {
  let host: MoshHost;

  beforeEach(() => {
    host = createMoshHost();
  });
  afterEach(() => host.dispose());

  it('selects an installed UTF-8 locale for a login that has none', async () => {
    const { screen } = await host.startSession('locale charmap; cat');

    expect(await waitUntil(screen.readText)).toContain('UTF-8');
  });

  it('passes the arguments of the startup command as text', async () => {
    const argument = `$(id) 'a' "b" ; *`;
    const startupCommand = { script: 'printf %s "$1"; cat', args: [argument] };

    const { screen } = await host.connectClient(await host.startServer({ startupCommand }));

    expect(await waitUntil(screen.readText)).toContain(argument);
  });

  it('starts the login shell when there is no startup command', async () => {
    const { screen, typeText } = await host.connectClient(await host.startServer());

    typeText('echo "[$0]"\r');

    expect(await waitUntil(() => /\[-.*\]/.exec(screen.readText())?.[0])).toBe('[-sh]');
  });

  it('binds inside the port range', async () => {
    const { port } = await host.startServer({ portRange: { firstPort: 61200, lastPort: 61299 } });

    expect(port).toBeGreaterThanOrEqual(61200);
    expect(port).toBeLessThanOrEqual(61299);
  });

  it('reports a port range with no free port', async () => {
    const socket = dgram.createSocket('udp4').bind(0, '127.0.0.1');
    await once(socket, 'listening');
    const { port } = socket.address();

    const startPromise = host.startServer({ portRange: { firstPort: port, lastPort: port } });

    await expect(startPromise.finally(() => socket.close())).rejects.toMatchObject({
      code: 'moshServerFailed',
      message: expect.stringContaining('Address already in use'),
    });
  });

  it('expands a server path in the home directory', async () => {
    symlinkSync(findProgram('mosh-server')!, path.join(host.homeDirectory, 'my (server)'));

    const record = await host.startServer({ serverPath: ' ~/my (server) ' });

    expect(await host.isServerRunning(record)).toBe(true);
  });

  it('reports a missing server', async () => {
    const startPromise = host.startServer({ serverPath: '~/absent/mosh-server' });

    await expect(startPromise).rejects.toMatchObject({ code: 'moshServerMissing' });
  });

  it('reports a locale that the host lacks', async () => {
    const serverPath = path.join(host.homeDirectory, 'server');
    writeFileSync(serverPath, 'exec mosh-server "$@" -l LC_ALL=xx_XX.UTF-8', { mode: 0o755 });

    const startPromise = host.startServer({ serverPath });

    await expect(startPromise).rejects.toMatchObject({ code: 'moshLocaleMissing' });
  });

  it('keeps the key out of an error message', async () => {
    const serverPath = path.join(host.homeDirectory, 'server');
    writeFileSync(serverPath, 'echo MOSH CONNECT 60001 AAECAwQFBgcICQoLDA0ODw', { mode: 0o755 });

    const startPromise = host.startServer({ serverPath });

    await expect(startPromise).rejects.toThrow(/MOSH CONNECT 60001$/);
  });

  it('ends the previous server and no other', async () => {
    const previous = await host.startServer();
    const unrelatedRecord = await host.startServer();

    await host.startServer({ previousServerProcess: previous.serverProcess });

    await waitUntil(async () => !(await host.isServerRunning(previous)));
    expect(await host.isServerRunning(unrelatedRecord)).toBe(true);
  });

  it('does not signal a process that has reused the recorded id', async () => {
    const record = await host.startServer({ startupCommand: { script: 'echo running; cat' } });
    const identity = 'mosh-server with an earlier start time';

    await endMoshServer(host.runCommand, { ...record.serverProcess, identity });

    const { screen } = await host.connectClient(record);
    expect(await waitUntil(screen.readText)).toContain('running');
  });

  it('reports a server from before a reboot as ended', async () => {
    const record = await host.startServer();
    const identity = record.serverProcess.identity.replace(/\S+$/, 'previous-boot');
    const serverProcess = { ...record.serverProcess, identity };

    expect(await host.isServerRunning({ ...record, serverProcess })).toBe(false);
  });
});
