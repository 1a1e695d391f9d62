/** Reads a file that ships with the app. `assetId` is the value of its import. */
export type ReadAsset = (assetId: number) => Promise<Uint8Array>;
