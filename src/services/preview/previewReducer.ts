import type { BrowserPage } from '../../platform/browser.types';
import type { AppError } from '../../utils/appError';
import { getForwardedPath, toLocalUrl } from './previewAddress';

interface PreviewState {
  /** The last path visited on the forwarded server. */
  path: string;
  /** Absent until the forward is first ready. */
  page?: BrowserPage & { localPort: number; error?: AppError };
  /** Increases whenever a new browser has to load `page.url`. */
  loadCount: number;
  forwardError?: AppError;
}

type PreviewEvent =
  | { type: 'forwardReady'; localPort: number }
  | { type: 'forwardFailed' | 'pageFailed'; error: AppError }
  | { type: 'pageChanged'; page: BrowserPage }
  | { type: 'loadRequested'; path: string };

function loadPage(state: PreviewState, localPort: number): PreviewState {
  const url = toLocalUrl({ port: localPort, path: state.path });
  const page = { url, localPort, canGoBack: false, isLoading: true };
  return { ...state, page, loadCount: state.loadCount + 1 };
}

export function reducePreview(state: PreviewState, event: PreviewEvent): PreviewState {
  const { page } = state;
  switch (event.type) {
    case 'forwardReady': {
      // A page keeps its own state across a visit to another app.
      const isIntact = page?.localPort === event.localPort && !page.error && !state.forwardError;
      return isIntact ? state : loadPage({ ...state, forwardError: undefined }, event.localPort);
    }
    case 'forwardFailed':
      return { ...state, forwardError: event.error };
    case 'pageFailed':
      return { ...state, page: page && { ...page, error: event.error } };
    case 'pageChanged': {
      const path = (page && getForwardedPath(event.page.url, page.localPort)) ?? state.path;
      return { ...state, path, page: page && { ...page, ...event.page } };
    }
    case 'loadRequested': {
      const nextState = { ...state, path: event.path };
      return page ? loadPage(nextState, page.localPort) : nextState;
    }
  }
}
