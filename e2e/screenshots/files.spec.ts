import path from 'node:path';
import { STUDIO } from '../../dev/demo/demoHostDefinitions';
import {
  copyScreenshot,
  CORRUPT_REPORT_SCRIPT,
  CREATE_REPORT_SCRIPT,
  DOWNLOAD_TIMEOUT_MS,
  getSheetText,
  startDownload,
  startInterruptedDownload,
} from '../support/fileSteps';
import { getButton, getField } from '../support/hostSteps';
import { LARGE_TEXT } from '../support/presentation';
import { replaceProgram } from '../support/replaceProgram';
import { expect, test } from '../support/terminalFixtures';
import { withStalledSockets } from '../support/withStalledSockets';

const ICON_PATH = path.resolve(__dirname, '../../assets/icon.png');
const LONG_FILE_NAME = 'production-database-replica-frankfurt-2027-01-09-schema.sql';

test.beforeEach(async ({ app, backend, terminal }) => {
  await app.openDemo();
  await backend.hosts.studio.runCommand(CREATE_REPORT_SCRIPT);
  await terminal.openSession(STUDIO.id, 'api');
});

test('download outcomes', async ({
  backend,
  captureScreen,
  captureVariants,
  page,
  terminal,
  t,
}) => {
  const { studio } = backend.hosts;
  await studio.runCommand(`head -c 480000 /dev/urandom | tee build-report.pdf >${LONG_FILE_NAME}`);
  await startDownload({ page, terminal, t });
  await expect(getSheetText(page, t('files:download.state.verified'))).toBeVisible({
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  await captureVariants('download-verified');

  await getButton(page, t('files:download.another')).tap();
  await expect(getButton(page, 'src')).toBeVisible();
  await getField(page, t('files:download.pathLabel')).fill('~/code');
  await page.keyboard.press('Enter');
  await expect(getSheetText(page, t('errors:pathIsDirectory.title'))).toBeVisible();
  await captureScreen('download-failed');

  await replaceProgram(studio, 'sha256sum', 'exit 127');
  await getButton(page, t('files:download.another')).tap();
  await getField(page, t('files:download.pathLabel')).fill(`~/${LONG_FILE_NAME}`);
  await page.keyboard.press('Enter');
  await expect(getSheetText(page, t('files:download.state.unverified'))).toBeVisible();
  await captureScreen('download-not-checked', LARGE_TEXT);

  await getButton(page, t('files:download.another')).tap();
  await expect(getButton(page, 'src')).toBeVisible();
  await page.getByRole('dialog').getByRole('button').last().tap();
  await captureVariants('downloads');
  await getButton(page, t('files:downloads.removeAll')).tap();
  await captureScreen('downloads-remove');
  await getButton(page, t('files:downloads.remove')).tap();
  await expect(page.getByText(t('files:downloads.emptyTitle'))).toBeVisible();
  await captureScreen('downloads-empty');
});

test('download browser', async ({ app, captureScreen, captureVariants, page, terminal, t }) => {
  const pathField = getField(page, t('files:download.pathLabel'));
  await withStalledSockets(page, async () => {
    await terminal.chooseMenuItem(t('files:download.action'));
    await captureScreen('download-browser-loading');
  });
  await expect(getButton(page, 'src')).toBeVisible();
  await captureVariants('download-browser');
  await pathField.fill('~/code/api/missing');
  await captureScreen('download-browser-no-match');
  await pathField.fill('~/missing/');
  await expect(getButton(page, t('retry'))).toBeVisible();
  await captureScreen('download-browser-error');
  await app.setOnline(false);
  await pathField.fill('~/code/');
  await expect(getSheetText(page, t('errors:noNetwork.title'))).toBeVisible();
  await captureScreen('download-browser-offline');
});

test('interrupted download', async ({ app, backend, captureScreen, page, terminal, t }) => {
  await startInterruptedDownload(app, { page, terminal, t });
  await captureScreen('download-running');
  await backend.hosts.studio.runCommand(CORRUPT_REPORT_SCRIPT);
  await expect(getSheetText(page, t('files:download.state.reconnecting'))).toBeVisible();
  await captureScreen('download-reconnecting', LARGE_TEXT);
  await app.setOnline(true);
  await expect(getSheetText(page, t('files:download.state.mismatch'))).toBeVisible({
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  await captureScreen('download-mismatch');
});

test('attachments', async ({ app, captureScreen, captureVariants, page, terminal, t }) => {
  await copyScreenshot(page);
  await app.runInPage(({ adapters }) => adapters.imagePicker.refusePermission());
  await terminal.chooseMenuItem(t('files:attachment.pasteImage'));
  await captureVariants('attachment-sources');
  await getSheetText(page, t('files:attachment.photos')).tap();
  await captureScreen('attachment-photos-refused');
  await getSheetText(page, t('files:attachment.clipboard')).tap();
  await expect(getButton(page, t('files:attachment.send'))).toBeVisible();
  await captureScreen('attachment-preview', LARGE_TEXT);
  await app.setOnline(false);
  await getButton(page, t('files:attachment.send')).tap();
  await captureScreen('attachment-sending');
});

test('changes', async ({ app, backend, captureScreen, captureVariants, page, terminal, t }) => {
  async function changeRepository(script: string, expectedText: string) {
    await backend.hosts.studio.runCommand(`cd ~/code/api; ${script}`);
    await getButton(page, t('files:changes.refresh')).tap();
    await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
  }

  await withStalledSockets(page, async () => {
    await terminal.chooseMenuItem(t('files:changes.title'));
    await captureScreen('changes-loading');
  });
  await expect(page.getByRole('button', { name: 'src/sessions.ts' })).toBeVisible();
  await captureVariants('changes');
  await changeRepository(
    `git add .; git commit -qm Limit; git mv src/limit.ts src/rateLimit.ts; rm src/sessions.ts; cp '${ICON_PATH}' logo.png`,
    'logo.png',
  );
  await captureScreen('changes-renamed-binary');
  await changeRepository('git add .; git commit -qm Rename', t('files:changes.cleanTitle'));
  await captureScreen('changes-clean');
  await changeRepository('rm -rf .git', t('files:changes.noRepositoryTitle'));
  await captureScreen('changes-no-repository');
  await changeRepository('git init -q', t('files:changes.noCommit'));
  await captureScreen('changes-no-commit');
  await app.setOnline(false);
  await captureScreen('changes-offline');
});

test('a long diff in transit', async ({ backend, captureScreen, page, terminal, t }) => {
  const { studio } = backend.hosts;
  await studio.runCommand(`seq -f 'export const limit%g = 5;' 2000 >>code/api/src/sessions.ts`);
  await replaceProgram(studio, 'head', 'exec sleep 60');
  await terminal.chooseMenuItem(t('files:changes.title'));
  await expect(getButton(page, t('files:changes.askAgent'))).toBeDisabled();
  await captureScreen('changes-partial');
});

test.describe('files tab', () => {
  test.beforeEach(async ({ backend, page, terminal, t }) => {
    await backend.hosts.studio.runCommand(
      `cd ~/code/api; cp '${ICON_PATH}' logo.png; mv ~/build-report.pdf .; mkdir dist
      ln -s missing broken-link; head -c 8192 /dev/zero >cache.db; touch ${LONG_FILE_NAME}`,
    );
    await terminal.chooseMenuItem(t('files:changes.title'));
    await page.getByRole('radio', { name: t('files:changes.filesTab') }).tap();
    await getButton(page, 'src').tap();
  });

  test('tree', async ({ app, captureScreen, captureVariants, page, t }) => {
    await getButton(page, 'dist').tap();
    await expect(page.getByText(t('files:emptyDirectory'))).toBeVisible();
    await captureVariants('file-tree');
    await app.setOnline(false);
    await getButton(page, 'routes').tap();
    await captureScreen('file-tree-offline');
    await page.getByRole('button', { name: 'limit.ts' }).tap();
    await expect(getButton(page, t('retry'))).toBeVisible();
    await captureScreen('file-viewer-offline');
  });

  test('500 files', async ({ backend, captureScreen, page }) => {
    await backend.hosts.studio.runCommand('touch ~/code/api/dist/chunk-{001..500}.js');
    await getButton(page, 'dist').tap();
    await page.getByText('chunk-001.js').hover();
    await page.mouse.wheel(0, 20_000);
    await captureScreen('file-tree-long');
  });

  test('viewer', async ({ captureScreen, captureVariants, page, t }) => {
    await withStalledSockets(page, async () => {
      await page.getByRole('button', { name: '.gitignore' }).tap();
      await captureScreen('file-viewer-loading');
    });
    for (const [state, name] of Object.entries({
      text: 'limit.ts',
      image: 'logo.png',
      binary: 'cache.db',
      empty: LONG_FILE_NAME,
      large: 'build-report.pdf',
      error: 'broken-link',
    })) {
      await getButton(page, t('back')).tap();
      await page.getByRole('button', { name }).tap();
      await expect(page.getByRole('heading', { name })).toBeVisible();
      await expect(page.getByRole('progressbar')).toBeHidden();
      await (state === 'text' ? captureVariants : captureScreen)(`file-viewer-${state}`);
    }
  });
});
