import type { Page } from '@playwright/test';
import { DEMO_DISABLED_STATE, DEMO_STATE_KEY } from '../../dev/demo/demoState';
import type { DevControls } from '../../dev/devControls';
import { STORAGE_KEY_PREFIX } from '../../dev/standIns/browserStorage';
import type { AppState } from '../../src/platform/device.types';
import type { StoredRecord } from '../../src/services/storage/repository';
import type { Settings } from '../../src/types/settings.types';
import type { Presentation } from './presentation';
import { VIEWPORTS } from './presentation';

const BLANK_PAGE_PATH = '/blank';
const LAUNCH_TIMEOUT_MS = 120_000;

export interface InstallOptions {
  settings?: Partial<Settings>;
  /** Records by collection name, stored with format version 1. */
  records?: Record<string, (StoredRecord & Record<string, unknown>)[]>;
  /** Raw storage values by key, such as a damaged record. */
  storageEntries?: Record<string, string>;
}

export type AppDriver = Awaited<ReturnType<typeof createAppDriver>>;

function getStorageEntries({ settings = {}, records, storageEntries = {} }: InstallOptions) {
  const settingsRecords = Object.keys(settings).length > 0 ? [{ id: 'current', settings }] : [];
  const recordEntries = Object.entries({ settings: settingsRecords, ...records }).flatMap(
    ([collection, items]) =>
      items.map((data) => [
        `record/${collection}/${data.id}`,
        JSON.stringify({ version: 1, data }),
      ]),
  );
  const entries = [...recordEntries, ...Object.entries(storageEntries)];
  return entries.map(([key, value]) => [STORAGE_KEY_PREFIX + key, value]);
}

/** Fails at once, with the cause, if the bundle does not build or throws while starting. */
async function launchApp(page: Page): Promise<void> {
  const timeoutMs = LAUNCH_TIMEOUT_MS;
  const [bundleResponse] = await Promise.all([
    page.waitForResponse((response) => response.request().resourceType() === 'script', {
      timeout: timeoutMs,
    }),
    page.goto('/', { waitUntil: 'commit' }),
  ]);
  if (bundleResponse.status() >= 400) {
    const response = await page.request.get(bundleResponse.url());
    throw new Error(`the bundle failed to build: ${(await response.json()).message}`);
  }
  await Promise.race([
    page.waitForFunction(() => 'holdfastDev' in window, undefined, { timeout: timeoutMs }),
    new Promise((_resolve, reject) => page.once('pageerror', reject)),
  ]);
}

function waitForTransitions(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
    await Promise.allSettled(transitions.map(({ finished }) => finished));
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1_000 }));
  });
}

/** Operates the phone around the app. `defaultSettings` are stored with every install. */
export async function createAppDriver(page: Page, defaultSettings: Partial<Settings>) {
  const devTools = await page.context().newCDPSession(page);
  await page.route(BLANK_PAGE_PATH, (route) => route.fulfill({ contentType: 'text/html' }));

  async function installApp(options: InstallOptions, devEntries: string[][]): Promise<void> {
    const settings = { ...defaultSettings, ...options.settings };
    await page.goto(BLANK_PAGE_PATH);
    await page.evaluate(
      (entries) => {
        localStorage.clear();
        Object.assign(localStorage, Object.fromEntries(entries));
      },
      [...getStorageEntries({ ...options, settings }), ...devEntries],
    );
    await launchApp(page);
  }

  /** Runs `pageFunction` in the page, where it cannot use the test's variables: pass `argument`. */
  async function runInPage<Result, Argument = undefined>(
    pageFunction: (controls: DevControls, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const controls = await page.evaluateHandle(() => window.holdfastDev);
    return controls.evaluate(pageFunction as never, argument);
  }

  return {
    /** Shared, because a second session would reset the safe-area insets at each launch. */
    devTools,
    runInPage,
    /** Opens a new install that has the demo hosts. */
    openDemo: (options: InstallOptions = {}) => installApp(options, []),
    /** Opens a new install that has nothing but `options`. */
    openFresh: (options: InstallOptions = {}) =>
      installApp(options, [[DEMO_STATE_KEY, DEMO_DISABLED_STATE]]),
    /** Force-quits the app and opens it again. */
    relaunch: () => launchApp(page),
    setOnline: (isOnline: boolean) =>
      runInPage(({ adapters }, value) => adapters.network.setOnline(value), isOnline),
    setAppState: (state: AppState) =>
      runInPage(({ adapters }, value) => adapters.appState.setState(value), state),
    updateSettings: (changes: Partial<Settings>) =>
      runInPage(({ runtime }, value) => runtime.settingsService.updateSettings(value), changes),
    async setViewport(viewportName: Presentation['viewportName']) {
      const { insets, ...size } = VIEWPORTS[viewportName];
      // An open sheet reads the insets only on a resize, and a CSS transition reports them.
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await waitForTransitions(page);
      await page.setViewportSize(size);
    },
  };
}
