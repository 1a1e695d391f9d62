import { concatBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import type { Transcriber } from '../../platform/dictation.types';
import type { Fetch } from '../../platform/http.types';
import type { PlatformAdapters } from '../../platform/platformAdapters.types';
import type { ErrorCode } from '../../types/error.types';
import { AppError, toAppError } from '../../utils/appError';
import { createChildController } from '../../utils/createChildController';
import { createId } from '../../utils/createId';
import { encodeUtf8 } from '../../utils/encoding';
import { jsonTextSchema } from '../../utils/jsonSchema';
import type { Provider, ProviderService } from '../provider.service';
import { requireOnline } from '../requireOnline';

const TRANSCRIPTION_PATH = '/audio/transcriptions';
const REQUEST_TIMEOUT_MS = 90_000;
const MAX_ERROR_BODY_LENGTH = 500;

const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = {
  401: 'dictationKeyRefused',
  402: 'dictationQuotaExceeded',
  403: 'dictationKeyRefused',
  429: 'dictationQuotaExceeded',
};

const responseSchema = jsonTextSchema.pipe(z.object({ text: z.string() }));

/** Encoded here because React Native cannot make a Blob, and so a FormData part, from bytes. */
function encodeForm(boundary: string, model: string, audio: Uint8Array) {
  const header = [
    `--${boundary}`,
    'Content-Disposition: form-data; name="model"',
    '',
    model,
    `--${boundary}`,
    'Content-Disposition: form-data; name="file"; filename="dictation.m4a"',
    'Content-Type: audio/mp4',
    '',
    '',
  ].join('\r\n');
  return concatBytes(encodeUtf8(header), audio, encodeUtf8(`\r\n--${boundary}--\r\n`));
}

async function parseResponse(response: Response, apiKey: string): Promise<string> {
  const body = await response.text();
  const text = responseSchema.safeParse(body).data?.text;
  if (response.ok && text !== undefined) {
    return text;
  }
  const { status } = response;
  const defaultCode = status >= 500 ? 'dictationProviderFailed' : 'dictationRequestRefused';
  const detail = (apiKey ? body.replaceAll(apiKey, '[apiKey]') : body).slice(
    0,
    MAX_ERROR_BODY_LENGTH,
  );
  throw new AppError(ERROR_CODES_BY_STATUS[status] ?? defaultCode, `status ${status}: ${detail}`);
}

async function requestTranscription(
  fetch: Fetch,
  { baseUrl, model, apiKey }: Provider,
  audio: Uint8Array,
  cancelSignal: AbortSignal,
): Promise<string> {
  const boundary = createId();
  const controller = createChildController(cancelSignal);
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(baseUrl + TRANSCRIPTION_PATH, {
      method: 'POST',
      headers: {
        'Content-Type': `multipart/form-data; boundary=${boundary}`,
        ...(apiKey !== '' && { Authorization: `Bearer ${apiKey}` }),
      },
      body: encodeForm(boundary, model, audio),
      // A redirect would take the audio, and possibly the key, to an address that nobody chose.
      redirect: 'error',
      signal: controller.signal,
    });
    return await parseResponse(response, apiKey);
  } catch (error) {
    throw toAppError(error, 'dictationProviderUnreachable');
  } finally {
    clearTimeout(timer);
  }
}

export function createCloudTranscriber(
  { microphone, network, fetch }: Pick<PlatformAdapters, 'microphone' | 'network' | 'fetch'>,
  providerService: ProviderService,
): Transcriber {
  return {
    async transcribeSpeech(options) {
      const provider = await providerService.readProvider();
      if (!provider) {
        throw new AppError('dictationProviderMissing', 'dictationMode is cloud with no provider');
      }
      requireOnline(network);
      const audio = await microphone.recordAudio(options);
      if (options.cancelSignal.aborted) {
        throw new AppError('cancelled', 'cancelSignal aborted before the upload');
      }
      return requestTranscription(fetch, provider, audio, options.cancelSignal);
    },
  };
}
