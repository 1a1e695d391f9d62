import { test as baseTest, expect } from '@playwright/test';
import { noop, omitBy } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { BACKEND_CONFIG_PATH } from '../../dev/backendConfig';
import { generateDemoSecrets } from '../../dev/demo/demoSecrets';
import type { Backend } from '../../dev/startBackend';
import { startBackend } from '../../dev/startBackend';
import { createI18n } from '../../src/i18n/createI18n';
import type { englishResources } from '../../src/i18n/locales/en';
import type { Relay } from '../../test/support/startRelay';
import { startRelay } from '../../test/support/startRelay';
import type { AppDriver } from './createAppDriver';
import { createAppDriver } from './createAppDriver';
import type { CaptureScreen, CaptureVariants } from './createCaptureScreen';
import { createCaptureScreen, createCaptureVariants } from './createCaptureScreen';
import { loopbackSockets } from './loopbackSockets';
import type { Presentation } from './presentation';
import { DEFAULT_PRESENTATION } from './presentation';

export { expect };

export type Translate = TFunction<['common', ...(keyof typeof englishResources)[]]>;

interface TestFixtures extends Presentation {
  /** Whether `app.openDemo` also opens a few sessions, as `npm run dev` does. */
  shouldOpenSessions: boolean;
  /** Whether `app.openDemo` also pairs two hosts and starts their agents, as `npm run dev` does. */
  shouldStartAgents: boolean;
  app: AppDriver;
  backend: Backend;
  relay: Relay;
  captureScreen: CaptureScreen;
  /** Also captures the screen in light, German, Japanese, two more viewports and 200% text. */
  captureVariants: CaptureVariants;
  /** The app's own translations in the test's `language`, for selectors. */
  t: Translate;
  /** Uncaught errors of the page. A test fails unless this is empty when it ends. */
  pageErrors: Error[];
}

interface WorkerFixtures {
  /** Tests share it, because it is slow to start and each install is a separate device to it. */
  workerRelay: Relay;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  appearance: [DEFAULT_PRESENTATION.appearance, { option: true }],
  language: [DEFAULT_PRESENTATION.language, { option: true }],
  textSize: [DEFAULT_PRESENTATION.textSize, { option: true }],
  viewportName: [DEFAULT_PRESENTATION.viewportName, { option: true }],
  shouldOpenSessions: [false, { option: true }],
  shouldStartAgents: [false, { option: true }],

  workerRelay: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const relay = await startRelay();
      await provide(relay);
      await relay.kill();
    },
    { scope: 'worker' },
  ],

  async relay({ workerRelay }, provide) {
    // An earlier test may have stopped it.
    await fetch(`${workerRelay.url}/health`).catch(() => workerRelay.restart());
    await provide(workerRelay);
  },

  async backend({ baseURL, relay }, provide) {
    const backend = await startBackend({
      allowedOrigins: [new URL(String(baseURL)).origin],
      sockets: loopbackSockets,
      relayUrl: relay.url,
      secrets: generateDemoSecrets(),
    });
    await provide(backend);
    await backend.stop();
  },

  async context({ backend, context, shouldOpenSessions, shouldStartAgents, baseURL }, provide) {
    const json = { ...backend.config, shouldOpenSessions, shouldStartAgents };
    await context.route(BACKEND_CONFIG_PATH, (route) => route.fulfill({ json }));
    if (process.env.E2E_APP_URL) {
      // Metro's sockets stay unconnected, so that an edit cannot reload the page during a test.
      await context.routeWebSocket(({ host }) => host === new URL(String(baseURL)).host, noop);
    }
    await provide(context);
  },

  pageErrors: [
    async ({ page }, provide) => {
      const pageErrors: Error[] = [];
      page.on('pageerror', (error) => pageErrors.push(error));
      await provide(pageErrors);
      const stackTraces = pageErrors.map((error) => error.stack || error.message);
      expect(stackTraces, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],

  async app({ page, appearance, language, viewportName }, provide) {
    const settings = omitBy(
      { appearance, language },
      (value, key) => value === DEFAULT_PRESENTATION[key],
    );
    const app = await createAppDriver(page, settings);
    await app.setViewport(viewportName);
    await provide(app);
  },

  async captureScreen({ page, app, appearance, language, textSize, viewportName }, provide) {
    await provide(createCaptureScreen(page, app, { appearance, language, textSize, viewportName }));
  },

  async captureVariants({ captureScreen }, provide) {
    await provide(createCaptureVariants(captureScreen));
  },

  async t({ language }, provide) {
    await provide(createI18n(language).getFixedT(language) as Translate);
  },
});
