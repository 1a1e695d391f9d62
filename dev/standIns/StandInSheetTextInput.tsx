import type { Ref } from 'react';
import { useEffect, useImperativeHandle, useRef } from 'react';
import type { TextInputProps } from 'react-native';
import { TextInput } from 'react-native';

interface StandInSheetTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** Replaces BottomSheetTextInput, which throws on blur under react-native-web. */
export function StandInSheetTextInput({ autoFocus, ref, ...props }: StandInSheetTextInputProps) {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  useEffect(() => {
    const element: unknown = inputRef.current;
    if (autoFocus && element instanceof HTMLElement) {
      // The sheet is still below the screen, and scrolling to the field would displace it.
      element.focus({ preventScroll: true });
    }
  }, [autoFocus]);

  return <TextInput {...props} ref={inputRef} />;
}
