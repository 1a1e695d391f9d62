import { TextInput } from 'react-native';
import type { PlatformComponents } from '../../src/platform/platformComponents.types';
import { FakeBrowser } from './FakeBrowser';
import { FakeQrCamera } from './FakeQrCamera';
import { FakeTerminalWebView } from './FakeTerminalWebView';

export const fakeComponents: PlatformComponents = {
  Browser: FakeBrowser,
  QrCamera: FakeQrCamera,
  SheetTextInput: TextInput,
  TerminalWebView: FakeTerminalWebView,
};
