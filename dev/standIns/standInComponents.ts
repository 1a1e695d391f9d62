import type { PlatformComponents } from '../../src/platform/platformComponents.types';
import { IframeBrowser } from './IframeBrowser';
import { IframeTerminalWebView } from './IframeTerminalWebView';
import { StandInQrCamera } from './StandInQrCamera';
import { StandInSheetTextInput } from './StandInSheetTextInput';

export const standInComponents: PlatformComponents = {
  Browser: IframeBrowser,
  QrCamera: StandInQrCamera,
  SheetTextInput: StandInSheetTextInput,
  TerminalWebView: IframeTerminalWebView,
};
