import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { PlatformComponents } from '../platformComponents.types';
import { NativeTerminalWebView } from './NativeTerminalWebView';

export const nativeComponents: PlatformComponents = {
  SheetTextInput: BottomSheetTextInput,
  TerminalWebView: NativeTerminalWebView,
};
