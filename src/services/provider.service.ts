import * as z from 'zod';
import { serviceUrlSchema } from '../protocols/envelope/helperApi';
import type { CredentialKind } from '../types/credential.types';
import { jsonTextSchema } from '../utils/jsonSchema';
import type { CredentialService } from './credential.service';

const ENDPOINT_PATH = /\/(audio\/transcriptions|chat\/completions)$/;

const providerSchema = z.object({
  /** An OpenAI-compatible base URL, to which an endpoint's path is appended. */
  baseUrl: serviceUrlSchema,
  model: z.string().trim().min(1),
  /** Empty for a server that needs none. */
  apiKey: z.string().trim(),
});

export type Provider = z.infer<typeof providerSchema>;

/** The address and the key are one secret, so that neither can change without the other. */
export interface ProviderService {
  kind: CredentialKind;
  readProvider: () => Promise<Provider | undefined>;
  /** An empty `apiKey` keeps the saved key, but only if `baseUrl` is unchanged. */
  saveProvider: (provider: Provider) => Promise<void>;
  removeProvider: () => Promise<void>;
}

/** Accepts an address without a scheme, and the URL of an endpoint. */
export function normalizeBaseUrl(text: string): string {
  const address = text.trim().replace(/\/$/, '').replace(ENDPOINT_PATH, '');
  return address.includes('://') ? address : `https://${address}`;
}

export function createProviderService(
  credentialService: CredentialService,
  kind: CredentialKind,
): ProviderService {
  const findCredentialId = () => credentialService.findCredential(kind)?.id;

  async function readProvider(): Promise<Provider | undefined> {
    const credentialId = findCredentialId();
    const secret = credentialId && (await credentialService.readSecret(credentialId));
    return jsonTextSchema.pipe(providerSchema).safeParse(secret).data;
  }

  return {
    kind,
    readProvider,
    async saveProvider(input) {
      const provider = providerSchema.parse(input);
      const savedProvider = await readProvider();
      const keptKey = savedProvider?.baseUrl === provider.baseUrl ? savedProvider.apiKey : '';
      await credentialService.saveCredential(
        { id: findCredentialId(), kind },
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
