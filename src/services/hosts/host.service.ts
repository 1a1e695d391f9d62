import type { Host } from '../../types/host.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { createId } from '../../utils/createId';
import type { ConnectionService, HostDraft } from '../connections/connection.types';
import { savePassword } from '../connections/savedPassword';
import type { CredentialService } from '../credential.service';
import type { Repository } from '../storage/repository';

type HostSecretKind = 'password' | 'tunnelSecret';
type DeletionListener = (hostId: string) => Promise<void>;

interface HostServiceDependencies {
  hostRepository: Repository<Host>;
  credentialService: CredentialService;
  connectionService: Pick<
    ConnectionService,
    'removeHostState' | 'readSavedPassword' | 'saveDraftPin'
  >;
}

export interface HostService {
  /** Keeps a saved secret that the draft omits, and removes one that the host no longer uses. */
  saveHost: (draft: HostDraft) => Promise<void>;
  readSecrets: (hostId: string) => Promise<Pick<HostDraft, HostSecretKind>>;
  duplicateHost: (host: Host, name: string) => Promise<void>;
  deleteHost: (hostId: string) => Promise<void>;
  /** `deleteHost` waits for `listener`, which can still connect to the host. */
  onBeforeDelete: (listener: DeletionListener) => Unsubscribe;
  removePassword: (hostId: string) => Promise<void>;
}

export function createHostService({
  hostRepository,
  credentialService,
  connectionService,
}: HostServiceDependencies): HostService {
  const deletionListeners = new Set<DeletionListener>();

  async function readSecrets(hostId: string) {
    const host = hostRepository.findById(hostId);
    const tunnelCredential = credentialService.findCredential('tunnelSecret', hostId);
    return {
      password: host && (await connectionService.readSavedPassword(host)),
      tunnelSecret: tunnelCredential && (await credentialService.readSecret(tunnelCredential.id)),
    };
  }

  async function saveTunnelSecret(hostId: string, secret: string): Promise<void> {
    const savedCredential = credentialService.findCredential('tunnelSecret', hostId);
    await credentialService.saveCredential(
      { ...savedCredential, kind: 'tunnelSecret', hostId },
      secret,
    );
  }

  async function removeSecret(hostId: string, kind: HostSecretKind): Promise<void> {
    const credential = credentialService.findCredential(kind, hostId);
    if (credential) {
      await credentialService.removeCredential(credential.id);
    }
  }

  async function saveHost({ host, password, tunnelSecret }: HostDraft): Promise<void> {
    const usesPassword = host.authMethod === 'password';
    const usesTunnel = host.tunnelHostname !== undefined;
    if (usesPassword && password !== undefined) {
      await savePassword(credentialService, host, password);
    }
    if (usesTunnel && tunnelSecret !== undefined) {
      await saveTunnelSecret(host.id, tunnelSecret);
    }

    const tunnelCredential = credentialService.findCredential('tunnelSecret', host.id);
    await hostRepository.saveRecord({
      ...host,
      tunnelSecretRef: usesTunnel ? tunnelCredential?.id : undefined,
      lastConnectedAt: hostRepository.findById(host.id)?.lastConnectedAt,
    });
    await connectionService.saveDraftPin(host);

    // Removed last, so that a failed save leaves the previous record with its secrets.
    if (!usesPassword) {
      await removeSecret(host.id, 'password');
    }
    if (!usesTunnel) {
      await removeSecret(host.id, 'tunnelSecret');
    }
  }

  return {
    saveHost,
    readSecrets,
    async duplicateHost(host, name) {
      await saveHost({
        host: { ...host, id: createId(), name, createdAt: new Date().toISOString() },
        ...(await readSecrets(host.id)),
      });
    },
    async deleteHost(hostId) {
      await Promise.all([...deletionListeners].map((listener) => listener(hostId)));
      await removeSecret(hostId, 'password');
      await removeSecret(hostId, 'tunnelSecret');
      await hostRepository.removeRecord(hostId);
      await connectionService.removeHostState(hostId);
    },
    onBeforeDelete(listener) {
      deletionListeners.add(listener);
      return () => deletionListeners.delete(listener);
    },
    removePassword: (hostId) => removeSecret(hostId, 'password'),
  };
}
