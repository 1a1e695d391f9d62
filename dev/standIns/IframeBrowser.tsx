import { useImperativeHandle, useState } from 'react';
import type { BrowserProps } from '../../src/platform/browser.types';

/** A cross-origin frame hides its location, so the history holds only the typed addresses. */
export function IframeBrowser({ initialUrl, label, onPageChange, ref }: BrowserProps) {
  const [{ urls, loadCount }, setHistory] = useState({ urls: [initialUrl], loadCount: 0 });
  const url = urls.at(-1) ?? initialUrl;
  const loadLastUrl = (newUrls: string[]) =>
    setHistory({ urls: newUrls, loadCount: loadCount + 1 });

  useImperativeHandle(ref, () => ({
    loadUrl: (newUrl) => loadLastUrl([...urls, newUrl]),
    goBack: () => loadLastUrl(urls.slice(0, -1)),
    reloadPage: () => loadLastUrl(urls),
  }));

  return (
    <iframe
      key={loadCount}
      title={label}
      src={url}
      sandbox="allow-scripts allow-forms allow-same-origin"
      onLoad={() => onPageChange({ url, canGoBack: urls.length > 1, isLoading: false })}
      style={{ flex: 1, minHeight: 0, border: 0, background: 'white', colorScheme: 'light' }}
    />
  );
}
