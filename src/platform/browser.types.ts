import type { Ref } from 'react';

export interface BrowserPage {
  url: string;
  canGoBack: boolean;
  isLoading: boolean;
}

export interface BrowserHandle {
  loadUrl: (url: string) => void;
  goBack: () => void;
  reloadPage: () => void;
}

/** Shows untrusted web pages, which get no bridge to the app. */
export interface BrowserProps {
  /** Read once, on mount. */
  initialUrl: string;
  label: string;
  onPageChange: (page: BrowserPage) => void;
  /** The page did not load, or its process ended. An HTTP error page is shown like any other. */
  onError: (description: string) => void;
  ref?: Ref<BrowserHandle>;
}
