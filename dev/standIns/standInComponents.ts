import { TextInput } from 'react-native';
import type { PlatformComponents } from '../../src/platform/platformComponents.types';
import { IframeBrowser } from './IframeBrowser';
import { IframeTerminalWebView } from './IframeTerminalWebView';
import { StandInQrCamera } from './StandInQrCamera';

export const standInComponents: PlatformComponents = {
  Browser: IframeBrowser,
  QrCamera: StandInQrCamera,
  // BottomSheetTextInput throws on blur under react-native-web.
  SheetTextInput: TextInput,
  TerminalWebView: IframeTerminalWebView,
};
