import { z } from 'zod';
import { serviceUrlSchema } from '../../protocols/envelope/helperApi';
import { jsonTextSchema } from '../../utils/jsonSchema';
import type { CredentialService } from '../credential.service';

export const TRANSCRIPTION_PATH = '/audio/transcriptions';

const providerSchema = z.object({
  /** An OpenAI-compatible base URL, to which TRANSCRIPTION_PATH is appended. */
  baseUrl: serviceUrlSchema,
  model: z.string().trim().min(1),
  /** Empty for a server that needs none. */
  apiKey: z.string().trim(),
});

export type DictationProvider = z.infer<typeof providerSchema>;

/** The address and the key are one secret, so that neither can change without the other. */
export interface DictationProviderService {
  readProvider: () => Promise<DictationProvider | undefined>;
  /** An empty `apiKey` keeps the saved key, but only if `baseUrl` is unchanged. */
  saveProvider: (provider: DictationProvider) => Promise<void>;
  removeProvider: () => Promise<void>;
}

/** Accepts an address without a scheme, and the URL of the transcription endpoint itself. */
export function normalizeBaseUrl(text: string): string {
  const address = text
    .trim()
    .replace(/\/$/, '')
    .replace(new RegExp(`${TRANSCRIPTION_PATH}$`), '');
  return address.includes('://') ? address : `https://${address}`;
}

export function createDictationProviderService(
  credentialService: CredentialService,
): DictationProviderService {
  const findCredentialId = () => credentialService.findCredential('dictationKey')?.id;

  async function readProvider(): Promise<DictationProvider | undefined> {
    const credentialId = findCredentialId();
    const secret = credentialId && (await credentialService.readSecret(credentialId));
    return jsonTextSchema.pipe(providerSchema).safeParse(secret).data;
  }

  return {
    readProvider,
    async saveProvider(input) {
      const provider = providerSchema.parse(input);
      const savedProvider = await readProvider();
      const keptKey = savedProvider?.baseUrl === provider.baseUrl ? savedProvider.apiKey : '';
      await credentialService.saveCredential(
        { id: findCredentialId(), kind: 'dictationKey' },
        JSON.stringify({ ...provider, apiKey: provider.apiKey || keptKey }),
      );
    },
    async removeProvider() {
      const credentialId = findCredentialId();
      if (credentialId) {
        await credentialService.removeCredential(credentialId);
      }
    },
  };
}
