import { buildHost } from '../../../test/builders/buildHost';
import { buildLocalFile } from '../../../test/fakes/fakeFiles';
import { readFontFixture } from '../../../test/support/readFontFixture';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { INHERITED_FONT_NAME } from '../../types/host.types';
import { MAX_FONT_FILE_BYTES } from './font.service';

const fontBytes = readFontFixture('IBM Plex Mono Italic');
const fontFile = buildLocalFile('download (1).ttf', fontBytes);

async function startWithImportedFont() {
  const { runtime, adapters } = await startTestRuntime();
  return { ...runtime, adapters, font: await runtime.fontService.importFont(fontFile) };
}

it('lists an imported font under its own name after a relaunch', async () => {
  const { adapters } = await startWithImportedFont();

  const { runtime } = await startTestRuntime(adapters);

  expect(runtime.fontStore.getState().fonts.map(({ name }) => name)).toEqual([
    'JetBrains Mono',
    'Fira Code',
    'IBM Plex Mono',
    'IBM Plex Mono Italic',
  ]);
});

it('stores the file unchanged', async () => {
  const { fontService, font } = await startWithImportedFont();

  const file = await fontService.getFontFile(font);

  expect(fontBytes.equals(await file.readBytes(0, file.sizeBytes))).toBe(true);
});

it.each([
  ['an imported font', fontFile],
  ['a built-in font', buildLocalFile('FiraCode.ttf', readFontFixture('Fira Code'))],
])('refuses a second copy of %s', async (_description, file) => {
  const { fontService } = await startWithImportedFont();

  await expect(fontService.importFont(file)).rejects.toMatchObject({ code: 'fontNameTaken' });
});

it('refuses a file over the size limit', async () => {
  const { runtime } = await startTestRuntime();

  await expect(
    runtime.fontService.importFont({ ...fontFile, sizeBytes: MAX_FONT_FILE_BYTES + 1 }),
  ).rejects.toMatchObject({ code: 'fontFileTooLarge' });
});

it('leaves no file behind when the record cannot be saved', async () => {
  const { runtime, adapters } = await startTestRuntime();
  const createWriter = jest.spyOn(adapters.fileStore, 'createWriter');
  jest.spyOn(adapters.storage, 'setItem').mockRejectedValue(new Error('storage is full'));

  await expect(runtime.fontService.importFont(fontFile)).rejects.toThrow('storage is full');

  expect(await adapters.fileStore.findFile(createWriter.mock.lastCall[0])).toBeUndefined();
});

it('removes the file of a deleted font', async () => {
  const { fontService, font } = await startWithImportedFont();

  await fontService.deleteFont(font);

  await expect(fontService.getFontFile(font)).rejects.toThrow('is missing');
});

it('returns the hosts of a deleted font to the default font', async () => {
  const { fontService, hostRepository, font } = await startWithImportedFont();
  await hostRepository.saveRecord(buildHost({ fontName: font.name }));

  await fontService.deleteFont(font);

  expect(hostRepository.getAll()[0].fontName).toBe(INHERITED_FONT_NAME);
});

it('falls back to JetBrains Mono when the default font is deleted', async () => {
  const { fontService, fontStore, settingsService, font } = await startWithImportedFont();
  await settingsService.updateSettings({ defaultFontName: font.name });

  await fontService.deleteFont(font);

  expect(fontStore.getState().defaultFont.name).toBe('JetBrains Mono');
});
