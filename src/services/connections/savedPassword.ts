import type { Host } from '../../types/host.types';
import type { CredentialService } from '../credential.service';
import type { HostKeyService } from './hostKey.service';

export interface SavedPasswordDependencies {
  credentialService: CredentialService;
  hostKeyService: HostKeyService;
}

/** Serializes the fields that decide which SSH server `host` reaches. */
export function getServerAddress({ hostname, port, tunnelHostname = '' }: Host): string {
  return [hostname, port, tunnelHostname].join(' ').toLowerCase();
}

/**
 * After an edit of the address, the password is returned only while the host key that was pinned
 * at the password's own address is still the pinned one, which proves the computer is the same.
 */
export async function readSavedPassword(
  { credentialService, hostKeyService }: SavedPasswordDependencies,
  host: Host,
): Promise<string | undefined> {
  const credential = credentialService.findCredential('password', host.id);
  if (!credential) {
    return undefined;
  }
  const { id, serverAddress } = credential;
  const isForThisServer =
    serverAddress === undefined ||
    serverAddress === getServerAddress(host) ||
    serverAddress === hostKeyService.findKnownHost(host.id)?.serverAddress;
  return isForThisServer ? credentialService.readSecret(id) : undefined;
}

export async function savePassword(
  credentialService: CredentialService,
  host: Host,
  password: string,
): Promise<void> {
  const savedCredential = credentialService.findCredential('password', host.id);
  await credentialService.saveCredential(
    {
      ...savedCredential,
      kind: 'password',
      hostId: host.id,
      serverAddress: getServerAddress(host),
    },
    password,
  );
}
