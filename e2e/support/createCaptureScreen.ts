import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { difference, isEqual } from 'es-toolkit';
import { MOTION_DURATION_MS } from '../../src/theme/tokens';
import { auditAccessibility } from './auditAccessibility';
import type { AppDriver } from './createAppDriver';
import type { Presentation } from './presentation';
import { DEFAULT_PRESENTATION, FONT_SCALES } from './presentation';
import { setFontScale } from './setFontScale';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const REPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'accessibility');
/** A screen with a progress bar never stops changing. */
const IDLE_TIMEOUT_MS = 2_000;
const VARIANTS: Partial<Presentation>[] = [
  { appearance: 'light' },
  { language: 'de' },
  { language: 'ja' },
  { viewportName: 'small' },
  { viewportName: 'tablet' },
  { textSize: 'large-text' },
];

export type CaptureScreen = (name: string, ...variants: Partial<Presentation>[]) => Promise<void>;
export type CaptureVariants = (name: string) => Promise<void>;

/** For example `hosts`, or `hosts.light.de`: only non-default values are named. */
function getBaseName(name: string, presentation: Presentation): string {
  const suffixes = difference(Object.values(presentation), Object.values(DEFAULT_PRESENTATION));
  return [name, ...suffixes].join('.');
}

/** Waits until the DOM stops changing, because Playwright cannot finish JavaScript animations. */
function waitForIdleDocument(page: Page): Promise<void> {
  return page.evaluate(
    async ({ intervalMs, timeoutMs }) => {
      const deadlineMs = Date.now() + timeoutMs;
      let previousHtml;
      do {
        previousHtml = document.body.innerHTML;
        await new Promise((resolve) => setTimeout(resolve, intervalMs));
        await new Promise(requestAnimationFrame);
      } while (previousHtml !== document.body.innerHTML && Date.now() < deadlineMs);
    },
    { intervalMs: MOTION_DURATION_MS, timeoutMs: IDLE_TIMEOUT_MS },
  );
}

/** The returned function captures the test's presentation, and then each of `variants`. */
export function createCaptureScreen(
  page: Page,
  app: AppDriver,
  testPresentation: Presentation,
): CaptureScreen {
  let currentTextSize = DEFAULT_PRESENTATION.textSize;

  async function applyTextSize(textSize: Presentation['textSize']): Promise<void> {
    await waitForIdleDocument(page);
    if ([textSize, currentTextSize].includes('large-text')) {
      currentTextSize = textSize;
      await setFontScale(page, FONT_SCALES[textSize]);
      await waitForIdleDocument(page);
    }
  }

  async function applyPresentation(presentation: Presentation): Promise<void> {
    const { viewportName, textSize, ...settings } = presentation;
    await app.setViewport(viewportName);
    await app.updateSettings(settings);
    await applyTextSize(textSize);
  }

  async function saveCapture(name: string, presentation: Presentation): Promise<void> {
    const baseName = getBaseName(name, presentation);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${baseName}.png`),
      scale: isEqual(presentation, DEFAULT_PRESENTATION) ? 'device' : 'css',
    });
    const { appearance } = testPresentation;
    if (isEqual({ ...presentation, appearance }, testPresentation)) {
      const reportLines = (await auditAccessibility(page)).map((violation) => `${violation}\n`);
      await mkdir(REPORT_DIRECTORY, { recursive: true });
      await writeFile(path.join(REPORT_DIRECTORY, `${baseName}.txt`), reportLines);
    }
  }

  return async (name, ...variants) => {
    await applyTextSize(testPresentation.textSize);
    await saveCapture(name, testPresentation);
    for (const variant of variants) {
      const presentation = { ...testPresentation, ...variant };
      await applyPresentation(presentation);
      await saveCapture(name, presentation);
    }
    if (variants.length > 0) {
      await applyPresentation(testPresentation);
    }
  };
}

export function createCaptureVariants(captureScreen: CaptureScreen): CaptureVariants {
  return (name) => captureScreen(name, ...VARIANTS);
}
