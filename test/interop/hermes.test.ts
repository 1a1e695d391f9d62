import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { pick } from 'es-toolkit';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { hasHermes, runOnHermes } from '../support/hermes/runOnHermes';
import { describeOpenSshServers, stopAfterEachTest } from '../support/ssh/describeSshServers';
import type { SshServer } from '../support/startSshServer';
import { startSshServer } from '../support/startSshServer';

const BUILD_SCRIPT_PATH = path.resolve(__dirname, '../support/hermes/buildSmokeClient.mjs');
const MAX_BUNDLE_BYTES = 16 * 1024 * 1024;
const INPUT_TEXT = String.raw`printf '\n\346\274\242 %s\n' $((6 * 7))` + '\r';
const EXPECTED_LINE = '漢 42';

const describeWithHermes = hasHermes ? describe : describe.skip;

describeWithHermes('on the Hermes VM', () => {
  let bundle: string;

  beforeAll(() => {
    bundle = execFileSync(process.execPath, [BUILD_SCRIPT_PATH], {
      encoding: 'utf8',
      maxBuffer: MAX_BUNDLE_BYTES,
    });
  });

  async function runShellCommand(protocol: 'ssh' | 'mosh', server: SshServer) {
    const login = pick(server, ['host', 'port', 'username', 'privateKeyText']);
    return runOnHermes(bundle, { ...login, protocol, inputText: INPUT_TEXT }, EXPECTED_LINE);
  }

  describeOpenSshServers((startServer) => {
    it('runs a shell command over SSH', async () => {
      expect(await runShellCommand('ssh', await startServer())).toContain(EXPECTED_LINE);
    });
  });

  describeWithPrograms('mosh-server', ['sshd', 'mosh-server'], () => {
    const startServer = stopAfterEachTest(startSshServer);

    it('runs a shell command over mosh', async () => {
      expect(await runShellCommand('mosh', await startServer())).toContain(EXPECTED_LINE);
    });
  });
});
