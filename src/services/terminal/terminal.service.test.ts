import { createHeadlessScreen } from '../../../test/support/createHeadlessScreen';
import { FAKE_SNAPSHOT, startFakeTerminal } from '../../../test/support/startFakeTerminal';
import { encodeUtf8 } from '../../utils/encoding';
import { PAGE_STALL_TIMEOUT_MS } from './backpressure';
import { MAX_LOG_BYTES, SNAPSHOT_INTERVAL_BYTES } from './sessionScreen';

const FLOOD = 'y'.repeat(300_000);

let app: Awaited<ReturnType<typeof startFakeTerminal>>;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startFakeTerminal();
});

describe('output', () => {
  it('sends the first chunk at once and batches what arrives before the acknowledgement', () => {
    const page = app.connectPage();
    app.printOutput('abc', 1);
    page.parseBatches();
    expect(page.getBatches()).toEqual(['a', 'bc']);
  });

  it('feeds a session whose tab is not the active one', async () => {
    await app.openTmuxSession('other');
    const page = app.connectPage();
    app.getTerminal(0).handlers.onOutput(encodeUtf8('a'));
    expect(page.getMessages('output')).toMatchObject([{ sessionId: app.sessionId }]);
  });

  it('pauses while the page is behind', () => {
    app.connectPage();
    app.printOutput(FLOOD);
    expect(app.getTerminal().pauseOutput).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['catches up', (page) => page.parseBatches()],
    ['closes', (page) => page.disconnect()],
    ['is suspended', () => jest.advanceTimersByTime(PAGE_STALL_TIMEOUT_MS)],
  ])('resumes when the page %s', (_name, changePage) => {
    const page = app.connectPage();
    app.printOutput(FLOOD);
    changePage(page);
    expect(app.getTerminal().resumeOutput).toHaveBeenCalledTimes(1);
  });
});

describe('a new page', () => {
  it('gets output that an earlier page parsed as a replay', () => {
    app.connectPage();
    app.printOutput('\x1b[c');
    expect(app.connectPage().getMessages('output')).toMatchObject([{ isReplay: true }]);
  });

  it.each([
    [100, false],
    [10_000, true],
  ])('gets unparsed output that is %i ms old with isReplay %s', (ageMs, isReplay) => {
    app.printOutput('\x1b[c');
    jest.advanceTimersByTime(ageMs);
    expect(app.connectPage().getMessages('output')).toMatchObject([{ isReplay }]);
  });

  it('gets the last snapshot and only the output after it', () => {
    const firstPage = app.connectPage();
    app.printOutput('y'.repeat(SNAPSHOT_INTERVAL_BYTES));
    firstPage.parseBatches();
    app.printOutput('later');

    const page = app.connectPage();

    expect(page.getMessages('restoreScreen')).toMatchObject([{ snapshot: FAKE_SNAPSHOT }]);
    expect(page.getBatches()).toEqual(['later']);
  });

  it('starts from a snapshot of the last size', () => {
    const firstPage = app.connectPage();
    firstPage.receiveMessage({
      type: 'resize',
      sessionId: app.sessionId,
      size: FAKE_SNAPSHOT.size,
    });
    firstPage.parseBatches();
    expect(app.connectPage().getMessages('restoreScreen')).toMatchObject([
      { snapshot: FAKE_SNAPSHOT },
    ]);
  });

  it('makes the service ignore the page that it replaces', () => {
    const firstPage = app.connectPage();
    app.connectPage();
    firstPage.receiveMessage({ type: 'report', sessionId: app.sessionId, base64: 'YQ==' });
    expect(app.getInput()).toBe('');
  });
});

describe('after the buffer overflowed', () => {
  beforeEach(() => app.printOutput(`\x1b[?1049h\x1b[?1002;1006h${'y'.repeat(MAX_LOG_BYTES)}end`));

  it('keeps only the newest output', () => {
    const page = app.connectPage();
    page.parseBatches();
    expect(page.getBatches().join('')).toMatch(/^y{1,300000}end$/);
  });

  it('keeps the modes that the dropped output set', () => {
    expect(app.connectPage().getMessages('restoreScreen')).toMatchObject([
      { snapshot: { data: '\x1b[?1049h\x1b[?1002h\x1b[?1006h' } },
    ]);
  });

  it('forces one redraw when a page connects', () => {
    const forceRedraw = jest.spyOn(app.sessionService, 'forceRedraw');
    app.connectPage().parseBatches();
    expect(forceRedraw.mock.calls).toEqual([[app.sessionId]]);
  });
});

it('resets the modes of the previous transport when the next one prints', async () => {
  const page = app.connectPage();
  app.printOutput('$ vim\x1b[?1049h\x1b[?1;1002;2004h\x1b[3');
  app.getTerminal().loseConnection();
  await jest.advanceTimersByTimeAsync(2_000);
  app.printOutput('new');
  page.parseBatches();

  const screen = createHeadlessScreen();
  screen.write(page.getBatches().join(''));
  jest.advanceTimersByTime(1);

  expect(screen.terminal.modes).toEqual(createHeadlessScreen().terminal.modes);
  expect(screen.readText()).toBe('$ vim\nnew');
});

describe('previews', () => {
  beforeEach(() => {
    app.connectPage().receiveMessage({ type: 'preview', sessionId: app.sessionId, lines: ['ok'] });
  });

  it('stores the lines that the page reports', () => {
    expect(app.terminalPreviewStore.getState().linesBySessionId.get(app.sessionId)).toEqual(['ok']);
  });

  it('forgets a closed session', async () => {
    await app.sessionService.disconnectSession(app.sessionId);
    expect(app.terminalPreviewStore.getState().linesBySessionId.size).toBe(0);
  });
});
