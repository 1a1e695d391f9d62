import type { CredentialService } from '../services/credential.service';
import type { KeyService, SshKey } from '../services/keys/key.service';
import type { Credential } from '../types/credential.types';
import { createDerivedStore } from './createDerivedStore';

interface CredentialState {
  credentials: readonly Credential[];
  keys: readonly SshKey[];
}

export function createCredentialStore(
  credentialService: CredentialService,
  keyService: KeyService,
) {
  return createDerivedStore<CredentialState>([credentialService], () => ({
    credentials: credentialService.listCredentials(),
    keys: keyService.listKeys(),
  }));
}
