import { getImageAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { AppError } from '../../utils/appError';
import { decodeBase64 } from '../../utils/encoding';
import type { ImagePicker } from '../imagePicker.types';
import { toLocalFile } from './nativeFiles';

/** At 1, both systems copy the original bytes. Below it, Android encodes HEIC as JPEG. */
const PHOTO_QUALITY = 0.9;

export const nativeImagePicker: ImagePicker = {
  async pickPhoto() {
    const { granted, status } = await requestMediaLibraryPermissionsAsync();
    if (!granted) {
      throw new AppError('photosRefused', `photo library permission status is ${status}`);
    }
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: PHOTO_QUALITY,
      // Makes iOS transcode HEIC to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const file = assets?.[0] && new File(assets[0].uri);
    // The asset's `fileName` keeps the extension of the original format.
    return file && { ...toLocalFile(file), name: `photo${file.extension}` };
  },

  async readClipboardImage() {
    const image = await getImageAsync({ format: 'png' });
    if (!image) {
      return undefined;
    }
    // Android wraps base64 in lines.
    const uri = image.data.replace(/\s/g, '');
    const bytes = decodeBase64(uri.slice(uri.indexOf(',') + 1));
    return {
      uri,
      name: 'clipboard.png',
      mimeType: 'image/png',
      sizeBytes: bytes.length,
      readBytes: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
    };
  },
};
