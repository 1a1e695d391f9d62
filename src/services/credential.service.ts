import type { Credential, CredentialKind } from '../types/credential.types';
import { credentialSchema } from '../types/credential.types';
import type { Unsubscribe } from '../types/subscription.types';
import { createId } from '../utils/createId';
import type { Database } from './storage/database';
import type { SecretStorage } from './storage/secretStorage';

/** With an `id`, replaces that credential; without one, creates a credential. */
type CredentialInput = Partial<Credential> & Pick<Credential, 'kind'>;

export interface CredentialService {
  listCredentials: () => readonly Credential[];
  /** Finds a host's credential of `kind`, or the phone's own if `hostId` is absent. */
  findCredential: (kind: CredentialKind, hostId?: string) => Credential | undefined;
  /** Resolves with `undefined` if an OS restore brought the record without its secret. */
  readSecret: (credentialId: string) => Promise<string | undefined>;
  saveCredential: (input: CredentialInput, secret: string) => Promise<Credential>;
  renameCredential: (credentialId: string, name: string) => Promise<void>;
  removeCredential: (credentialId: string) => Promise<void>;
  onChange: (listener: () => void) => Unsubscribe;
}

export function createCredentialService(
  database: Database,
  secretStorage: SecretStorage,
): CredentialService {
  const repository = database.openRepository({
    collection: 'credentials',
    version: 1,
    schema: credentialSchema,
  });

  return {
    listCredentials: repository.getAll,
    findCredential: (kind, hostId) =>
      repository
        .getAll()
        .find((credential) => credential.kind === kind && credential.hostId === hostId),
    readSecret: secretStorage.readSecret,
    async saveCredential(input, secret) {
      const credential = {
        ...input,
        id: input.id ?? createId(),
        createdAt: input.createdAt ?? new Date().toISOString(),
      };
      await secretStorage.writeSecret(credential.id, secret);
      await repository.saveRecord(credential);
      return credential;
    },
    renameCredential: (credentialId, name) => repository.updateRecord(credentialId, { name }),
    async removeCredential(credentialId) {
      await secretStorage.removeSecret(credentialId);
      await repository.removeRecord(credentialId);
    },
    onChange: repository.onChange,
  };
}
