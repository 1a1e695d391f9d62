import { chmod } from 'node:fs/promises';
import { buildHost } from '../../../test/builders/buildHost';
import type { HostHelper } from '../../../test/support/createHostHelper';
import { createHostHelper } from '../../../test/support/createHostHelper';
import type { LocalRunCommand } from '../../../test/support/createLocalRunCommand';
import { createLocalRunCommand } from '../../../test/support/createLocalRunCommand';
import { setUpInbox } from '../../../test/support/inbox/setUpInbox';
import { startQrPairing } from '../../../test/support/inbox/startQrPairing';
import { waitUntil } from '../../../test/support/waitUntil';
import { hostHelperSource } from '../../generated/hostHelperBundle';
import { createPairingOffer, parsePairingOffer } from '../../protocols/envelope/qrPairing';
import { AppError } from '../../utils/appError';

const { getRelay, startPhone, startPairedPhone, receiveRequest } = setUpInbox();
let helper: HostHelper;
let shell: LocalRunCommand;

function setUpComputer() {
  beforeEach(async () => {
    helper = await createHostHelper();
    shell = createLocalRunCommand({ environment: { HOME: helper.homeDirectory } });
  });
  afterEach(async () => {
    shell.dispose();
    await helper.dispose();
  });
}

/** Starts a phone with one saved host, whose commands run in a local shell instead of over SSH. */
async function startPhoneWithHost(overrides = {}) {
  const phone = await startPhone(overrides);
  const host = buildHost();
  const runCommand = jest.fn(shell.runCommand);
  await phone.hostRepository.saveRecord(host);
  jest.spyOn(phone.connectionService, 'getConnection').mockResolvedValue({ runCommand });
  jest.spyOn(phone.connectionService, 'getRemoteHost').mockReturnValue({ runCommand });
  return { ...phone, ...phone.pairingService, host, runCommand };
}

const listRelayPairings = async (phone) => (await phone.relayService.fetchStoredDevice()).pairings;

describe('over SSH', () => {
  setUpComputer();

  it('receives a test through the host helper and the relay', async () => {
    const phone = await startPhoneWithHost();
    const { pairingId } = await phone.pairOverSsh(phone.host.id);

    await phone.sendTest(pairingId);

    expect(phone.readItem(phone.listItems()[0].id)?.event.content.type).toBe('test');
  });

  it.each([
    ['nodeOutdated', 'echo v18.20.0'],
    ['nodeMissing', 'exit 127'],
  ])('fails with %s before it registers', async (code, nodeScript) => {
    const phone = await startPhoneWithHost();
    await helper.writeFile('.volta/bin/node', `#!/bin/sh\n${nodeScript}\n`);
    await chmod(helper.resolvePath('.volta/bin/node'), 0o700);

    await expect(phone.pairOverSsh(phone.host.id)).rejects.toMatchObject({ code });

    expect(phone.http.requests).toEqual([]);
  });

  it('does not give the relay the hostname of a host that is named after it', async () => {
    const phone = await startPhoneWithHost();
    await phone.hostRepository.updateRecord(phone.host.id, { name: phone.host.hostname });

    await phone.pairOverSsh(phone.host.id);

    expect(await listRelayPairings(phone)).toMatchObject([{ computerName: 'Computer' }]);
  });

  it('needs an address in a build without one', async () => {
    const phone = await startPhoneWithHost({ defaultRelayUrl: undefined });

    await expect(phone.pairOverSsh(phone.host.id)).rejects.toMatchObject({
      code: 'relayAddressMissing',
    });
  });

  it('leaves no pairing if the connection drops while the key is shared', async () => {
    const phone = await startPhoneWithHost();
    const onStepStart = (step) =>
      step === 'shareKey' &&
      phone.runCommand.mockRejectedValue(new AppError('connectionLost', 'reset'));

    await expect(phone.pairOverSsh(phone.host.id, { onStepStart })).rejects.toThrow('reset');
    await phone.refreshPairings();

    expect([phone.pairingRegistry.listPairings(), await listRelayPairings(phone)]).toEqual([
      [],
      [],
    ]);
  });

  it('keeps the secret when a paired host is paired again', async () => {
    const phone = await startPhoneWithHost();
    const { pairingId } = await phone.pairOverSsh(phone.host.id);

    const { status } = await phone.pairOverSsh(phone.host.id);

    expect(status.devices).toMatchObject([{ pairingId }]);
  });

  it('replaces a stale pairing on both sides', async () => {
    const phone = await startPhoneWithHost();
    await phone.pairOverSsh(phone.host.id);
    await phone.pairingRegistry.eraseSecrets();

    const { pairingId } = await phone.pairOverSsh(phone.host.id);

    expect(phone.pairingRegistry.listPairings()).toMatchObject([
      { id: pairingId, state: 'active' },
    ]);
    expect((await helper.callApi({ method: 'getStatus' })).devices).toMatchObject([{ pairingId }]);
  });

  it('removes the hooks of an agent that is deselected', async () => {
    const phone = await startPhoneWithHost();
    const { pairingId } = await phone.pairOverSsh(phone.host.id);
    await phone.setHookedAgents(pairingId, ['claude', 'codex']);

    await phone.setHookedAgents(pairingId, ['codex']);

    expect(await helper.readFile('.claude/settings.json')).not.toContain('handle-hook');
    expect(await helper.readFile('.codex/hooks.json')).toContain('handle-hook');
  });

  it('updates the host helper to the bundled one', async () => {
    const phone = await startPhoneWithHost();
    const { pairingId } = await phone.pairOverSsh(phone.host.id);
    await helper.writeFile('.holdfast/helper.mjs', '// an older version');

    await phone.updateHelper(pairingId);

    expect(await helper.readFile('.holdfast/helper.mjs')).toHaveLength(hostHelperSource.length);
  });

  it('removes the hooks when the last phone unpairs', async () => {
    const phone = await startPhoneWithHost();
    const { pairingId } = await phone.pairOverSsh(phone.host.id);
    await phone.setHookedAgents(pairingId, ['claude']);

    expect(await phone.unpairComputer(pairingId)).toEqual({ wasComputerReached: true });

    expect(await helper.readFile('.claude/settings.json')).not.toContain('handle-hook');
  });
});

