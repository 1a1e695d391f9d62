import type { Host } from '../../types/host.types';
import type { BackupDependencies } from './backup.types';
import type { BackupContents, BackupHost, BackupKey } from './backupContents';
import { backupContentsSchema } from './backupContents';

async function readKeys({ keyService, credentialService }: BackupDependencies) {
  const keys: BackupKey[] = [];
  for (const key of keyService.listKeys()) {
    const privateKeyText = await credentialService.readSecret(key.id);
    if (privateKeyText !== undefined) {
      keys.push({ ...key, privateKeyText });
    }
  }
  return keys;
}

export async function readDictationSecret({
  credentialService,
}: BackupDependencies): Promise<string | undefined> {
  const credential = credentialService.findCredential('dictationKey');
  return credential && credentialService.readSecret(credential.id);
}

/** The result passes through the schema, which strips every field that must not be exported. */
export async function readContents(
  dependencies: BackupDependencies,
  hasCredentials: boolean,
): Promise<BackupContents> {
  const { hostRepository, hostService, knownHostRepository, pairingRegistry } = dependencies;
  const pairedHostIds = new Set(pairingRegistry.listPairings().map(({ hostId }) => hostId));

  async function readHost(host: Host): Promise<BackupHost> {
    return {
      host,
      knownHost: knownHostRepository.findById(host.id),
      wasPaired: pairedHostIds.has(host.id),
      ...(hasCredentials && (await hostService.readSecrets(host.id))),
    };
  }

  return backupContentsSchema.parse({
    exportedAt: new Date().toISOString(),
    hasCredentials,
    hosts: await Promise.all(hostRepository.getAll().map(readHost)),
    keys: hasCredentials ? await readKeys(dependencies) : [],
    dictationSecret: hasCredentials ? await readDictationSecret(dependencies) : undefined,
    themes: dependencies.themeRepository.getAll(),
    shortcuts: dependencies.shortcutService.getShortcuts(),
    settings: dependencies.settingsService.getSettings(),
  });
}
