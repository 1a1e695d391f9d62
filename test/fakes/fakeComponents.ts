import { TextInput } from 'react-native';
import type { PlatformComponents } from '../../src/platform/platformComponents.types';
import { FakeTerminalWebView } from './FakeTerminalWebView';

export const fakeComponents: PlatformComponents = {
  SheetTextInput: TextInput,
  TerminalWebView: FakeTerminalWebView,
};
