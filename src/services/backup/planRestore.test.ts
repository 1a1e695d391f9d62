import { buildHost } from '../../../test/builders/buildHost';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import type { AppRuntime } from '../../createAppRuntime';
import { createPairingSecret } from '../../protocols/envelope/pairingKeys';
import { generateKeyPair } from '../../protocols/ssh/keys/generateKeyPair';
import { createId } from '../../utils/createId';
import { restoreContents } from './planRestore';
import { readContents, readDictationSecret } from './readContents';

const host = buildHost();
const THEME = {
  id: createId(),
  name: 'Dusk',
  source: 'custom' as const,
  background: '#101010',
  foreground: '#eeeeee',
  cursor: '#eeeeee',
  palette: Array(16).fill('#808080'),
};

let oldPhone: AppRuntime;
let newPhone: AppRuntime;

beforeEach(async () => {
  oldPhone = (await startTestRuntime()).runtime;
  newPhone = (await startTestRuntime()).runtime;
  await oldPhone.hostService.saveHost({ host, password: 'old password' });
});

async function transferBackup({ hasCredentials = true, shouldRestoreSettings = true } = {}) {
  return restoreContents(newPhone, await readContents(oldPhone, hasCredentials), {
    shouldRestoreSettings,
  });
}

async function pinNewHostKey(phone: AppRuntime) {
  const knownHost = {
    id: host.id,
    publicKeyLine: generateKeyPair('').publicKeyLine,
    pinnedAt: host.createdAt,
  };
  await phone.knownHostRepository.saveRecord(knownHost);
  return knownHost;
}

const listShortcutLabels = (phone: AppRuntime) =>
  phone.shortcutService.getShortcuts().map(({ label }) => label);

describe('contents', () => {
  it('hold no credential unless the user chose them', async () => {
    await oldPhone.keyService.generateKey('Phone key');

    expect(JSON.stringify(await readContents(oldPhone, false))).not.toMatch(
      /old password|PRIVATE KEY/,
    );
  });

  it('never hold a pairing, the relay identity or mosh state', async () => {
    const pairingSecret = createPairingSecret();
    const pairing = await oldPhone.pairingRegistry.addPairing(pairingSecret, {
      hostId: host.id,
      computerName: 'Studio',
    });
    await oldPhone.secretStorage.writeSecret('mosh-session', 'mosh-key');
    await oldPhone.settingsService.updateSettings({ relayDeviceId: 'device-id' });

    const text = JSON.stringify(await readContents(oldPhone, true));

    expect(
      [pairingSecret, pairing.id, 'mosh-key', 'device-id'].filter((value) => text.includes(value)),
    ).toEqual([]);
  });
});

describe('hosts', () => {
  it('are not duplicated when the same address was saved by hand', async () => {
    const savedHost = buildHost({ name: 'My Mac', hostname: host.hostname.toUpperCase() });
    await newPhone.hostService.saveHost({ host: savedHost });

    await transferBackup();

    expect(newPhone.hostRepository.getAll()).toEqual([savedHost]);
  });

  it('are both restored when they share an address', async () => {
    await oldPhone.hostService.duplicateHost(host, 'Studio copy');

    await transferBackup();

    expect(newPhone.hostRepository.getAll()).toHaveLength(2);
  });

  it.each([
    ['gain a missing password', undefined, 'old password'],
    ['keep a saved password', 'new password', 'new password'],
  ])('%s', async (_description, password, expectedPassword) => {
    await newPhone.hostService.saveHost({ host, password });

    await transferBackup();

    expect((await newPhone.hostService.readSecrets(host.id)).password).toBe(expectedPassword);
  });

  it('keep a pinned host key, and report the conflict', async () => {
    await pinNewHostKey(oldPhone);
    await newPhone.hostService.saveHost({ host });
    const knownHost = await pinNewHostKey(newPhone);

    const { hosts } = await transferBackup();

    expect(hosts).toMatchObject([{ status: 'hostKeyDiffers' }]);
    expect(newPhone.knownHostRepository.getAll()).toEqual([knownHost]);
  });

  it('keep their address, and take no password that belongs to another one', async () => {
    const movedHost = { ...host, hostname: 'moved.invalid' };
    await newPhone.hostService.saveHost({ host: movedHost });

    await transferBackup();

    expect(newPhone.hostRepository.getAll()).toEqual([movedHost]);
    expect(await newPhone.hostService.readSecrets(host.id)).toEqual({});
  });

  it('do not inherit the password of a quarantined host with the same id', async () => {
    await newPhone.credentialService.saveCredential({ kind: 'password', hostId: host.id }, 'saved');

    const { hosts } = await transferBackup({ hasCredentials: false });

    expect(await newPhone.hostService.readSecrets(hosts[0]!.host.id)).toEqual({});
  });

  it('cannot refer to a secret that only this phone has', async () => {
    const keyId = await newPhone.keyService.generateKey('Phone key');
    await oldPhone.hostRepository.updateRecord(host.id, {
      keyId,
      tunnelHostname: 'tunnel.invalid',
      tunnelSecretRef: keyId,
    });

    await transferBackup();

    expect(JSON.stringify(newPhone.hostRepository.getAll())).not.toContain(keyId);
  });

  it('get their key from a later restore that includes credentials', async () => {
    const keyId = await oldPhone.keyService.generateKey('Phone key');
    await oldPhone.hostService.saveHost({ host: { ...host, authMethod: 'key', keyId } });
    await transferBackup({ hasCredentials: false });

    await transferBackup();

    const restoredKeyId = newPhone.hostRepository.findById(host.id)!.keyId!;
    expect(await newPhone.credentialService.readSecret(restoredKeyId)).toBe(
      await oldPhone.credentialService.readSecret(keyId),
    );
  });

  it('use the saved copy of an identical theme', async () => {
    const savedTheme = { ...THEME, id: createId() };
    await oldPhone.themeRepository.saveRecord(THEME);
    await oldPhone.hostRepository.updateRecord(host.id, { themeId: THEME.id });
    await newPhone.themeRepository.saveRecord(savedTheme);

    await transferBackup();

    expect(newPhone.hostRepository.findById(host.id)?.themeId).toBe(savedTheme.id);
  });
});

