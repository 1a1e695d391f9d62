import type { Ref } from 'react';

export interface TerminalWebViewHandle {
  /** Delivers `text` to the page as a `message` event. */
  postMessage: (text: string) => void;
  /** Directs the OS's keyboard input to the page. */
  requestFocus: () => void;
}

/** A transparent view of one offline page, which loads again if the OS kills its process. */
export interface TerminalWebViewProps {
  html: string;
  label: string;
  /** Receives what the page passes to `ReactNativeWebView.postMessage`. */
  onMessage: (text: string) => void;
  ref: Ref<TerminalWebViewHandle>;
}
