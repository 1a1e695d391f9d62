import { STUDIO } from '../dev/demo/demoHostDefinitions';
import { expect, test } from './support/terminalFixtures';

test.beforeEach(async ({ app, terminal }) => {
  await app.openDemo();
  await terminal.openSession(STUDIO.id, 'work');
});

test('a swipe slides the key bar without pressing a key or taking focus', async ({
  page,
  terminal,
}) => {
  await terminal.runCommand('echo ready; cat -v');
  await terminal.waitForLine('ready');
  const { x, y } = await page.getByLabel('Up arrow').boundingBox();

  await terminal.dragFingers([
    { x: x + 20, y: y + 20 },
    { x: 20, y: y + 20 },
  ]);
  await expect(page.getByLabel('Escape')).not.toBeInViewport();
  await terminal.typeText('z');

  await terminal.waitForLine('z');
});

test('the prefix key, then D, detaches from tmux', async ({ page, terminal }) => {
  await terminal.pressKey('Multiplexer prefix');
  await terminal.typeText('d');

  await expect(page.getByRole('button', { name: 'Reattach' })).toBeVisible();
});
