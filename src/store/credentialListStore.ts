import type { CredentialService } from '../services/credential.service';
import type { KeyService, SshKey } from '../services/keys/key.service';
import type { Credential } from '../types/credential.types';
import { createDerivedStore } from './createDerivedStore';

interface CredentialListState {
  credentials: readonly Credential[];
  keys: readonly SshKey[];
}

export function createCredentialListStore(
  credentialService: CredentialService,
  keyService: KeyService,
) {
  return createDerivedStore<CredentialListState>([credentialService], () => ({
    credentials: credentialService.listCredentials(),
    keys: keyService.listKeys(),
  }));
}