describe('by QR code', () => {
  setUpComputer();

  const createOffer = (relayUrl) =>
    createPairingOffer({ relayUrl, hostname: 'studio.invalid', username: 'dev' }).offer;

  async function scanCode(answer) {
    const phone = await startPhone();
    const computer = await startQrPairing(helper, getRelay().url);
    const onConfirmationCode = jest.fn(() => computer.answerConfirmation(answer));
    await phone.pairingService.pairByQrCode(parsePairingOffer(computer.offerText), {
      onConfirmationCode,
    });
    return { phone, computer, onConfirmationCode };
  }

  /** Claims `offer`, and cancels as soon as the confirmation code is shown. */
  function cancelQrPairing(phone, offer) {
    const controller = new AbortController();
    const options = { onConfirmationCode: () => controller.abort(), signal: controller.signal };
    return phone.pairingService.pairByQrCode(offer, options).catch((error) => error.code);
  }

  it('pairs once the user confirms the code that both sides show', async () => {
    const { phone, computer, onConfirmationCode } = await scanCode('y');

    expect(onConfirmationCode).toHaveBeenCalledWith(await computer.readConfirmationCode());
    expect(phone.pairingRegistry.listPairings()).toMatchObject([{ state: 'active' }]);
  });

  it('lets revoke-device remove the key of the host that the user picks', async () => {
    const { phone } = await scanCode('y');
    const { pairingId } = await waitUntil(
      async () => (await helper.callApi({ method: 'getStatus' })).devices[0],
    );
    const host = buildHost({ authMethod: 'key', keyId: await phone.keyService.generateKey('Key') });
    await phone.hostRepository.saveRecord(host);
    await helper.writeFile('.ssh/authorized_keys', phone.keyService.listKeys()[0].publicKeyLine);
    jest.spyOn(phone.connectionService, 'getRemoteHost').mockReturnValue(shell);

    await phone.pairingService.assignHost(pairingId, host);
    await waitUntil(() => phone.pairingRegistry.findPairing(pairingId).reportedLogin);
    await helper.runCommand(['revoke-device', pairingId, '--yes']);

    expect(await helper.readFile('.ssh/authorized_keys')).toBe('');
  });

  it('fails if the user declines on the computer', async () => {
    await expect(scanCode('n')).rejects.toMatchObject({ code: 'pairingDeclined' });
  });

  it('leaves no pairing after it is cancelled', async () => {
    const phone = await startPhone();

    await cancelQrPairing(phone, createOffer(getRelay().url));
    await phone.pairingService.refreshPairings();

    expect(await listRelayPairings(phone)).toEqual([]);
  });

  it('refuses a code that another phone has used', async () => {
    const offer = createOffer(getRelay().url);
    await cancelQrPairing(await startPhone(), offer);

    expect(await cancelQrPairing(await startPhone(), offer)).toBe('pairingCodeUsed');
  });

  it('refuses a code for another relay', async () => {
    expect(await cancelQrPairing(await startPhone(), createOffer(`${getRelay().url}/other`))).toBe(
      'pairingRelayMismatch',
    );
  });
});

describe('a paired computer', () => {
  it('is unpaired although it cannot be reached, and the relay follows when online', async () => {
    const { phone, computer } = await receiveRequest();
    phone.adapters.network.setOnline(false);

    const result = await phone.pairingService.unpairComputer(computer.pairingId);
    phone.adapters.network.setOnline(true);
    await waitUntil(async () => !(await computer.isAccepted()));

    expect(result).toEqual({ wasComputerReached: false });
    expect(phone.listItems()).toEqual([]);
  });

  it('is shown as revoked after it removes this phone', async () => {
    const { phone, computer } = await startPairedPhone();

    await computer.revokePairing();
    await phone.pairingService.refreshPairings();

    expect(phone.pairingRegistry.listPairings()).toMatchObject([{ state: 'revoked' }]);
  });

  it('is renamed on the relay with its host', async () => {
    const { phone, computer } = await startPairedPhone();

    await phone.hostRepository.updateRecord(computer.host.id, { name: 'Laptop' });
    await waitUntil(async () => (await listRelayPairings(phone))[0].computerName !== 'Studio');

    expect(await listRelayPairings(phone)).toMatchObject([{ computerName: 'Laptop' }]);
  });

  it('keeps its requests after its host is deleted', async () => {
    const { phone, computer, itemId } = await receiveRequest();

    await phone.hostService.deleteHost(computer.host.id);
    await waitUntil(() => !phone.readItem(itemId)?.hostId);

    expect(phone.readItem(itemId)).toMatchObject({ status: 'pending', computerName: 'Studio' });
  });
});
