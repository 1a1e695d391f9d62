import { randomBytes } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import fc from 'fast-check';
import { DOWNLOAD_WINDOW_BYTES, downloadFile } from './downloadFile';

function createClient(readBytes) {
  const close = jest.fn(async () => undefined);
  return { openFile: async () => ({ readBytes, close }), close };
}

it('delivers the file in order despite short reads and reordering', async () => {
  const allBytes = randomBytes(200_000);
  const caseArbitrary = fc.record({
    scheduler: fc.scheduler(),
    sizeBytes: fc.nat(allBytes.length),
    startOffset: fc.nat(70_000),
    maxReadLength: fc.integer({ min: 5_000, max: 40_000 }),
  });
  await fc.assert(
    fc.asyncProperty(
      caseArbitrary,
      async ({ scheduler, sizeBytes, startOffset, maxReadLength }) => {
        const content = allBytes.subarray(0, sizeBytes);
        const readBytes = async (offset, length) => {
          await scheduler.schedule(Promise.resolve());
          return content.subarray(offset, offset + Math.min(length, maxReadLength));
        };
        const chunks = [];
        const options = { path: 'file', startOffset, onChunk: (chunk) => chunks.push(chunk) };
        await scheduler.waitFor(downloadFile(createClient(readBytes), options));
        expect(Buffer.concat(chunks).equals(content.subarray(startOffset))).toBe(true);
      },
    ),
    { numRuns: 30 },
  );
});

it('sends no further read after a short read that ends at sizeBytes', async () => {
  const content = randomBytes(100);
  const readBytes = jest.fn(async (offset, length) => content.subarray(offset, offset + length));
  await downloadFile(createClient(readBytes), { path: 'file', sizeBytes: 100, onChunk: noop });
  expect(readBytes).not.toHaveBeenCalledWith(100, expect.anything());
});

it.each([0, 100, 32_768, 90_000])(
  'delivers all 70,000 bytes with sizeBytes %i',
  async (sizeBytes) => {
    const content = randomBytes(70_000);
    const client = createClient(async (offset, length) =>
      content.subarray(offset, offset + length),
    );
    const chunks = [];
    await downloadFile(client, { path: 'file', sizeBytes, onChunk: (chunk) => chunks.push(chunk) });
    expect(Buffer.concat(chunks).equals(content)).toBe(true);
  },
);

it('requests one window and no more while the consumer is busy', async () => {
  let requestedBytes = 0;
  const client = createClient(async (_offset, length) => {
    requestedBytes += length;
    return new Uint8Array(length);
  });
  downloadFile(client, { path: 'file', onChunk: () => new Promise(noop) });
  await flushPromises();
  expect(requestedBytes).toBe(DOWNLOAD_WINDOW_BYTES);
});

it('cancels without waiting for an unresponsive server', async () => {
  const controller = new AbortController();
  const client = createClient(() => new Promise(noop));
  const download = downloadFile(client, { path: 'file', onChunk: noop, signal: controller.signal });
  await flushPromises();
  controller.abort();
  await expect(download).rejects.toMatchObject({ code: 'cancelled' });
});

it('closes the handle when the consumer fails', async () => {
  const client = createClient(async (_offset, length) => new Uint8Array(length));
  const onChunk = () => Promise.reject(new Error('disk full'));
  await expect(downloadFile(client, { path: 'file', onChunk })).rejects.toThrow('disk full');
  expect(client.close).toHaveBeenCalledTimes(1);
});
