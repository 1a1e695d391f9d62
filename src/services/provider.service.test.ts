import { startTestRuntime } from '../../test/support/startTestRuntime';
import { normalizeBaseUrl } from './provider.service';

const PROVIDER = { baseUrl: 'https://provider.test/v1', model: 'small', apiKey: 'sk-test-key' };

it('keeps the saved key when only the model changes', async () => {
  const { dictationProviderService } = (await startTestRuntime()).runtime;
  await dictationProviderService.saveProvider(PROVIDER);

  await dictationProviderService.saveProvider({ ...PROVIDER, model: 'large', apiKey: '' });

  expect(await dictationProviderService.readProvider()).toEqual({ ...PROVIDER, model: 'large' });
});

it.each(['http://example.com/v1', 'http://localhost@example.com'])(
  'refuses to save the cleartext address %s',
  async (baseUrl) => {
    const { dictationProviderService } = (await startTestRuntime()).runtime;

    await expect(dictationProviderService.saveProvider({ ...PROVIDER, baseUrl })).rejects.toThrow(
      'https',
    );
  },
);

it('keeps the key out of unencrypted storage', async () => {
  const { runtime, adapters } = await startTestRuntime();

  await runtime.dictationProviderService.saveProvider(PROVIDER);

  expect(JSON.stringify(await adapters.storage.readAllEntries())).not.toContain(PROVIDER.apiKey);
});

it.each([' example.com/v1/ ', 'https://example.com/v1/audio/transcriptions'])(
  'normalizes the address %j',
  (text) => {
    expect(normalizeBaseUrl(text)).toBe('https://example.com/v1');
  },
);
