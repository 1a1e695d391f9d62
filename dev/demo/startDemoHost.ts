import { utils } from 'ssh2';
import { findProgram } from '../../test/support/findProgram';
import type { DemoHostConfig } from '../backendConfig';
import { LOOPBACK_ADDRESS } from '../loopback';
import { createDemoHome } from './createDemoHome';
import type { DemoHostDefinition, DemoSecrets } from './demo.types';
import { startDemoSshServer } from './ssh/startDemoSshServer';

export type DemoHost = Awaited<ReturnType<typeof startDemoHost>>;

function getPublicKeyBase64(privateKeyText: string): string {
  const key = utils.parseKey(privateKeyText);
  if (key instanceof Error) {
    throw key;
  }
  return key.getPublicSSH().toString('base64');
}

export async function startDemoHost(definition: DemoHostDefinition, secrets: DemoSecrets) {
  const hostKeyBase64 = getPublicKeyBase64(secrets.hostKey);
  const home = await createDemoHome(definition);
  const server = await startDemoSshServer(home, secrets);
  const config: DemoHostConfig = {
    id: definition.id,
    name: definition.name,
    hostname: LOOPBACK_ADDRESS,
    port: server.port,
    username: home.environment.USER,
    protocol: findProgram('mosh-server') ? definition.protocol : 'ssh',
    password: secrets.password,
    hostKeyBase64,
  };

  return {
    ...server,
    config,
    homeDirectory: home.environment.HOME,
    environment: home.environment,
    provisionHome: home.provisionHome,
    /** Runs `script` in the home directory, without SSH. Resolves with stdout if it exits with 0. */
    runCommand: async (script: string) => {
      await home.provisionHome();
      return home.runProgram(home.environment.SHELL, ['-c', script]);
    },
    stop: async () => {
      await server.stop();
      await home.removeHome();
    },
  };
}
