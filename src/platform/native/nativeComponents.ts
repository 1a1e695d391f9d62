import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { FunctionComponent } from 'react';
import type { TextInputProps } from 'react-native';
import type { PlatformComponents } from '../platformComponents.types';
import { NativeBrowser } from './NativeBrowser';
import { NativeQrCamera } from './NativeQrCamera';
import { NativeTerminalWebView } from './NativeTerminalWebView';

/** Omits the library's type for `ref`, which names a component where the value is a TextInput. */
const SheetTextInput: FunctionComponent<TextInputProps> = BottomSheetTextInput;

export const nativeComponents: PlatformComponents = {
  Browser: NativeBrowser,
  QrCamera: NativeQrCamera,
  SheetTextInput,
  TerminalWebView: NativeTerminalWebView,
};
