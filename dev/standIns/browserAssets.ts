import { Asset } from 'expo-asset';
import type { ReadAsset } from '../../src/platform/assets.types';

export const readBrowserAsset: ReadAsset = async (assetId) => {
  const response = await fetch(Asset.fromModule(assetId).uri);
  return new Uint8Array(await response.arrayBuffer());
};
