import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatformComponents } from '../../hooks/usePlatformComponents';
import { usePreview } from '../../hooks/usePreview';
import type { BrowserHandle } from '../../platform/browser.types';
import type { PreviewAddress } from '../../services/preview/previewAddress';
import { formatAddress, getForwardedPath, toLocalUrl } from '../../services/preview/previewAddress';
import { AppError } from '../../utils/appError';
import { BrowserToolbar } from './BrowserToolbar';
import { InterruptionNotice } from './InterruptionNotice';
import { PendingContent } from './PendingContent';

interface PortBrowserProps {
  hostId: string;
  initialAddress: PreviewAddress;
  onChangePort: (address: PreviewAddress) => void;
}

export function PortBrowser({ hostId, initialAddress, onChangePort }: PortBrowserProps) {
  const { t } = useTranslation('preview');
  const { Browser } = usePlatformComponents();
  const browserRef = useRef<BrowserHandle>(null);
  const { port } = initialAddress;
  const { page, path, loadCount, forwardError, dispatch, retry } = usePreview(
    hostId,
    initialAddress,
  );
  const shownPage = page?.error ? undefined : page;
  const isOtherSite = page && getForwardedPath(page.url, page.localPort) === undefined;

  function openAddress(address: PreviewAddress): void {
    if (address.port !== port) {
      onChangePort(address);
    } else if (shownPage) {
      browserRef.current?.loadUrl(toLocalUrl({ ...address, port: shownPage.localPort }));
    } else {
      dispatch({ type: 'loadRequested', path: address.path });
    }
  }

  function reloadPage(): void {
    if (shownPage && !forwardError) {
      browserRef.current?.reloadPage();
    } else {
      retry.runAction();
    }
  }

  return (
    <>
      <BrowserToolbar
        address={isOtherSite ? page.url : formatAddress({ port, path })}
        remotePort={port}
        canGoBack={shownPage?.canGoBack ?? false}
        isLoading={shownPage?.isLoading ?? false}
        onNavigate={openAddress}
        onBack={() => browserRef.current?.goBack()}
        onReload={reloadPage}
      />
      {shownPage ? (
        <>
          <InterruptionNotice error={forwardError} retry={retry} />
          <Browser
            key={loadCount}
            ref={browserRef}
            initialUrl={shownPage.url}
            label={t('browser.page')}
            onPageChange={(newPage) => dispatch({ type: 'pageChanged', page: newPage })}
            onError={(description) =>
              dispatch({ type: 'pageFailed', error: new AppError('pageLoadFailed', description) })
            }
          />
        </>
      ) : (
        <PendingContent
          message={t('browser.connecting', { port })}
          error={forwardError ?? page?.error}
          retry={retry}
        />
      )}
    </>
  );
}
