import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';
import { escapeRegExp, range } from 'es-toolkit';
import type { MultiplexerKind } from '../../src/types/host.types';
import type { AppDriver } from './createAppDriver';
import type { Translate } from './fixtures';

const GESTURE_STEP_COUNT = 8;
const GESTURE_STEP_SECONDS = 0.016;

export interface Point {
  x: number;
  y: number;
}

export type TerminalDriver = Awaited<ReturnType<typeof createTerminalDriver>>;

/** Reads the Terminal screen as a screen reader does, and operates it with a keyboard and touch. */
export async function createTerminalDriver(page: Page, app: AppDriver, t: Translate) {
  const { devTools } = app;
  const webView = page.locator(`iframe[title="${t('terminal:title')}"]`);
  const frame = webView.contentFrame();
  const screen = frame.getByRole('list');
  const field = frame.locator('.input-field');

  async function readLines(): Promise<string[]> {
    return ((await screen.textContent()) ?? '').split('\n');
  }

  async function waitForLive(): Promise<void> {
    const liveTab = page.getByRole('tab', { selected: true, name: t('sessions:state.live') });
    await expect(liveTab).toBeVisible();
    await expect(screen).toHaveText(/\S/);
  }

  async function typeText(text: string): Promise<void> {
    await expect(field).toBeFocused();
    await page.keyboard.type(text);
  }

  /** Moves one finger along each path. The events carry their own times, so load cannot slow them. */
  async function dragFingers(...paths: [from: Point, to: Point][]): Promise<void> {
    const startSeconds = Date.now() / 1_000;
    const events = range(GESTURE_STEP_COUNT + 1).map((step) => ({
      type: step === 0 ? ('touchStart' as const) : ('touchMove' as const),
      touchPoints: paths.map(([startPoint, endPoint], id) => ({
        id,
        x: startPoint.x + ((endPoint.x - startPoint.x) * step) / GESTURE_STEP_COUNT,
        y: startPoint.y + ((endPoint.y - startPoint.y) * step) / GESTURE_STEP_COUNT,
      })),
    }));
    await Promise.all(
      [...events, { type: 'touchEnd' as const, touchPoints: [] }].map((event, step) =>
        devTools.send('Input.dispatchTouchEvent', {
          ...event,
          timestamp: startSeconds + step * GESTURE_STEP_SECONDS,
        }),
      ),
    );
  }

  /** Returns a point on the first character of the last row that matches `pattern`. */
  async function findRowStart(pattern: RegExp): Promise<Point> {
    const row = frame.getByRole('listitem').filter({ hasText: pattern }).last();
    const { x, y, height } = (await row.boundingBox())!;
    return { x: x + 3, y: y + height / 2 };
  }

  return {
    webView,
    frame,
    screen,
    field,
    readLines,
    waitForLive,
    typeText,
    dragFingers,
    findRowStart,
    runCommand: (command: string) => typeText(`${command}\n`),
    /** Waits until a whole row equals `line`, which the echo of a command does not. */
    waitForLine: (line: string) => expect.poll(readLines).toContain(line),
    /** Opens a session without the picker. An empty `name` opens a plain shell. */
    async startSession(hostId: string, name = '', kind: MultiplexerKind = 'tmux') {
      const target = { hostId, multiplexerName: name, multiplexerKind: name ? kind : undefined };
      const title = await app.runInPage(({ runtime: { sessionService } }, value) => {
        const sessionId = sessionService.openSession(value);
        return sessionService.getState().sessions.find(({ id }) => id === sessionId)?.title;
      }, target);
      // This matches the session's card on Hosts, and its tab on the Terminal screen.
      await page
        .getByLabel(new RegExp(`^${escapeRegExp(title ?? '')}, `))
        .filter({ visible: true })
        .first()
        .click();
    },
    async openSession(hostId: string, name?: string, kind?: MultiplexerKind) {
      await this.startSession(hostId, name, kind);
      await waitForLive();
    },
    pressKey: (label: string) =>
      page.getByRole('toolbar').getByLabel(label, { exact: true }).click(),
    async chooseMenuItem(name: string) {
      await page.getByRole('button', { name: t('terminal:menu.label') }).click();
      await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
    },
    async selectWord(point: Point) {
      await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
      await expect(page.getByRole('button', { name: t('copy'), exact: true })).toBeVisible();
      await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}
