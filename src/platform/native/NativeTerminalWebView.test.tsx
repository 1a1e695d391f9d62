import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { TerminalWebViewHandle } from '../terminalWebView.types';
import { NativeTerminalWebView } from './NativeTerminalWebView';

const mockWebViews: { postMessage: jest.Mock }[] = [];

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => {
        mockWebViews.push({ postMessage: jest.fn() });
        return mockWebViews.at(-1);
      }, []);
      return <View {...props} />;
    },
  };
});

function renderWebView() {
  const ref = createRef<TerminalWebViewHandle>();
  const onMessage = jest.fn();
  mockWebViews.length = 0;
  render(<NativeTerminalWebView ref={ref} html="<p>" label="Terminal" onMessage={onMessage} />);
  return { ref, onMessage, webView: screen.getByLabelText('Terminal') };
}

it('forwards the text of a message from the page', () => {
  const { webView, onMessage } = renderWebView();
  fireEvent(webView, 'message', { nativeEvent: { data: 'text' } });
  expect(onMessage).toHaveBeenCalledWith('text');
});

it.each([
  ['about:blank', true],
  ['https://example.test/', false],
  ['tel:123', false],
])('answers a navigation to %s with %s', (url, isAllowed) => {
  expect(renderWebView().webView.props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'posts to a new WebView after %s',
  (eventName) => {
    const { webView, ref } = renderWebView();
    fireEvent(webView, eventName);
    ref.current?.postMessage('text');
    expect(mockWebViews.map(({ postMessage }) => postMessage.mock.calls)).toEqual([[], [['text']]]);
  },
);
