import type { ComponentType, RefAttributes } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { BrowserProps } from './browser.types';
import type { QrCameraProps } from './qrCamera.types';
import type { TerminalWebViewProps } from './terminalWebView.types';

/** The components that need native code. An entry point supplies them. */
export interface PlatformComponents {
  Browser: ComponentType<BrowserProps>;
  QrCamera: ComponentType<QrCameraProps>;
  SheetTextInput: ComponentType<TextInputProps & RefAttributes<TextInput>>;
  TerminalWebView: ComponentType<TerminalWebViewProps>;
}
