import { createLayout } from './layout';

const CELL_HEIGHT_PX = 10;

/** A page of 60 rows, with the cursor on row `cursorY`. */
function createPageLayout(cursorY: number) {
  const page = { innerHeight: 600 };
  const postMessage = jest.fn();
  const ResizeObserver = jest.fn((_callback: () => void) => ({ observe: jest.fn() }));
  const gridElement = { getBoundingClientRect: () => ({ height: terminal.rows * CELL_HEIGHT_PX }) };
  const element = { querySelector: () => gridElement };
  const terminal = { cols: 50, rows: 60, buffer: { active: { cursorY } }, element };
  const container = { style: { top: '' }, children: [] };
  const fitAddon = { fit: () => (terminal.rows = page.innerHeight / CELL_HEIGHT_PX) };
  Object.assign(globalThis, { window: page, ResizeObserver, ReactNativeWebView: { postMessage } });
  createLayout({ terminal, container, fitAddon, sessionId: 'a' } as never);

  return {
    container,
    getMessages: () => postMessage.mock.calls.map(([text]) => JSON.parse(text)),
    setHeight(heightPx: number) {
      page.innerHeight = heightPx;
      ResizeObserver.mock.calls.forEach(([callback]) => callback());
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('resizes once for a burst of layout events', () => {
  const layout = createPageLayout(0);

  for (const heightPx of [550, 500, 400, 350, 300]) {
    layout.setHeight(heightPx);
    jest.advanceTimersByTime(100);
  }
  jest.runAllTimers();

  expect(layout.getMessages()).toMatchObject([{ type: 'resize', size: { rows: 30 } }]);
});

it.each([
  [5, '0px'],
  [59, '-300px'],
])('keeps a cursor on row %i above the keyboard until the resize', (cursorY, expectedTop) => {
  const layout = createPageLayout(cursorY);
  layout.setHeight(300);
  expect(layout.container.style.top).toBe(expectedTop);
});
