import type { ComponentType, RefAttributes } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** The components that need native code. An entry point supplies them. */
export interface PlatformComponents {
  SheetTextInput: ComponentType<TextInputProps & RefAttributes<TextInput>>;
}
