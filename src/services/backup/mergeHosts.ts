import { groupBy, uniqBy } from 'es-toolkit';
import type { Host } from '../../types/host.types';
import { createId } from '../../utils/createId';
import { getServerAddress } from '../connections/savedPassword';
import type { BackupDependencies, LocalIds } from './backup.types';
import type { BackupHost } from './backupContents';

/** A saved host that conflicts with the backup takes nothing from it. */
type HostConflict = 'addressDiffers' | 'hostKeyDiffers';

export interface HostMatch {
  entry: BackupHost;
  /** The host as it is, or will be, saved on this phone. */
  host: Host;
  status: 'added' | 'alreadySaved' | HostConflict;
}

interface References {
  keyIds: LocalIds;
  themeIds: LocalIds;
}

export function isConflict(status: HostMatch['status']): status is HostConflict {
  return status === 'addressDiffers' || status === 'hostKeyDiffers';
}

function getAddress(host: Host): string {
  return JSON.stringify([host.username, getServerAddress(host)]);
}

/** Pairs each of `entries` with at most one saved host: by id, and otherwise by address. */
export function matchHosts(
  { hostRepository, knownHostRepository, credentialService }: BackupDependencies,
  entries: readonly BackupHost[],
  { keyIds, themeIds }: References,
): HostMatch[] {
  const backupIds = new Set(entries.map(({ host }) => host.id));
  const unmatchedHosts = groupBy(
    hostRepository.getAll().filter(({ id }) => !backupIds.has(id)),
    getAddress,
  );
  const idsWithSecrets = new Set(credentialService.listCredentials().map(({ hostId }) => hostId));

  function toNewHost({ id, keyId, themeId, ...host }: Host): Host {
    // A quarantined host leaves its password and host key behind, at an unknown address.
    const isIdInUse = idsWithSecrets.has(id) || knownHostRepository.findById(id) !== undefined;
    return {
      ...host,
      id: isIdInUse ? createId() : id,
      keyId: keyIds.get(keyId),
      themeId: themeIds.get(themeId) ?? themeId,
    };
  }

  function getStatus({ host, knownHost }: BackupHost, savedHost: Host): HostMatch['status'] {
    if (getAddress(host) !== getAddress(savedHost)) {
      return 'addressDiffers';
    }
    const pin = knownHostRepository.findById(savedHost.id);
    return pin && knownHost && pin.publicKeyLine !== knownHost.publicKeyLine
      ? 'hostKeyDiffers'
      : 'alreadySaved';
  }

  return uniqBy(entries, ({ host }) => host.id).map((entry) => {
    const savedHost =
      hostRepository.findById(entry.host.id) ?? unmatchedHosts[getAddress(entry.host)]?.shift();
    return savedHost
      ? { entry, host: savedHost, status: getStatus(entry, savedHost) }
      : { entry, host: toNewHost(entry.host), status: 'added' };
  });
}

/** Adds a new host, or gives a saved one what it lacks. Nothing that is saved is replaced. */
export async function mergeHost(
  { hostService, knownHostRepository, credentialService }: BackupDependencies,
  { entry, host, status }: HostMatch,
  { keyIds }: References,
): Promise<void> {
  if (isConflict(status)) {
    return;
  }
  // The host key goes first, so that an interrupted restore leaves no host without it.
  if (entry.knownHost && !knownHostRepository.findById(host.id)) {
    await knownHostRepository.saveRecord({
      ...entry.knownHost,
      id: host.id,
      serverAddress: getServerAddress(host),
    });
  }
  const savedSecrets = await hostService.readSecrets(host.id);
  const hasKey = credentialService.listCredentials().some(({ id }) => id === host.keyId);
  await hostService.saveHost({
    host: hasKey ? host : { ...host, keyId: keyIds.get(entry.host.keyId) },
    password: savedSecrets.password ?? entry.password,
    tunnelSecret: savedSecrets.tunnelSecret ?? entry.tunnelSecret,
  });
}
