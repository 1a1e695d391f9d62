import { refuseLogins } from '../../../test/support/ssh/authScripts';
import type { SshScript } from '../../../test/support/ssh/createScriptedSshPeer';
import { OTHER_SECRET_KEY } from '../../../test/support/ssh/createScriptedSshPeer';
import { startConnectionHarness } from '../../../test/support/ssh/startConnectionHarness';
import type { ErrorCode } from '../../types/error.types';
import { AppError } from '../../utils/appError';
import { createId } from '../../utils/createId';
import { CONNECT_TIMEOUT_WITH_TUNNEL_MS } from './openRoute';

async function startTunnelHarness(directErrorCode?: ErrorCode, script?: SshScript) {
  const tunnelSecretRef = createId();
  const host = { tunnelHostname: 'ssh.tunnel.test', tunnelClientId: 'id.access', tunnelSecretRef };
  const harness = await startConnectionHarness({ host, script });
  await harness.runtime.credentialService.saveCredential(
    { id: tunnelSecretRef, kind: 'tunnelSecret' },
    'token',
  );
  if (directErrorCode) {
    harness.connectTcp.mockRejectedValue(new AppError(directErrorCode, 'set by the test'));
  }
  return { ...harness, tunnelSecretRef };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports a key whose secret is missing', async () => {
  const { getConnection } = await startConnectionHarness({
    host: { authMethod: 'key', keyId: createId() },
  });

  await expect(getConnection()).rejects.toMatchObject({ code: 'keySecretMissing' });
});

describe('cached key exchange', () => {
  it('is stored after a login', async () => {
    const { getConnection, runtime } = await startConnectionHarness();

    await getConnection();
    await jest.advanceTimersByTimeAsync(0);

    expect(runtime.knownHostRepository.getAll()).toMatchObject([
      { keyExchangeName: 'curve25519-sha256' },
    ]);
  });

  it('causes one redial if the server no longer has it', async () => {
    const { getConnection, runtime, host, peers } = await startConnectionHarness();
    await runtime.hostKeyService.saveKeyExchange(host.id, 'curve25519-sha256@libssh.org');

    await getConnection();

    expect(peers.map((peer) => peer.isClosedByClient())).toEqual([true, false]);
  });
});

describe('tunnel fallback', () => {
  it('tries the direct route first, with a short timeout', async () => {
    const { getConnection, connectTcp } = await startTunnelHarness();

    expect(await getConnection()).toMatchObject({ route: 'direct', remoteAddress: '192.0.2.1' });
    expect(connectTcp.mock.calls).toMatchObject([[{ timeoutMs: CONNECT_TIMEOUT_WITH_TUNNEL_MS }]]);
  });

  it.each<ErrorCode>(['dnsLookupFailed', 'connectionRefused', 'hostUnreachable', 'connectTimeout'])(
    'uses the tunnel after %s',
    async (code) => {
      const { getConnection } = await startTunnelHarness(code);

      expect(await getConnection()).toMatchObject({ route: 'tunnel', remoteAddress: undefined });
    },
  );

  it.each([
    ['keyRequired', refuseLogins('publickey')],
    ['hostSignatureInvalid', { signingSecretKey: OTHER_SECRET_KEY }],
  ])('does not use the tunnel after %s', async (code, script) => {
    const { getConnection, connectWebSocket } = await startTunnelHarness(undefined, script);

    await expect(getConnection()).rejects.toMatchObject({ code });
    expect(connectWebSocket).not.toHaveBeenCalled();
  });

  it("verifies the host's pin on the tunnel too", async () => {
    const script = { hostSecretKey: OTHER_SECRET_KEY };
    const { getConnection, waitForPrompt } = await startTunnelHarness('hostUnreachable', script);
    const connectPromise = getConnection();

    (await waitForPrompt('changedHostKey')).cancel();

    await expect(connectPromise).rejects.toMatchObject({ code: 'hostKeyChanged' });
  });

  it('reports a missing tunnel secret', async () => {
    const { getConnection, runtime, tunnelSecretRef } = await startTunnelHarness('hostUnreachable');

    await runtime.credentialService.removeCredential(tunnelSecretRef);

    await expect(getConnection()).rejects.toMatchObject({ code: 'tunnelSecretMissing' });
  });
});
