import type { AppMessage, PageMessage } from '../src/services/terminal/pageMessages';
import { appMessageSchema } from '../src/services/terminal/pageMessages';

declare const ReactNativeWebView: { postMessage: (text: string) => void };

export function postToApp(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function addAppListener(listener: (message: AppMessage) => void): void {
  // iOS dispatches on `window` and Android on `document`; the capture phase sees both.
  window.addEventListener('message', (event) => listener(appMessageSchema.parse(event.data)), {
    capture: true,
  });
}
