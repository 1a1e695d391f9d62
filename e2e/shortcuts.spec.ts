import type { Page } from '@playwright/test';
import { STUDIO } from '../dev/demo/demoHostDefinitions';
import { getButton, getField } from './support/hostSteps';
import { confirmSheet, openSettings } from './support/settingsSteps';
import { expect, test } from './support/terminalFixtures';

function getPreview(page: Page) {
  return page.getByRole('toolbar', { name: 'Preview' });
}

test.beforeEach(async ({ app, page, t }) => {
  await app.openDemo();
  await openSettings(page, t, 'Key bar and shortcuts');
});

test('a new shortcut of text and a key runs from the key bar', async ({ page, terminal }) => {
  await getButton(page, 'Add a shortcut').tap();
  await getButton(page, 'Add text').tap();
  await getField(page, 'Text of step 1').fill('echo $((6 * 7))');
  await getButton(page, 'Add key').tap();
  await getButton(page, 'Enter').tap();
  await getField(page, 'Label on the key').fill('answer');
  await getButton(page, 'Save').tap();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();

  await terminal.openSession(STUDIO.id);
  await terminal.pressKey('answer');

  await terminal.waitForLine('42');
});

test('replaces the key of a shortcut and keeps its modifier', async ({ page }) => {
  await getButton(page, 'Edit Ctrl+C').tap();
  await getButton(page, 'Ctrl+C').tap();
  await getButton(page, 'Z').tap();
  await getButton(page, 'Save').tap();

  await expect(getButton(page, '^Z Ctrl+Z')).toBeVisible();
});

test('moves a shortcut with its button', async ({ page }) => {
  await getButton(page, 'Move ^C up').tap();

  await expect(getPreview(page)).toContainText('^C⇧tab⇧enter');
});

test('moves a shortcut by dragging its handle', async ({ page }) => {
  const { x, y, height } = await getButton(page, '⇧tab Shift+Tab').boundingBox();

  await page.mouse.move(x - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x - 10, y + height * 2.5, { steps: 10 });
  await page.mouse.up();

  await expect(getPreview(page)).toContainText('^C⇧enter⇧tab');
});

test('deletes a shortcut', async ({ page }) => {
  await getButton(page, 'Edit Ctrl+C').tap();
  await getButton(page, 'Delete shortcut').tap();
  await confirmSheet(page, 'Delete');

  await expect(getPreview(page)).toContainText('⇧tab⇧enter');
});
