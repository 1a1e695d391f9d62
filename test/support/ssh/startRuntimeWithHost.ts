import { decodeBase64 } from '../../../src/utils/encoding';
import { buildHost } from '../../builders/buildHost';
import { nodeSockets } from '../nodeSockets';
import type { SshServer } from '../startSshServer';
import { startTestRuntime } from '../startTestRuntime';

/** Starts the app on real sockets, with `server` saved as a host and its host key pinned. */
export async function startRuntimeWithHost(server: SshServer, sockets = nodeSockets) {
  const { runtime } = await startTestRuntime(sockets);
  const key = await runtime.credentialService.saveCredential(
    { kind: 'privateKey' },
    server.privateKeyText,
  );
  const { host: hostname, port, username } = server;
  const host = buildHost({ hostname, port, username, authMethod: 'key', keyId: key.id });
  await runtime.hostRepository.saveRecord(host);
  await runtime.hostKeyService.pinHostKey(
    host.id,
    decodeBase64(server.hostPublicKeyLine.split(' ')[1]!),
  );
  return { ...runtime, host };
}
