import { noop } from 'es-toolkit';
import { FAKE_AUDIO_TEXT, FAKE_TRANSCRIPT } from '../../../test/fakes/fakeDictation';
import { startRecordingServer } from '../../../test/support/startRecordingServer';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { MAX_DICTATION_DURATION_MS } from './dictation.service';

const API_KEY = 'sk-test-key';
const servers = [];

afterEach(async () => {
  jest.useRealTimers();
  await Promise.all(servers.splice(0).map((server) => server.stop()));
});

/** Resolves once the microphone is live. */
function startListening(runtime) {
  return new Promise((resolve, reject) => {
    const dictation = runtime.dictationService.startDictation({
      onLevel: () => resolve(dictation),
      onStop: noop,
    });
    dictation.result.catch(reject);
  });
}

async function dictateText(runtime) {
  const dictation = await startListening(runtime);
  dictation.stopListening();
  return dictation.result;
}

async function startProvider(status = 200, body = '{"text":" Hello "}', headers = {}) {
  const server = await startRecordingServer((_request, response) =>
    response.writeHead(status, headers).end(body),
  );
  servers.push(server);
  return server;
}

async function startCloudRuntime(server) {
  const { runtime } = await startTestRuntime({ fetch });
  await runtime.settingsService.updateSettings({ dictationMode: 'cloud' });
  await runtime.dictationProviderService.saveProvider({
    baseUrl: `${server.url}/v1`,
    model: 'small',
    apiKey: API_KEY,
  });
  return runtime;
}

describe('on the device', () => {
  it('resolves with the recognized text', async () => {
    const { runtime } = await startTestRuntime();

    expect(await dictateText(runtime)).toBe(FAKE_TRANSCRIPT);
  });

  it('rejects when the microphone is refused', async () => {
    const { runtime, adapters } = await startTestRuntime();
    adapters.microphone.denyPermission();

    await expect(dictateText(runtime)).rejects.toMatchObject({ code: 'microphoneDenied' });
  });

  it('returns no text after a cancellation', async () => {
    const { runtime } = await startTestRuntime();
    const dictation = await startListening(runtime);

    dictation.cancelDictation();

    await expect(dictation.result).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('stops listening when the app goes to the background', async () => {
    const { runtime, adapters } = await startTestRuntime();
    const dictation = await startListening(runtime);

    adapters.appState.setState('background');

    expect(await dictation.result).toBe(FAKE_TRANSCRIPT);
  });

  it('stops listening at the time limit', async () => {
    const { runtime } = await startTestRuntime();
    jest.useFakeTimers();
    const dictation = runtime.dictationService.startDictation({ onLevel: noop, onStop: noop });
    await jest.advanceTimersByTimeAsync(0);

    jest.advanceTimersByTime(MAX_DICTATION_DURATION_MS);

    expect(await dictation.result).toBe(FAKE_TRANSCRIPT);
  });
});

describe('with a provider', () => {
  it('resolves with the trimmed text', async () => {
    const runtime = await startCloudRuntime(await startProvider());

    expect(await dictateText(runtime)).toBe('Hello');
  });

  it('posts the recording and the model as a form', async () => {
    const server = await startProvider();

    await dictateText(await startCloudRuntime(server));

    const [{ headers, body }] = server.requests;
    const form = await new Response(body, { headers }).formData();
    expect([form.get('model'), await form.get('file').text()]).toEqual(['small', FAKE_AUDIO_TEXT]);
  });

  it('authenticates to the transcription endpoint with the key', async () => {
    const server = await startProvider();

    await dictateText(await startCloudRuntime(server));

    const [{ url, headers }] = server.requests;
    expect([url, headers.authorization]).toEqual(['/v1/audio/transcriptions', `Bearer ${API_KEY}`]);
  });

  it('rejects until the user has chosen a provider', async () => {
    const { runtime } = await startTestRuntime();
    await runtime.settingsService.updateSettings({ dictationMode: 'cloud' });

    await expect(dictateText(runtime)).rejects.toMatchObject({ code: 'dictationProviderMissing' });
  });

  it('uploads nothing of a cancelled dictation', async () => {
    const server = await startProvider();
    const runtime = await startCloudRuntime(server);

    (await startListening(runtime)).cancelDictation();
    await dictateText(runtime);

    expect(server.requests).toHaveLength(1);
  });

  it.each([
    [401, '{}', 'dictationKeyRefused'],
    [429, '{}', 'dictationQuotaExceeded'],
    [404, 'Not found', 'dictationRequestRefused'],
    [200, '<html>', 'dictationRequestRefused'],
    [503, '', 'dictationProviderFailed'],
    [200, '{"text":""}', 'noSpeechDetected'],
  ])('reports status %i with body %j as %s', async (status, body, code) => {
    const runtime = await startCloudRuntime(await startProvider(status, body));

    await expect(dictateText(runtime)).rejects.toMatchObject({ code });
  });

  it('keeps the key out of the error details', async () => {
    const runtime = await startCloudRuntime(await startProvider(401, `Bad key ${API_KEY}`));

    await expect(dictateText(runtime)).rejects.toThrow('Bad key [apiKey]');
  });

  it('follows no redirect', async () => {
    const otherServer = await startProvider();
    const runtime = await startCloudRuntime(
      await startProvider(307, '', { Location: otherServer.url }),
    );

    await expect(dictateText(runtime)).rejects.toMatchObject({
      code: 'dictationProviderUnreachable',
    });
    expect(otherServer.requests).toEqual([]);
  });

  it('does not send the saved key to a new address', async () => {
    const runtime = await startCloudRuntime(await startProvider());
    const otherServer = await startProvider();

    await runtime.dictationProviderService.saveProvider({
      baseUrl: otherServer.url,
      model: 'small',
      apiKey: '',
    });
    await dictateText(runtime);

    expect(otherServer.requests[0].headers.authorization).toBeUndefined();
  });
});
