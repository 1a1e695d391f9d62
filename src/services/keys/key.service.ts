import type { PlatformAdapters } from '../../platform/platformAdapters.types';
import { generateKeyPair } from '../../protocols/ssh/keys/generateKeyPair';
import { importPrivateKey, MAX_KEY_TEXT_LENGTH } from '../../protocols/ssh/keys/importPrivateKey';
import { describePublicKeyLine } from '../../protocols/ssh/keys/publicKey';
import { decodeUtf8 } from '../../utils/encoding';
import type { CredentialService } from '../credential.service';
import { readLocalFile } from '../files/localFiles';

export interface SshKey {
  id: string;
  name: string;
  publicKeyLine: string;
  keyType: string;
  fingerprint: string;
}

interface KeyImport {
  keyText: string;
  passphrase?: string;
  /** Used if the key has no comment. */
  fallbackName: string;
}

export interface KeyService {
  listKeys: () => SshKey[];
  /** Generates an Ed25519 key, and resolves with its id. */
  generateKey: (name: string) => Promise<string>;
  /** Resolves with the key's id. Importing a known key again restores its secret under that id. */
  importKey: (keyImport: KeyImport) => Promise<string>;
  /** Resolves with `undefined` if the user cancels. */
  pickKeyFile: () => Promise<{ fileName: string; keyText: string } | undefined>;
}

export function createKeyService(
  credentialService: CredentialService,
  { filePicker, device }: Pick<PlatformAdapters, 'filePicker' | 'device'>,
): KeyService {
  function listKeys(): SshKey[] {
    return credentialService
      .listCredentials()
      .flatMap(({ id, name = '', publicKey }) =>
        publicKey
          ? [{ ...describePublicKeyLine(publicKey), id, name, publicKeyLine: publicKey }]
          : [],
      );
  }

  async function saveKeyPair(
    { privateKeyText, publicKeyLine }: ReturnType<typeof generateKeyPair>,
    name: string,
  ): Promise<string> {
    const { fingerprint } = describePublicKeyLine(publicKeyLine);
    const knownKey = listKeys().find((key) => key.fingerprint === fingerprint);
    const credential = await credentialService.saveCredential(
      {
        id: knownKey?.id,
        kind: 'privateKey',
        name: knownKey?.name ?? name,
        publicKey: publicKeyLine,
      },
      privateKeyText,
    );
    return credential.id;
  }

  return {
    listKeys,
    generateKey: (name) =>
      saveKeyPair(generateKeyPair(`holdfast@${device.modelName.replaceAll(/\W+/g, '-')}`), name),
    async importKey({ keyText, passphrase, fallbackName }) {
      const keyPair = await importPrivateKey(keyText, passphrase);
      return saveKeyPair(keyPair, keyPair.comment || fallbackName);
    },
    async pickKeyFile() {
      const file = await filePicker.pickFile();
      if (!file) {
        return undefined;
      }
      const bytes = await readLocalFile(file, MAX_KEY_TEXT_LENGTH, 'keyTooLarge');
      return { fileName: file.name, keyText: decodeUtf8(bytes) };
    },
  };
}
