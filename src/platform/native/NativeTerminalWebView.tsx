import { useImperativeHandle, useReducer, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { TerminalWebViewProps } from '../terminalWebView.types';

const PAGE_URL = 'about:blank';
/** The library passes a URL outside this list to the OS, before any handler can refuse it. */
const ORIGIN_WHITELIST = ['*'];

export function NativeTerminalWebView({ html, label, onMessage, ref }: TerminalWebViewProps) {
  const webViewRef = useRef<WebView>(null);
  // Android cannot reload a WebView whose process has ended, so the view is replaced.
  const [viewKey, replaceView] = useReducer((key: number) => key + 1, 0);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (text) => webViewRef.current?.postMessage(text),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  return (
    <WebView
      key={viewKey}
      ref={webViewRef}
      accessibilityLabel={label}
      source={{ html }}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={() => replaceView()}
      onRenderProcessGone={() => replaceView()}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      allowsLinkPreview={false}
      domStorageEnabled={false}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      automaticallyAdjustContentInsets={false}
      autoManageStatusBarEnabled={false}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
