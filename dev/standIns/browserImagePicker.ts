import { AppError } from '../../src/utils/appError';
import { pickBrowserFile, toLocalFile } from './browserFiles';

const PNG_TYPE = 'image/png';

/** A file input stands in for the photo library. */
export function createBrowserImagePicker() {
  let isPermitted = true;

  return {
    refusePermission: () => {
      isPermitted = false;
    },
    pickPhoto: () =>
      isPermitted
        ? pickBrowserFile('image/png,image/jpeg')
        : Promise.reject(new AppError('photosRefused', 'refusePermission was called')),
    readClipboardImage: async () => {
      const items = await navigator.clipboard.read();
      const blob = await items.find(({ types }) => types.includes(PNG_TYPE))?.getType(PNG_TYPE);
      return blob && toLocalFile(new File([blob], 'clipboard.png', { type: PNG_TYPE }));
    },
  };
}
