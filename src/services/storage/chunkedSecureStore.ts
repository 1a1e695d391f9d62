import { range } from 'es-toolkit';
import * as z from 'zod';
import type { SecureStore } from '../../platform/storage.types';
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '../../utils/encoding';
import { jsonTextSchema } from '../../utils/jsonSchema';

/** Some iOS releases refuse keychain values over 2 KB. */
const CHUNK_LENGTH = 1_800;

const headerSchema = jsonTextSchema.pipe(
  z.object({ slot: z.enum(['a', 'b']), firstChunk: z.string(), chunkCount: z.int().positive() }),
);

type Header = z.infer<typeof headerSchema>;

function getExtraChunkKeys(key: string, header: Header | undefined): string[] {
  return header ? range(1, header.chunkCount).map((index) => `${key}.${header.slot}${index}`) : [];
}

/**
 * Lifts the size limit of `secureStore`. A new value's chunks go to the unused slot and its header
 * is written last, so an interrupted write leaves the previous value intact.
 */
export function createChunkedSecureStore(secureStore: SecureStore): SecureStore {
  async function readHeader(key: string): Promise<Header | undefined> {
    return headerSchema.safeParse(await secureStore.getItem(key)).data;
  }

  async function removeKeys(keys: string[]): Promise<void> {
    await Promise.all(keys.map((key) => secureStore.removeItem(key)));
  }

  return {
    async getItem(key) {
      const header = await readHeader(key);
      const extraChunks = await Promise.all(
        getExtraChunkKeys(key, header).map((chunkKey) => secureStore.getItem(chunkKey)),
      );
      if (!header || extraChunks.includes(null)) {
        return null;
      }
      return decodeUtf8(decodeBase64(header.firstChunk + extraChunks.join('')));
    },
    async setItem(key, value) {
      const previousHeader = await readHeader(key);
      const encodedValue = encodeBase64(encodeUtf8(value));
      const getChunk = (index: number) =>
        encodedValue.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
      const header: Header = {
        slot: previousHeader?.slot === 'a' ? 'b' : 'a',
        firstChunk: getChunk(0),
        chunkCount: Math.max(1, Math.ceil(encodedValue.length / CHUNK_LENGTH)),
      };
      for (const [index, chunkKey] of getExtraChunkKeys(key, header).entries()) {
        await secureStore.setItem(chunkKey, getChunk(index + 1));
      }
      await secureStore.setItem(key, JSON.stringify(header));
      await removeKeys(getExtraChunkKeys(key, previousHeader));
    },
    async removeItem(key) {
      await removeKeys(getExtraChunkKeys(key, await readHeader(key)));
      await secureStore.removeItem(key);
    },
  };
}
