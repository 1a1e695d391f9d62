import { uniqBy } from 'es-toolkit';
import { describeWithPrograms } from '../describeWithPrograms';
import { findProgramPaths } from '../findProgram';
import { hasPrivateAccounts } from '../loginSandbox';
import type { SshServer, SshServerOptions } from '../startSshServer';
import { getSshdVersion, startSshServer } from '../startSshServer';
import { startDropbearServer } from './startDropbearServer';

/** The server runs until the current test ends. */
type StartServer = (options?: SshServerOptions) => Promise<SshServer>;
type DeclareTests = (startServer: StartServer) => void;

export function stopAfterEachTest(startServer: StartServer): StartServer {
  const servers: SshServer[] = [];
  afterEach(() => Promise.all(servers.splice(0).map((server) => server.stop())));
  return async (options) => {
    const server = await startServer(options);
    servers.push(server);
    return server;
  };
}

export function describeWithPrivateAccounts(title: string, declareTests: () => void): void {
  if (hasPrivateAccounts) {
    describe(title, declareTests);
  } else {
    describe.skip(`${title} (needs root, for a private mount namespace)`, declareTests);
  }
}

/** Declares a suite for each version of sshd on PATH that is at least `minVersion`. */
export function describeOpenSshServers(declareTests: DeclareTests, minVersion = 0): void {
  const sshdPaths = uniqBy(findProgramPaths('sshd'), getSshdVersion).filter(
    (sshdPath) => getSshdVersion(sshdPath) >= minVersion,
  );
  if (sshdPaths.length === 0) {
    const programName = minVersion > 0 ? `sshd ${minVersion} or later` : 'sshd';
    describeWithPrograms('OpenSSH', [programName], () => declareTests(startSshServer));
  }
  for (const sshdPath of sshdPaths) {
    describe(`OpenSSH ${getSshdVersion(sshdPath)}`, () => {
      declareTests(stopAfterEachTest((options) => startSshServer({ ...options, sshdPath })));
    });
  }
}

/** Declares a suite for each OpenSSH server and for Dropbear. */
export function describeSshServers(declareTests: DeclareTests): void {
  describeOpenSshServers(declareTests);
  describeWithPrograms('Dropbear', ['dropbear', 'dropbearconvert'], () => {
    describeWithPrivateAccounts('on a private account', () => {
      declareTests(stopAfterEachTest(startDropbearServer));
    });
  });
}
