import { defineConfig } from '@playwright/test';
import type { Presentation } from './e2e/support/presentation';
import { presentationSchema, VIEWPORTS } from './e2e/support/presentation';
import { findChromium } from './test/support/findChromium';

/** Playwright copies the named group to E2E_EXPORT_URL before the workers load this file. */
const exportServer = {
  command: 'npx expo export --platform web --no-minify && npx tsx ../e2e/support/serveExport.ts',
  cwd: 'dev',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  wait: { stdout: /Serving (?<e2e_export_url>http\S+)/ },
  timeout: 900_000,
};

export default defineConfig<Presentation>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 45_000 },
  webServer: process.env.E2E_APP_URL ? undefined : exportServer,
  use: {
    baseURL: process.env.E2E_APP_URL ?? process.env.E2E_EXPORT_URL,
    actionTimeout: 45_000,
    viewport: { width: VIEWPORTS.phone.width, height: VIEWPORTS.phone.height },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    // A tap on a sheet that is still sliding in makes Playwright scroll the sheet's container.
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--font-render-hinting=none',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: '**/e2e/*/*' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', workers: 1 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: {
        deviceScaleFactor: 2,
        ...presentationSchema.parse({
          appearance: process.env.SCREENSHOT_APPEARANCE,
          language: process.env.SCREENSHOT_LANGUAGE,
          textSize: process.env.SCREENSHOT_TEXT_SIZE,
          viewportName: process.env.SCREENSHOT_VIEWPORT,
        }),
      },
    },
  ],
});
