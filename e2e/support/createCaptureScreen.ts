import path from 'node:path';
import type { Page } from '@playwright/test';
import { difference, isEqual } from 'es-toolkit';
import { MOTION_DURATION_MS } from '../../src/theme/tokens';
import type { AppDriver } from './createAppDriver';
import type { Presentation } from './presentation';
import { DEFAULT_PRESENTATION } from './presentation';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** A screen with a spinner never stops changing. */
const MAX_CAPTURE_COUNT = 5;

export type CaptureScreen = (name: string, overrides?: Partial<Presentation>) => Promise<void>;

/** For example `hosts.png`, or `hosts.light.de.png`: only non-default values are named. */
function getOutputPath(name: string, presentation: Presentation): string {
  const suffixes = difference(Object.values(presentation), Object.values(DEFAULT_PRESENTATION));
  return path.join(OUTPUT_DIRECTORY, [name, ...suffixes, 'png'].join('.'));
}

/** Captures until two images match, because Playwright cannot finish JavaScript animations. */
async function saveStableScreenshot(page: Page, outputPath: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    await page.waitForTimeout(MOTION_DURATION_MS);
    const image = await page.screenshot({ path: outputPath });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

export function createCaptureScreen(
  page: Page,
  app: AppDriver,
  testPresentation: Presentation,
): CaptureScreen {
  async function applyPresentation({ viewportName, ...settings }: Presentation): Promise<void> {
    await app.setViewport(viewportName);
    await app.updateSettings(settings);
  }

  return async (name, overrides) => {
    const presentation = { ...testPresentation, ...overrides };
    const outputPath = getOutputPath(name, presentation);
    if (isEqual(presentation, testPresentation)) {
      await saveStableScreenshot(page, outputPath);
      return;
    }
    await applyPresentation(presentation);
    await saveStableScreenshot(page, outputPath);
    await applyPresentation(testPresentation);
  };
}
