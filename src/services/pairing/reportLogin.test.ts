import { startConnectionHarness } from '../../../test/support/ssh/startConnectionHarness';
import { createPairingSecret } from '../../protocols/envelope/pairingKeys';
import { decodeUtf8 } from '../../utils/encoding';

/** The computer knows the phone's login as it was before the host had a key. */
async function startPairedHost() {
  const harness = await startConnectionHarness();
  const { pairingRegistry, connectionService } = harness.runtime;
  const hostId = harness.host.id;
  const { id } = await pairingRegistry.addPairing(createPairingSecret(), {
    hostId,
    computerName: 'Studio',
  });
  await pairingRegistry.updatePairing(id, { state: 'active', reportedLogin: { clientId: hostId } });
  const runCommand = jest.fn().mockRejectedValue(new Error('no host helper'));
  jest.spyOn(connectionService, 'getRemoteHost').mockReturnValue({ runCommand });
  return { ...harness, runCommand };
}

it('reports a key that was added after the pairing on the next connection', async () => {
  const { runtime, host, getConnection, runCommand } = await startPairedHost();
  const keyId = await runtime.keyService.generateKey('Key');
  await runtime.hostRepository.updateRecord(host.id, { authMethod: 'key', keyId });

  await getConnection();

  expect(JSON.parse(decodeUtf8(runCommand.mock.calls[0][1].stdin))).toMatchObject({
    method: 'recordLogin',
    login: { sshPublicKey: runtime.keyService.listKeys()[0].publicKeyLine },
  });
});

it('runs no command for a login that the computer already knows', async () => {
  const { getConnection, runCommand } = await startPairedHost();

  await getConnection();

  expect(runCommand).not.toHaveBeenCalled();
});
