import { TextInput } from 'react-native';
import type { PlatformComponents } from '../../src/platform/platformComponents.types';
import { FakeQrCamera } from './FakeQrCamera';
import { FakeTerminalWebView } from './FakeTerminalWebView';

export const fakeComponents: PlatformComponents = {
  QrCamera: FakeQrCamera,
  SheetTextInput: TextInput,
  TerminalWebView: FakeTerminalWebView,
};
