import { AppError } from '../../utils/appError';
import { reducePreview } from './previewReducer';

const READY = { type: 'forwardReady', localPort: 3000 };
const error = new AppError('connectionLost', 'test');

function visitUrl(url) {
  return { type: 'pageChanged', page: { url, canGoBack: true, isLoading: false } };
}

function reduceEventsOnCartPage(...events) {
  return [READY, visitUrl('http://localhost:3000/cart'), ...events].reduce(reducePreview, {
    path: '/',
    loadCount: 0,
  });
}

it('keeps the page when the forward restarts without an error', () => {
  expect(reduceEventsOnCartPage(READY).loadCount).toBe(1);
});

it.each(['forwardFailed', 'pageFailed'])('loads the last path again after %s', (type) => {
  expect(reduceEventsOnCartPage({ type, error }, READY)).toMatchObject({
    loadCount: 2,
    forwardError: undefined,
    page: { url: 'http://localhost:3000/cart' },
  });
});

it('follows the listener to a new local port', () => {
  expect(reduceEventsOnCartPage({ ...READY, localPort: 4000 }).page.url).toBe(
    'http://localhost:4000/cart',
  );
});

it('returns to the forwarded server after another site fails', () => {
  const state = reduceEventsOnCartPage(
    visitUrl('https://login.test/start'),
    { type: 'pageFailed', error },
    READY,
  );

  expect(state.page.url).toBe('http://localhost:3000/cart');
});
