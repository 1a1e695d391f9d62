import { noop } from 'es-toolkit';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { TerminalWebViewProps } from '../../src/platform/terminalWebView.types';

/** Runs no page. A test sends its messages with `fireEvent(view, 'message', text)`. */
export function FakeTerminalWebView({ label, ref }: TerminalWebViewProps) {
  useImperativeHandle(ref, () => ({ postMessage: noop, requestFocus: noop }), []);
  return <View aria-label={label} />;
}
