import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef } from 'react';
import type { TerminalWebViewProps } from '../../src/platform/terminalWebView.types';

/** It precedes the page's content security policy, as the script that a WebView injects does. */
const BRIDGE_SCRIPT =
  "<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };</script>";

export function IframeTerminalWebView({ html, label, onMessage, ref }: TerminalWebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const source = useMemo(() => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (text) => frameRef.current?.contentWindow?.postMessage(text, '*'),
      requestFocus: () => frameRef.current?.focus(),
    }),
    [],
  );

  const handleMessage = useEffectEvent((event: MessageEvent) => {
    if (event.source === frameRef.current?.contentWindow && typeof event.data === 'string') {
      onMessage(event.data);
    }
  });

  useEffect(() => {
    /** On a phone, pressing a button never takes focus from a WebView. */
    function preventFocusChange(event: MouseEvent): void {
      const isField = event.target instanceof Element && event.target.matches('input, textarea');
      if (document.activeElement === frameRef.current && !isField) {
        event.preventDefault();
      }
    }

    const controller = new AbortController();
    window.addEventListener('message', handleMessage, { signal: controller.signal });
    window.addEventListener('mousedown', preventFocusChange, {
      signal: controller.signal,
      capture: true,
    });
    return () => controller.abort();
  }, []);

  return (
    <iframe
      ref={frameRef}
      title={label}
      srcDoc={source}
      style={{ flex: 1, minHeight: 0, border: 0, colorScheme: 'light' }}
    />
  );
}
