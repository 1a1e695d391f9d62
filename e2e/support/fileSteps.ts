import type { Page } from '@playwright/test';
import type { AppDriver } from './createAppDriver';
import type { TerminalDriver } from './createTerminalDriver';
import type { Translate } from './fixtures';
import { expect } from './fixtures';
import { getField } from './hostSteps';

/** The preview decrypts and hashes in JavaScript, which is slow on a loaded machine. */
export const DOWNLOAD_TIMEOUT_MS = 120_000;
export const CREATE_REPORT_SCRIPT = 'head -c 10000000 /dev/urandom >~/build-report.pdf';
export const CORRUPT_REPORT_SCRIPT =
  'printf CORRUPTED | dd of="$HOME/build-report.pdf" conv=notrunc 2>&1';

interface DownloadFixtures {
  page: Page;
  terminal: TerminalDriver;
  t: Translate;
}

export function getSheetText(page: Page, text: string) {
  return page.getByRole('dialog').getByText(text, { exact: true });
}

export async function startDownload(
  { page, terminal, t }: DownloadFixtures,
  path = '~/build-report.pdf',
) {
  await terminal.chooseMenuItem(t('files:download.action'));
  await getField(page, t('files:download.pathLabel')).fill(path);
  await page.keyboard.press('Enter');
}

/** Starts the download, and resolves once airplane mode has stopped it after 4 MB. */
export async function startInterruptedDownload(app: AppDriver, fixtures: DownloadFixtures) {
  await app.runInPage(({ adapters: { fileStore, network } }) => {
    const { createWriter } = fileStore;
    fileStore.createWriter = async (path) => {
      fileStore.createWriter = createWriter;
      const { writeBytes, close } = await createWriter(path);
      let remainingBytes = 4_000_000;
      return {
        close,
        writeBytes(bytes) {
          writeBytes(bytes);
          if (remainingBytes > 0 && remainingBytes <= bytes.length) {
            network.setOnline(false);
          }
          remainingBytes -= bytes.length;
        },
      };
    };
  });
  await startDownload(fixtures);
  await expect.poll(() => app.runInPage(({ adapters }) => adapters.network.isOnline())).toBe(false);
}

/** Answers the file picker that `openPicker` opens. */
export async function chooseFile(
  page: Page,
  openPicker: () => Promise<void>,
  name: string,
  buffer: Buffer,
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

export async function copyScreenshot(page: Page) {
  const bytes = [...(await page.screenshot({ scale: 'css' }))];
  await page.evaluate((pngBytes) => {
    const blob = new Blob([new Uint8Array(pngBytes)], { type: 'image/png' });
    return navigator.clipboard.write([new ClipboardItem({ [blob.type]: blob })]);
  }, bytes);
}
