import packageJson from '../../package.json';
import type { Clipboard, DeviceInfo } from '../../src/platform/device.types';
import { createFakeAppState, createFakeExternalApps } from '../../test/fakes/fakeDevice';
import { downloadFile } from './browserFiles';

/** A hidden tab is the app in the background. A reload is a force-quit, which sends no event. */
export function createBrowserAppState() {
  const appState = createFakeAppState();
  const updateState = () => appState.setState(document.hidden ? 'background' : 'active');
  // An unloading page fires visibilitychange too, but runs no more timers.
  document.addEventListener('visibilitychange', () => setTimeout(updateState));
  return appState;
}

/** An iPhone, unless the browser emulates an Android phone. */
export function createBrowserDeviceInfo(): DeviceInfo {
  const isAndroid = navigator.userAgent.includes('Android');
  return {
    operatingSystem: isAndroid ? 'android' : 'ios',
    modelName: isAndroid ? 'Pixel' : 'iPhone',
    appVersion: packageJson.version,
    getLanguageTags: () => [...navigator.languages],
  };
}

export const browserClipboard: Clipboard = {
  readText: () => navigator.clipboard.readText(),
  writeText: (text) => navigator.clipboard.writeText(text),
};

/** Also records each call, for end-to-end tests. */
export function createBrowserExternalApps() {
  const recorder = createFakeExternalApps();
  return {
    ...recorder,
    openUrl: (url: string) => {
      window.open(url, '_blank', 'noopener');
      return recorder.openUrl(url);
    },
    shareText: (text: string) => {
      downloadFile(new File([text], 'shared.txt'));
      return recorder.shareText(text);
    },
  };
}
