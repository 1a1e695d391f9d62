import { getImageAsync } from 'expo-clipboard';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { nativeImagePicker } from './nativeImagePicker';

jest.mock('expo-clipboard', () => ({ getImageAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-sharing', () => ({}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { uri, extension: uri.slice(uri.lastIndexOf('.')) };
  },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

beforeEach(() => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/1.jpeg', fileName: 'IMG_1.HEIC' }],
  });
});

it('asks both systems to transcode a photo', async () => {
  await nativeImagePicker.pickPhoto();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ quality: 0.9, preferredAssetRepresentationMode: 'compatible' }),
  );
});

it('names a photo for its transcoded format', async () => {
  expect(await nativeImagePicker.pickPhoto()).toMatchObject({ name: 'photo.jpeg' });
});

it('returns no photo if the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeImagePicker.pickPhoto()).toBeUndefined();
});

it('rejects if the permission is refused', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  await expect(nativeImagePicker.pickPhoto()).rejects.toMatchObject({ code: 'photosRefused' });
});

it('decodes a clipboard image whose base64 is wrapped in lines', async () => {
  getImageAsync.mockResolvedValue({ data: 'data:image/png;base64,AQID\nBA==\n' });

  const image = await nativeImagePicker.readClipboardImage();

  expect([...(await image.readBytes(1, 10))]).toEqual([2, 3, 4]);
});

it('returns no image from a clipboard without one', async () => {
  getImageAsync.mockResolvedValue(null);

  expect(await nativeImagePicker.readClipboardImage()).toBeUndefined();
});
