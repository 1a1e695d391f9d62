import { useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import type { BrowserProps } from '../browser.types';

/** The library passes a URL outside this list to the OS, before any handler can refuse it. */
const ORIGIN_WHITELIST = ['*'];
/** Excludes local files, and the schemes that open other apps. */
const WEB_SCHEME = /^(https?|about|blob|data):/i;

/** It has no `onMessage`, without which the library injects no bridge into the page. */
export function NativeBrowser({ initialUrl, label, onPageChange, onError, ref }: BrowserProps) {
  const webViewRef = useRef<WebView>(null);
  const [source] = useState({ uri: initialUrl });

  useImperativeHandle(
    ref,
    () => ({
      loadUrl: (url) =>
        webViewRef.current?.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`),
      goBack: () => webViewRef.current?.goBack(),
      reloadPage: () => webViewRef.current?.reload(),
    }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={label}
      source={source}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={({ url }) => WEB_SCHEME.test(url)}
      onNavigationStateChange={({ url, canGoBack, loading }) =>
        onPageChange({ url, canGoBack, isLoading: loading })
      }
      onError={({ nativeEvent }) => onError(nativeEvent.description)}
      onContentProcessDidTerminate={() => onError('the web content process ended')}
      onRenderProcessGone={() => onError('the render process ended')}
      // Android ignores this prop, so the file in patches/ refuses the capture there.
      mediaCapturePermissionGrantType="deny"
      allowsInlineMediaPlayback
      pullToRefreshEnabled
    />
  );
}
