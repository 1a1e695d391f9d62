import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { readAsset } from './nativeAssets';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

it('reads the local copy of an asset', async () => {
  const bytesByUri = { 'file:///cache/font.ttf': Uint8Array.of(1, 2) };
  Asset.fromModule.mockReturnValue({
    downloadAsync: async () => ({ uri: 'raw_font', localUri: 'file:///cache/font.ttf' }),
  });
  File.mockImplementation((uri) => ({ bytes: async () => bytesByUri[uri] }));

  expect(await readAsset(7)).toEqual(Uint8Array.of(1, 2));
});
