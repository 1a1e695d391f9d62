import type { ImagePicker } from '../../src/platform/imagePicker.types';

/** A cancelled photo picker and an empty clipboard. */
export const fakeImagePicker: ImagePicker = {
  pickPhoto: () => Promise.resolve(undefined),
  readClipboardImage: () => Promise.resolve(undefined),
};
