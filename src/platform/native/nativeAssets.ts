import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { ReadAsset } from '../assets.types';

/** On Android an asset is a resource in the APK, until `downloadAsync` copies it to a file. */
export const readAsset: ReadAsset = async (assetId) => {
  const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
  return new File(localUri ?? uri).bytes();
};
