import { TextInput } from 'react-native';
import type { PlatformComponents } from '../../src/platform/platformComponents.types';
import { IframeTerminalWebView } from './IframeTerminalWebView';

export const standInComponents: PlatformComponents = {
  // BottomSheetTextInput throws on blur under react-native-web.
  SheetTextInput: TextInput,
  TerminalWebView: IframeTerminalWebView,
};
