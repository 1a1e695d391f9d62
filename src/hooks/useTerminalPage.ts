import { useCallback, useEffect, useRef, useState } from 'react';
import { terminalPageHtml } from '../generated/terminalPage';
import type { TerminalWebViewHandle } from '../platform/terminalWebView.types';
import type { AppMessage, PageMessage, ViewCommand } from '../services/terminal/pageMessages';
import { pageMessageSchema } from '../services/terminal/pageMessages';
import type { PageConnection } from '../services/terminal/terminal.service';
import { useAppRuntime } from './useAppRuntime';

interface TerminalPageOptions {
  isVisible: boolean;
  onMessage?: (message: PageMessage) => void;
}

/** Connects a terminal page to the terminal service. Spread `webViewProps` on a TerminalWebView. */
export function useTerminalPage({ isVisible, onMessage }: TerminalPageOptions) {
  const { terminalService, errorReporter } = useAppRuntime();
  const webViewRef = useRef<TerminalWebViewHandle>(null);
  const connectionRef = useRef<PageConnection>(undefined);
  const [loadCount, setLoadCount] = useState(0);

  const postMessage = useCallback((message: AppMessage) => {
    webViewRef.current?.postMessage(JSON.stringify(message));
  }, []);

  const runCommand = useCallback(
    (command: ViewCommand) => {
      if (command === 'showKeyboard' || command === 'focusWithoutKeyboard') {
        webViewRef.current?.requestFocus();
      }
      postMessage({ type: 'command', command });
    },
    [postMessage],
  );

  useEffect(() => {
    connectionRef.current = terminalService.connectPage(postMessage, { isVisible });
    return connectionRef.current.disconnect;
  }, [terminalService, postMessage, isVisible]);

  function handleMessage(text: string): void {
    const { data: message, error } = pageMessageSchema.safeParse(text);
    if (!message) {
      errorReporter.reportError(error);
      return;
    }
    if (message.type === 'ready') {
      setLoadCount((count) => count + 1);
    }
    connectionRef.current?.receiveMessage(message);
    onMessage?.(message);
  }

  return {
    webViewProps: { ref: webViewRef, html: terminalPageHtml, onMessage: handleMessage },
    /** Zero until the page is ready. A page that has loaded again needs its settings again. */
    loadCount,
    postMessage,
    runCommand,
  };
}