describe('the dictation key', () => {
  const saveKey = (phone: AppRuntime, secret: string) =>
    phone.credentialService.saveCredential({ kind: 'dictationKey' }, secret);

  it.each([
    [true, 'old key'],
    [false, undefined],
  ])('with hasCredentials %s is restored as %s', async (hasCredentials, expectedSecret) => {
    await saveKey(oldPhone, 'old key');

    await transferBackup({ hasCredentials });

    expect(await readDictationSecret(newPhone)).toBe(expectedSecret);
  });

  it('does not replace a saved one', async () => {
    await saveKey(oldPhone, 'old key');
    await saveKey(newPhone, 'new key');

    await transferBackup();

    expect(await readDictationSecret(newPhone)).toBe('new key');
  });
});

describe('the key bar', () => {
  it('takes the order and deletions of the backup if it was never changed', async () => {
    await oldPhone.shortcutService.deleteShortcut(oldPhone.shortcutService.getShortcuts()[0]!.id);
    await oldPhone.shortcutService.moveShortcut(oldPhone.shortcutService.getShortcuts()[0]!.id, 3);

    await transferBackup();

    expect(listShortcutLabels(newPhone)).toEqual(listShortcutLabels(oldPhone));
  });

  it('keeps its own changes and gains the missing shortcuts', async () => {
    await oldPhone.shortcutService.addShortcut({ label: 'old', steps: [{ text: 'a' }] });
    await newPhone.shortcutService.addShortcut({ label: 'new', steps: [{ text: 'b' }] });
    const savedLabels = listShortcutLabels(newPhone);

    await transferBackup();

    expect(listShortcutLabels(newPhone)).toEqual([...savedLabels, 'old']);
  });
});

describe('settings', () => {
  it.each([
    [true, 'light'],
    [false, 'dark'],
  ])(
    'with shouldRestoreSettings %s have the appearance %s',
    async (shouldRestoreSettings, appearance) => {
      await oldPhone.settingsService.updateSettings({ appearance: 'light' });

      await transferBackup({ shouldRestoreSettings });

      expect(newPhone.settingsService.getSettings().appearance).toBe(appearance);
    },
  );

  it.each(['old', 'new'])('leave sharing off if the %s phone had it off', async (phoneName) => {
    await (phoneName === 'old' ? oldPhone : newPhone).settingsService.updateSettings({
      usageSharing: false,
    });

    await transferBackup();

    expect(newPhone.settingsService.getSettings().usageSharing).toBe(false);
  });
});

describe('a repeated restore', () => {
  it('changes nothing', async () => {
    await pinNewHostKey(oldPhone);
    await oldPhone.keyService.generateKey('Phone key');
    await oldPhone.themeRepository.saveRecord(THEME);
    await oldPhone.shortcutService.addShortcut({ label: 'gs', steps: [{ text: 'git status' }] });
    await transferBackup();
    const entries = await newPhone.adapters.storage.readAllEntries();

    await transferBackup();

    expect(await newPhone.adapters.storage.readAllEntries()).toEqual(entries);
  });

  it('completes one that a storage error interrupted', async () => {
    await pinNewHostKey(oldPhone);
    jest.spyOn(newPhone.hostRepository, 'saveRecord').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(transferBackup()).rejects.toThrow('ENOSPC');

    await transferBackup();

    expect(newPhone.hostRepository.getAll()).toMatchObject([{ name: host.name }]);
  });
});
