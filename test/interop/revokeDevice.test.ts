import { randomUUID } from 'node:crypto';
import { createPairingSecret } from '../../src/protocols/envelope/pairingKeys';
import { createHostHelper, type HostHelper } from '../support/createHostHelper';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { describeWithPrivateAccounts } from '../support/ssh/describeSshServers';
import { startDropbearServer } from '../support/ssh/startDropbearServer';
import { type RecordingServer, startRecordingServer } from '../support/startRecordingServer';
import { type SshServer, startSshServer } from '../support/startSshServer';
import { waitUntil } from '../support/waitUntil';

const PROGRAM_NAMES = ['ssh', 'mosh-server', 'tmux'];

function declareTests(startServer: () => Promise<SshServer>) {
  const clientId = randomUUID();
  let server: SshServer;
  let helper: HostHelper;
  let relay: RecordingServer;
  let revokedLogin: Awaited<ReturnType<typeof startLogin>>;
  let otherLogin: typeof revokedLogin;

  function startSsh(script: string) {
    const options = [
      'UserKnownHostsFile=/dev/null',
      'StrictHostKeyChecking=no',
      'IdentitiesOnly=yes',
    ];
    return helper.startProcess('ssh', [
      ...['-F', 'none', '-i', server.privateKeyPath, '-p', String(server.port)],
      ...options.flatMap((option) => ['-o', option]),
      `${server.username}@${server.host}`,
      script,
    ]);
  }

  async function startLogin(loginClientId: string, script: string) {
    const login = startSsh(`export HOLDFAST_CLIENT_ID=${loginClientId}; ${script}; exec cat`);
    login.child.stdin.write('ready\n');
    await waitUntil(() => login.output.stdout.includes('ready'));
    return login;
  }

  beforeAll(async () => {
    [server, helper, relay] = await Promise.all([
      startServer(),
      createHostHelper(),
      startRecordingServer((_request, response) => response.writeHead(503).end()),
    ]);
    const device = {
      pairingSecret: createPairingSecret(),
      relayUrl: relay.url,
      deviceName: 'Phone',
      clientId,
    };
    await helper.callApi({ method: 'pair', device });
    revokedLogin = await startLogin(
      clientId,
      'tmux new -d -s work; LANG=C.UTF-8 mosh-server new -i 127.0.0.1 2>&1',
    );
    otherLogin = await startLogin(randomUUID(), 'true');

    await helper.runCommand(['revoke-device', '--yes', 'Phone']);
  });
  afterAll(() => Promise.all([helper.dispose(), server.stop(), relay.stop()]));

  it("ends the phone's SSH connection", async () => {
    expect((await revokedLogin.result).exitCode).toBe(255);
  });

  it("ends the phone's mosh-server", async () => {
    const [, pid] = await waitUntil(() => /pid = (\d+)/.exec(revokedLogin.output.stdout));
    const readCommandLine = async () => (await startSsh(`ps -o args= -p ${pid}`).result).stdout;

    await expect(
      waitUntil(async () => !(await readCommandLine()).includes('mosh-server new')),
    ).resolves.toBe(true);
  });

  it('keeps the tmux session that the phone started', async () => {
    expect((await startSsh('tmux has-session -t =work').result).exitCode).toBe(0);
  });

  it("keeps another phone's connection", async () => {
    otherLogin.child.stdin.end();

    expect((await otherLogin.result).exitCode).toBe(0);
  });
}

describeWithPrograms('revoke-device on OpenSSH', ['sshd', ...PROGRAM_NAMES], () => {
  declareTests(startSshServer);
});

describeWithPrograms('revoke-device on Dropbear', ['dropbear', ...PROGRAM_NAMES], () => {
  describeWithPrivateAccounts('on a private account', () => declareTests(startDropbearServer));
});
