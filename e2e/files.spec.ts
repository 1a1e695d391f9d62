import { STUDIO } from '../dev/demo/demoHostDefinitions';
import { chooseFile, copyScreenshot } from './support/fileSteps';
import { getButton } from './support/hostSteps';
import { replaceProgram } from './support/replaceProgram';
import { expect, test } from './support/terminalFixtures';

test.beforeEach(async ({ app, terminal }) => {
  await app.openDemo();
  await terminal.openSession(STUDIO.id, 'api');
});

test('inserts the path of a clipboard image', async ({ page, terminal }) => {
  await copyScreenshot(page);
  await terminal.typeText('od -An -tx1 -N4 ');

  await terminal.chooseMenuItem('Paste image');
  await page.getByRole('button', { name: 'Clipboard' }).tap();
  await getButton(page, 'Send and insert path').tap();
  await terminal.runCommand('');

  await expect(terminal.screen).toContainText('89 50 4e 47');
});

test('inserts the quoted path of a file when photos are refused', async ({
  app,
  page,
  terminal,
}) => {
  await app.runInPage(({ adapters }) => adapters.imagePicker.refusePermission());
  await terminal.typeText('cat ');
  await terminal.chooseMenuItem('Paste image');
  await page.getByRole('button', { name: 'Photos' }).tap();
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  const openPicker = () => page.getByRole('button', { name: /^Files/ }).tap();
  await chooseFile(page, openPicker, "Sam's $notes.txt", Buffer.from('attached text\n'));
  await getButton(page, 'Send and insert path').tap();
  await terminal.runCommand('');

  await terminal.waitForLine('attached text');
});

test("names the pane's current directory in the menu", async ({ page, terminal }) => {
  await terminal.runCommand('cd src && echo changed');
  await terminal.waitForLine('changed');

  await getButton(page, 'Terminal menu').tap();

  await expect(page.getByRole('dialog').getByText(/api\/src$/)).toBeVisible();
});

test("shows the changes of the pane's directory", async ({ page, terminal }) => {
  await terminal.chooseMenuItem('Changes');

  await expect(page.getByRole('radio', { name: 'Changes · 3' })).toBeVisible();
  await expect(page.getByText('const SESSION_TTL_MS = 30 * 60_000;')).toBeVisible();
});

test('starts git before a press on Changes is released', async ({ backend, page, terminal }) => {
  const { studio } = backend.hosts;
  await replaceProgram(studio, 'git', 'touch ~/git-started');
  await getButton(page, 'Terminal menu').tap();
  await page.getByRole('dialog').getByText('~/code/api').waitFor();

  await getButton(page, 'Changes').hover();
  await page.mouse.down();

  await expect.poll(() => studio.runCommand('ls')).toContain('git-started');
});

test('quotes a hunk into Chat View', async ({ page, terminal }) => {
  await terminal.chooseMenuItem('Changes');

  await getButton(page, 'Quote this change in Chat View').first().tap();

  await expect(page.getByRole('textbox')).toHaveValue(
    /src\/sessions\.ts\n```diff\n@@[^]*\+const SESSION_TTL_MS = 30/,
  );
});

test('opens a file from the tree', async ({ page, terminal }) => {
  await terminal.chooseMenuItem('Changes');
  await page.getByRole('radio', { name: 'Files' }).tap();

  await getButton(page, 'src').tap();
  await page.getByRole('button', { name: 'limit.ts' }).tap();

  await expect(page.getByText('A sliding window for each client address.')).toBeVisible();
});

test('keeps a directory expanded across a change of tabs', async ({ page, terminal }) => {
  await terminal.chooseMenuItem('Changes');
  await page.getByRole('radio', { name: 'Files' }).tap();
  await getButton(page, 'src').tap();

  await page.getByRole('radio', { name: 'Changes' }).tap();
  await page.getByRole('radio', { name: 'Files' }).tap();

  await expect(getButton(page, 'routes')).toBeVisible();
});
