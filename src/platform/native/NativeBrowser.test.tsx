import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeBrowser } from './NativeBrowser';

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

function renderBrowser() {
  const handlers = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<NativeBrowser initialUrl="http://localhost:3000/" label="Page" {...handlers} />);
  return { ...handlers, webView: screen.getByLabelText('Page') };
}

it('injects no message bridge', () => {
  expect(renderBrowser().webView.props.onMessage).toBeUndefined();
});

it.each([
  ['http://localhost:3000/cart', true],
  ['https://login.test/', true],
  ['file:///notes.txt', false],
  ['holdfast://inbox', false],
])('answers a request to load %s with %s', (url, isAllowed) => {
  expect(renderBrowser().webView.props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it('reports a navigation', () => {
  const { webView, onPageChange } = renderBrowser();
  const url = 'http://localhost:3000/cart';

  fireEvent(webView, 'navigationStateChange', { url, canGoBack: true, loading: false });

  expect(onPageChange).toHaveBeenCalledWith({ url, canGoBack: true, isLoading: false });
});

it.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])('reports %s', (eventName) => {
  const { webView, onError } = renderBrowser();

  fireEvent(webView, eventName, { nativeEvent: { description: 'net::ERR_EMPTY_RESPONSE' } });

  expect(onError).toHaveBeenCalledTimes(1);
});
