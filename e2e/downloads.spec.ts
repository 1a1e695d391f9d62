import { readFileSync } from 'node:fs';
import { STUDIO } from '../dev/demo/demoHostDefinitions';
import {
  CORRUPT_REPORT_SCRIPT,
  CREATE_REPORT_SCRIPT,
  DOWNLOAD_TIMEOUT_MS,
  getSheetText,
  startDownload,
  startInterruptedDownload,
} from './support/fileSteps';
import { getButton } from './support/hostSteps';
import { expect, test } from './support/terminalFixtures';

test.beforeEach(async ({ app, backend, terminal }) => {
  await app.openDemo();
  await backend.hosts.studio.runCommand(CREATE_REPORT_SCRIPT);
  await terminal.openSession(STUDIO.id, 'api');
});

test('acceptance 5: a 10 MB download is verified with equal hashes', async ({
  backend,
  page,
  terminal,
  t,
}) => {
  const sha256 = await backend.hosts.studio.runCommand('shasum -a 256 <~/build-report.pdf');

  await startDownload({ page, terminal, t });

  await expect(getSheetText(page, 'Verified')).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
  await expect(getSheetText(page, sha256.match(/\w{8}/g)!.join(' '))).toHaveCount(2);
});

test('acceptance 5: corrupting the remote file mid-download is a mismatch', async ({
  app,
  backend,
  page,
  terminal,
  t,
}) => {
  await startInterruptedDownload(app, { page, terminal, t });

  await backend.hosts.studio.runCommand(CORRUPT_REPORT_SCRIPT);
  await app.setOnline(true);

  await expect(getSheetText(page, 'Mismatch')).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getButton(page, 'Save or share')).toBeVisible();
});

test('resumes after a dropped connection, with the sheet closed', async ({
  app,
  backend,
  page,
  terminal,
  t,
}) => {
  await startInterruptedDownload(app, { page, terminal, t });
  await getButton(page, 'Close').tap({ position: { x: 100, y: 300 } });

  await backend.hosts.studio.dropConnections();
  await app.setOnline(true);

  await expect(page.getByText('Verified')).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
});

test('shares a file chosen in the browser', async ({ backend, page, terminal }) => {
  await terminal.chooseMenuItem('Download');
  await getButton(page, 'src').tap();
  await page.getByRole('button', { name: 'limit.ts' }).tap();

  const [sharedFile] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save or share').tap(),
  ]);

  const remotePath = `${backend.hosts.studio.homeDirectory}/code/api/src/limit.ts`;
  expect(readFileSync(await sharedFile.path())).toEqual(readFileSync(remotePath));
});

test('removes a kept file in Settings after a relaunch', async ({ app, page, terminal, t }) => {
  await startDownload({ page, terminal, t }, '~/notes.md');
  await expect(getSheetText(page, 'Verified')).toBeVisible();
  await app.relaunch();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Settings').tap();
  await page.getByRole('button', { name: 'Downloads' }).tap();

  await getButton(page, 'Remove notes.md').tap();
  await getButton(page, 'Remove').tap();

  await expect(page.getByText('No downloads')).toBeVisible();
});
