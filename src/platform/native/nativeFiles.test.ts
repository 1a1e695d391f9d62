import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nativeFilePicker, nativeFileStore } from './nativeFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_PATH = ['downloads', 'report [1] 100%.txt'];

async function storeFile(...chunks) {
  const writer = await nativeFileStore.createWriter(FILE_PATH);
  chunks.forEach((chunk) => writer.writeBytes(Uint8Array.from(chunk)));
  await writer.close();
  return nativeFileStore.findFile(FILE_PATH);
}

function queuePickedFile(bytes) {
  const cachedCopy = new File(Paths.cache, 'picked');
  cachedCopy.create({ intermediates: true, overwrite: true });
  cachedCopy.write(bytes);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: cachedCopy.uri, name: 'original' }] });
  return cachedCopy;
}

afterEach(() => jest.restoreAllMocks());

describe('nativeFileStore', () => {
  it('reads a range across the written chunks', async () => {
    const file = await storeFile([1, 2], [3, 4]);

    expect(await file.readBytes(1, 2)).toEqual(Uint8Array.of(2, 3));
  });

  it('keeps a name with reserved characters', async () => {
    expect((await storeFile()).name).toBe('report [1] 100%.txt');
  });

  it('truncates an existing file', async () => {
    await storeFile([1, 2, 3]);

    expect((await storeFile([4])).sizeBytes).toBe(1);
  });

  it.each([
    ['a file', FILE_PATH],
    ['a directory with its files', ['downloads']],
  ])('removes %s', async (_title, path) => {
    await storeFile([1]);

    await nativeFileStore.removePath(path);

    expect(await nativeFileStore.findFile(FILE_PATH)).toBeUndefined();
  });

  it('ignores the removal of a missing path', async () => {
    await expect(nativeFileStore.removePath(['missing'])).resolves.toBeUndefined();
  });

  it('shares a file by a fully escaped URI', async () => {
    await nativeFileStore.shareFile(FILE_PATH);

    const expectedUri = `${Paths.document.uri}downloads/report%20%5B1%5D%20100%25.txt`;
    expect(shareAsync).toHaveBeenCalledWith(expectedUri);
  });

  it.each([
    ['write failed: ENOSPC (No space left on device)', 'deviceStorageFull'],
    ['The file couldn’t be saved because there isn’t enough space.', 'deviceStorageFull'],
    ['Read-only file system', 'fileWriteFailed'],
  ])('reports "%s" with the code %s', async (message, code) => {
    const writeBytes = () => {
      throw new Error(message);
    };
    jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes });

    await expect(storeFile([1])).rejects.toMatchObject({ code });
  });
});

describe('nativeFilePicker', () => {
  it('resolves with undefined if the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeFilePicker.pickFile()).toBeUndefined();
  });

  it('reports the name of the original, not of the cached copy', async () => {
    queuePickedFile(Uint8Array.of(1));

    expect((await nativeFilePicker.pickFile()).name).toBe('original');
  });

  it.each([400, 100_000])('reads to the end of a file of %i bytes', async (sizeBytes) => {
    queuePickedFile(new Uint8Array(sizeBytes).fill(7));

    const file = await nativeFilePicker.pickFile();

    expect(await file.readBytes(sizeBytes - 2, 10)).toEqual(Uint8Array.of(7, 7));
  });

  it('leaves no cached copy of a file that could be a private key', async () => {
    const cachedCopy = queuePickedFile(new Uint8Array(400));

    await nativeFilePicker.pickFile();

    expect(cachedCopy.exists).toBe(false);
  });
});
